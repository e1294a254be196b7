import type { ReactElement } from "react";

import { type Day, type DayRange, dayOf } from "@jotwren/domain/days";
import dayjs from "dayjs";
import { Platform } from "react-native";

import type { DayPickerProps, TimePickerProps } from "../ports";
import { AndroidPicker } from "./AndroidPicker";
import { IosPicker } from "./IosPicker";

const SystemPicker = Platform.OS === "ios" ? IosPicker : AndroidPicker;

function nearestWithin(day: Day, { from, to }: Partial<DayRange>): Day {
  if (from && day < from) return from;
  if (to && day > to) return to;
  return day;
}

export function DayPicker({
  value,
  range,
  onPick,
  onDismiss,
}: DayPickerProps): ReactElement {
  const { from, to } = range;
  return (
    <SystemPicker
      mode="date"
      // Noon exists on every day; midnight does not where the clocks change then.
      value={dayjs(nearestWithin(value, range)).hour(12).toDate()}
      minimumDate={from ? dayjs(from).startOf("day").toDate() : undefined}
      maximumDate={to ? dayjs(to).endOf("day").toDate() : undefined}
      onPick={(date) => onPick(dayOf(date))}
      onDismiss={onDismiss}
    />
  );
}

export function TimePicker({
  value,
  onPick,
  onDismiss,
}: TimePickerProps): ReactElement {
  return (
    <SystemPicker
      mode="time"
      value={dayjs(`${dayOf(new Date())} ${value}`).toDate()}
      onPick={(date) => onPick(dayjs(date).format("HH:mm"))}
      onDismiss={onDismiss}
    />
  );
}
