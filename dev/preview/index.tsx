import "./phoneDefaults.css";

import type { ReactElement } from "react";

import { App } from "@jotwren/mobile/src/App";
import { registerRootComponent } from "expo";
import { AccessibilityInfo, TextInput } from "react-native";

import { browserPorts } from "./browserPorts";

// React Native for Web lacks these two.
Object.assign(TextInput.State, { currentlyFocusedInput: () => null });
Object.assign(AccessibilityInfo, {
  announceForAccessibilityWithOptions: (message: string) =>
    console.debug("Announced:", message),
});

function Preview(): ReactElement {
  return <App ports={browserPorts} />;
}

registerRootComponent(Preview);
