import type { ReactElement } from "react";

import { App } from "@jotwren/mobile/src/App";
import { registerRootComponent } from "expo";

import { browserPorts } from "./browserPorts";

function Preview(): ReactElement {
  return <App ports={browserPorts} />;
}

registerRootComponent(Preview);
