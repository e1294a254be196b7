import type { ComponentType } from "react";

import type { Day, DayRange } from "@jotwren/domain/days";
import type { SyncPorts } from "@jotwren/sync/ports";

/** Monday is 1 and Sunday is 7, as in ISO 8601. */
export type Weekday = 1 | 2 | 3 | 4 | 5 | 6 | 7;

export type ReminderPermission = "granted" | "denied" | "undetermined";

export type Reminders = {
  /** Replaces whatever was scheduled before. `time` is `HH:MM`. */
  schedule(weekdays: readonly Weekday[], time: string): Promise<void>;
  cancel(): Promise<void>;
  /** With `ask`, shows the system's prompt if the user has not answered it yet. */
  permission(options?: { ask: boolean }): Promise<ReminderPermission>;
};

export type CrashReports = {
  /** Nothing is kept or sent while this is off, as it is in the demo. */
  setEnabled(enabled: boolean): void;
  capture(error: unknown): void;
  /** Takes a route's name, never its title or parameters. */
  noteScreen(routeName: string): void;
};

export type Question = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
};

/** A picker shows while it is mounted, and ends with one call to `onPick` or `onDismiss`. */
type PickerProps<Value> = {
  value: Value;
  onPick(value: Value): void;
  onDismiss(): void;
};
export type DayPickerProps = PickerProps<Day> & { range: Partial<DayRange> };
/** The value is `HH:MM`. */
export type TimePickerProps = PickerProps<string>;

/** What the app needs from the device. `index.ts` hands in the real ones. */
export type Ports = SyncPorts & {
  reminders: Reminders;
  crashReports: CrashReports;
  DayPicker: ComponentType<DayPickerProps>;
  TimePicker: ComponentType<TimePickerProps>;
  confirm(question: Question): Promise<boolean>;
  lightHaptic(): void;
  shareText(text: string): Promise<void>;
  openSystemSettings(): Promise<void>;
};
