import type { ReminderPermission, Reminders } from "@jotwren/mobile/src/ports";

import { confirm } from "./confirm";

const PERMISSION = "system/notifications";

function storedPermission(): ReminderPermission {
  const stored = localStorage.getItem(PERMISSION);
  return stored === "granted" || stored === "denied" ? stored : "undetermined";
}

export async function askToNotify(): Promise<void> {
  const allowed = await confirm({
    title: "Allow notifications?",
    message: "The preview writes reminders to the browser's console.",
    confirmLabel: "Allow",
    cancelLabel: "Don't allow",
  });
  localStorage.setItem(PERMISSION, allowed ? "granted" : "denied");
}

export const reminders: Reminders = {
  schedule: async (weekdays, time) =>
    console.debug(`Reminder at ${time} on weekdays ${weekdays.join(", ")}`),
  cancel: async () => console.debug("No reminder"),
  permission: async (options) => {
    if (options?.ask && storedPermission() === "undetermined") {
      await askToNotify();
    }
    return storedPermission();
  },
};
