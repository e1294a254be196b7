import { screen } from "@testing-library/react-native";

import type { DayPickerProps, TimePickerProps } from "../src/ports";
import { happen } from "./actions";

/** Stands in for both pickers. It draws nothing: a test answers through its props. */
export function FakePicker(_props: DayPickerProps | TimePickerProps) {
  return null;
}

/** The props of the picker that is showing, if one is. */
export const shownPicker = () => screen.UNSAFE_queryByType(FakePicker)?.props;

/** Takes a day, or a time as HH:MM. */
export const pick = (value: string) =>
  happen(() => shownPicker().onPick(value));
