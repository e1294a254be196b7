import { Dimensions } from "react-native";
import { registerCSS, setupAllComponents } from "react-native-css-interop/test";

import { TODAY } from "./clock";

// These two libraries are native views through and through, and ship their own mocks.
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

setupAllComponents();

const display = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: display, screen: display });

// Jest has no native views, and a sheet warns when its scroll view has no handle.
jest
  .spyOn(require("react-native"), "findNodeHandle", "get")
  .mockReturnValue(() => 1);

beforeEach(() => {
  registerCSS(process.env.COMPILED_STYLES, { inlineRem: 16 });
  jest.useFakeTimers({ now: new Date(`${TODAY}T10:00`) });
});
