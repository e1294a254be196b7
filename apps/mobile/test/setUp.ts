import { registerCSS, setupAllComponents } from "react-native-css-interop/test";

// These two libraries are native views through and through, and ship their own mocks.
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

setupAllComponents();

beforeEach(() => {
  registerCSS(process.env.COMPILED_STYLES, { inlineRem: 16 });
  jest.useFakeTimers({
    // Thursday 8 October 2026, 10:00 in the computer's own zone.
    now: new Date(2026, 9, 8, 10),
    doNotFake: ["setImmediate", "nextTick", "queueMicrotask"],
  });
});
