import { watchForeground } from "../watchForeground";
import { moveAppThrough } from "./appState";

test("a return from the background is reported once", () => {
  const listener = jest.fn();
  watchForeground(listener);

  moveAppThrough("inactive", "background", "inactive", "active");

  expect(listener).toHaveBeenCalledTimes(1);
});

test("closing Control Center is not a return", () => {
  const listener = jest.fn();
  watchForeground(listener);

  moveAppThrough("inactive", "active");

  expect(listener).not.toHaveBeenCalled();
});
