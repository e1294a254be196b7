import * as Notifications from "expo-notifications";
import pLimit from "p-limit";

import type { ReminderPermission, Reminders, Weekday } from "../ports";

const CHANNEL_ID = "end-of-day";

/** Does nothing on iOS. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "End-of-day reminder",
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function replaceTriggers(
  weekdays: readonly Weekday[],
  time: string,
): Promise<void> {
  await createChannel();
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const weekday of weekdays) {
    await Notifications.scheduleNotificationAsync({
      content: { title: "Anything to log from today?", sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
        channelId: CHANNEL_ID,
        // Expo's weekday 1 is Sunday.
        weekday: (weekday % 7) + 1,
        hour: Number(time.slice(0, 2)),
        minute: Number(time.slice(3)),
      },
    });
  }
}

async function readPermission(): Promise<ReminderPermission> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === "granted") return "granted";
  // Android 13 says "denied" before it has ever asked.
  return canAskAgain ? "undetermined" : "denied";
}

async function askPermission(): Promise<ReminderPermission> {
  // Android 13 shows no prompt until a channel exists.
  await createChannel();
  const { status } = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return status === "granted" ? "granted" : "denied";
}

// A cancel that ran in the middle of a schedule would leave the later weekdays set.
const oneAtATime = pLimit(1);

export const reminders: Reminders = {
  schedule: (weekdays, time) => oneAtATime(replaceTriggers, weekdays, time),
  cancel: () => oneAtATime(Notifications.cancelAllScheduledNotificationsAsync),
  permission: (options) => (options?.ask ? askPermission() : readPermission()),
};
