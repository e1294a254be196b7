import { createElement } from "react";

import { registerRootComponent } from "expo";

import { App } from "./src/App";
import { createDevicePorts } from "./src/adapters/devicePorts";

const ports = createDevicePorts();

registerRootComponent(() => createElement(App, { ports }));
