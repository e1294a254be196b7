import "./phoneDefaults.css";

import type { ReactElement } from "react";

import { App } from "@jotwren/mobile/src/App";
import { registerRootComponent } from "expo";
import { TextInput } from "react-native";

import { browserPorts } from "./browserPorts";

// A sheet's text field calls this on losing focus, and React Native for Web lacks it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => null });

function Preview(): ReactElement {
  return <App ports={browserPorts} />;
}

registerRootComponent(Preview);
