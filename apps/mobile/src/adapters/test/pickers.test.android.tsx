import { act, render, screen } from "@testing-library/react-native";
import { NativeModules } from "react-native";

// The library's own JavaScript runs here, over a stand-in for Android's dialog.
let closeDialog: (result: object) => void;
const dialog = {
  open: jest.fn(
    () =>
      new Promise((resolve) => {
        closeDialog = resolve;
      }),
  ),
  dismiss: jest.fn(),
};
Object.assign(NativeModules, {
  RNCDatePicker: dialog,
  RNCTimePicker: dialog,
  RNCMaterialDatePicker: dialog,
  RNCMaterialTimePicker: dialog,
});
const { DayPicker, TimePicker } = require("../pickers");

const answers = { onPick: jest.fn(), onDismiss: jest.fn() };
const range = { from: "2026-08-24", to: "2026-10-08" };

const answerWith = (result: object) => act(async () => closeDialog(result));

test("the calendar is limited to the whole days of the range", () => {
  render(<DayPicker value="2026-10-08" range={range} {...answers} />);

  expect(dialog.open.mock.lastCall[0]).toMatchObject({
    minimumDate: Date.parse("2026-08-24T00:00"),
    maximumDate: Date.parse("2026-10-08T23:59:59.999"),
  });
});

test("OK picks the chosen day", async () => {
  render(<DayPicker value="2026-10-08" range={range} {...answers} />);

  await answerWith({
    action: "dateSetAction",
    timestamp: Date.parse("2026-09-30T12:00"),
  });

  expect(answers.onPick.mock.calls).toEqual([["2026-09-30"]]);
});

test("Cancel dismisses the picker", async () => {
  render(<DayPicker value="2026-10-08" range={range} {...answers} />);

  await answerWith({ action: "dismissedAction" });

  expect(answers.onDismiss).toHaveBeenCalledTimes(1);
});

test("a redraw of the screen behind does not reopen the dialog", () => {
  render(<DayPicker value="2026-10-08" range={range} {...answers} />);

  screen.rerender(
    <DayPicker
      value="2026-10-08"
      range={{ ...range }}
      onPick={jest.fn()}
      onDismiss={jest.fn()}
    />,
  );

  expect(dialog.open).toHaveBeenCalledTimes(1);
});

test("the dialog closes with its screen", () => {
  render(<DayPicker value="2026-10-08" range={range} {...answers} />);

  screen.unmount();

  expect(dialog.dismiss).toHaveBeenCalledTimes(1);
});

test("the clock opens on the given time", () => {
  render(<TimePicker value="15:30" {...answers} />);

  expect(dialog.open.mock.lastCall[0]).toMatchObject({
    value: Date.parse("2026-10-08T15:30"),
  });
});

test("OK picks the chosen time as HH:MM", async () => {
  render(<TimePicker value="15:30" {...answers} />);

  await answerWith({
    action: "timeSetAction",
    timestamp: Date.parse("2026-10-08T08:05"),
  });

  expect(answers.onPick.mock.calls).toEqual([["08:05"]]);
});
