import type { ReminderPermission, Reminders, Weekday } from "../src/ports";

export function createFakeReminders() {
  let permission: ReminderPermission = "undetermined";
  let answerToPrompt: ReminderPermission = "granted";
  let scheduled: { weekdays: readonly Weekday[]; time: string } | null = null;

  const port = {
    schedule: jest.fn(async (weekdays: readonly Weekday[], time: string) => {
      scheduled = { weekdays, time };
    }),
    cancel: jest.fn(async () => {
      scheduled = null;
    }),
    permission: jest.fn(async (options?: { ask: boolean }) => {
      if (options?.ask && permission === "undetermined")
        permission = answerToPrompt;
      return permission;
    }),
  } satisfies Reminders;

  return {
    ...port,
    /** What the phone would show, after all the calls so far. */
    scheduled: () => scheduled,
    denyWhenAsked() {
      answerToPrompt = "denied";
    },
    /** As if changed in the system's settings. */
    setPermission(value: ReminderPermission) {
      permission = value;
    },
  };
}
