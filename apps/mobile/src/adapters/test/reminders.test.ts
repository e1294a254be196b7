import * as Notifications from "expo-notifications";

import { reminders } from "../reminders";

jest.mock("expo-notifications", () => {
  let scheduled = [];
  return {
    ...jest.requireActual("expo-notifications/build/Notifications.types"),
    ...jest.requireActual(
      "expo-notifications/build/NotificationChannelManager.types",
    ),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    scheduleNotificationAsync: async (request) => scheduled.push(request),
    getAllScheduledNotificationsAsync: async () => scheduled,
    async cancelAllScheduledNotificationsAsync() {
      scheduled = [];
    },
  };
});

const system = jest.mocked(Notifications);
const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5] as const;

// Expo's week starts on Sunday, so its Monday is 2.
function schoolDaysAt(hour: number, minute: number) {
  return [2, 3, 4, 5, 6].map((weekday) => ({
    content: { title: "Anything to log from today?" },
    trigger: { type: "weekly", weekday, hour, minute },
  }));
}

test("the reminder is set for Monday to Friday at the chosen time", async () => {
  await reminders.schedule(MONDAY_TO_FRIDAY, "15:30");

  expect(await system.getAllScheduledNotificationsAsync()).toMatchObject(
    schoolDaysAt(15, 30),
  );
});

test("changing the time leaves no old trigger", async () => {
  await reminders.schedule(MONDAY_TO_FRIDAY, "15:30");

  await reminders.schedule(MONDAY_TO_FRIDAY, "08:05");

  expect(await system.getAllScheduledNotificationsAsync()).toMatchObject(
    schoolDaysAt(8, 5),
  );
});

test("of two times set at once, only the later stands", async () => {
  await Promise.all([
    reminders.schedule(MONDAY_TO_FRIDAY, "15:30"),
    reminders.schedule(MONDAY_TO_FRIDAY, "16:00"),
  ]);

  expect(await system.getAllScheduledNotificationsAsync()).toMatchObject(
    schoolDaysAt(16, 0),
  );
});

test("canceling while the reminder is being set leaves no trigger", async () => {
  await Promise.all([
    reminders.schedule(MONDAY_TO_FRIDAY, "15:30"),
    reminders.cancel(),
  ]);

  expect(await system.getAllScheduledNotificationsAsync()).toEqual([]);
});

test.each([
  { status: "granted", canAskAgain: true, permission: "granted" },
  { status: "undetermined", canAskAgain: true, permission: "undetermined" },
  { status: "denied", canAskAgain: true, permission: "undetermined" },
  { status: "denied", canAskAgain: false, permission: "denied" },
])(
  "$status with canAskAgain $canAskAgain reads as $permission",
  async ({ permission, ...reply }) => {
    system.getPermissionsAsync.mockResolvedValue(reply);

    expect(await reminders.permission()).toBe(permission);
  },
);

test("reading the permission shows no prompt", async () => {
  system.getPermissionsAsync.mockResolvedValue({
    status: "undetermined",
    canAskAgain: true,
  });

  await reminders.permission();

  expect(system.requestPermissionsAsync).not.toHaveBeenCalled();
});

test.each(["granted", "denied"])(
  "asking gives the user's answer: %s",
  async (status) => {
    system.requestPermissionsAsync.mockResolvedValue({
      status,
      canAskAgain: true,
    });

    expect(await reminders.permission({ ask: true })).toBe(status);
  },
);

test("a channel exists before the prompt is shown", async () => {
  system.requestPermissionsAsync.mockResolvedValue({ status: "granted" });

  await reminders.permission({ ask: true });

  const [channelMade] =
    system.setNotificationChannelAsync.mock.invocationCallOrder;
  const [promptShown] = system.requestPermissionsAsync.mock.invocationCallOrder;
  expect(channelMade).toBeLessThan(promptShown);
});
