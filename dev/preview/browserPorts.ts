import type { Ports } from "@jotwren/mobile/src/ports";
import type { Unsubscribe } from "@jotwren/sync/ports";

import { confirm } from "./confirm";
import { DayPicker } from "./DayPicker";
import { askToNotify, reminders } from "./reminders";
import { storage, tokens } from "./storage";
import { TimePicker } from "./TimePicker";

function watchConnection(listener: (online: boolean) => void): Unsubscribe {
  const report = (): void => listener(navigator.onLine);
  window.addEventListener("online", report);
  window.addEventListener("offline", report);
  queueMicrotask(report);
  return () => {
    window.removeEventListener("online", report);
    window.removeEventListener("offline", report);
  };
}

function watchForeground(listener: () => void): Unsubscribe {
  const report = (): void => {
    if (!document.hidden) listener();
  };
  document.addEventListener("visibilitychange", report);
  return () => document.removeEventListener("visibilitychange", report);
}

async function shareText(text: string): Promise<void> {
  if (await confirm({ title: "Share", message: text, confirmLabel: "Copy" })) {
    await navigator.clipboard.writeText(text);
  }
}

export const browserPorts: Ports = {
  server: { baseURL: process.env.EXPO_PUBLIC_API_URL },
  storage,
  tokens,
  watchConnection,
  watchForeground,
  now: () => new Date(),
  newId: () => crypto.randomUUID(),
  reminders,
  crashReports: {
    setEnabled: (enabled) => console.debug("Crash reports on:", enabled),
    capture: (error) => console.error(error),
    noteScreen: (routeName) => console.debug("Screen:", routeName),
  },
  DayPicker,
  TimePicker,
  confirm,
  lightHaptic: () => console.debug("Haptic"),
  shareText,
  // The app sends people to the system settings only to allow notifications.
  openSystemSettings: askToNotify,
};
