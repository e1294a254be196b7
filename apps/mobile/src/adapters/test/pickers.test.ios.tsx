import DateTimePicker from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";

import { DayPicker, TimePicker } from "../pickers";

const answers = { onPick: jest.fn(), onDismiss: jest.fn() };
const range = { from: "2026-08-24", to: "2026-10-08" };

const control = () => screen.UNSAFE_getByType(DateTimePicker);
const turnTo = (date: Date) => fireEvent(control(), "valueChange", {}, date);
const press = (name: string) =>
  fireEvent.press(screen.getByRole("button", { name }));

test("the calendar is limited to the whole days of the range", () => {
  render(<DayPicker value="2026-10-08" range={range} {...answers} />);

  expect(control().props).toMatchObject({
    minimumDate: new Date("2026-08-24T00:00"),
    maximumDate: new Date("2026-10-08T23:59:59.999"),
  });
});

test("nothing is picked before Done", () => {
  render(<DayPicker value="2026-10-08" range={range} {...answers} />);

  turnTo(new Date("2026-09-30T12:00"));

  expect(answers.onPick).not.toHaveBeenCalled();
});

test("Done picks the chosen day", () => {
  render(<DayPicker value="2026-10-08" range={range} {...answers} />);
  turnTo(new Date("2026-09-30T12:00"));

  press("Done");

  expect(answers.onPick.mock.calls).toEqual([["2026-09-30"]]);
});

test.each([
  ["2026-06-01", range.from],
  ["2026-12-01", range.to],
])(
  "a calendar opened on %s, outside the range, starts on %s",
  (value, nearest) => {
    render(<DayPicker value={value} range={range} {...answers} />);

    press("Done");

    expect(answers.onPick).toHaveBeenCalledWith(nearest);
  },
);

test("Cancel dismisses the picker", () => {
  render(<DayPicker value="2026-10-08" range={range} {...answers} />);

  press("Cancel");

  expect(answers.onDismiss).toHaveBeenCalledTimes(1);
});

test("Done picks the chosen time as HH:MM", () => {
  render(<TimePicker value="15:30" {...answers} />);
  turnTo(new Date("2026-10-08T08:05"));

  press("Done");

  expect(answers.onPick.mock.calls).toEqual([["08:05"]]);
});
