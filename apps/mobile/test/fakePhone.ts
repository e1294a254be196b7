import type { FakeApi } from "@jotwren/sync/test/fakeApi";
import { createFakeDevice } from "@jotwren/sync/test/fakeDevice";

import type { Ports } from "../src/ports";
import { FakePicker } from "./fakePickers";
import { createFakeReminders } from "./fakeReminders";

export type FakePhone = ReturnType<typeof createFakePhone>;

/** The sync package's fake device, with the rest of what the app needs from a phone. */
export function createFakePhone(api: FakeApi) {
  const device = createFakeDevice(api);
  const system = {
    reminders: createFakeReminders(),
    crashReports: {
      setEnabled: jest.fn(),
      capture: jest.fn(),
      noteScreen: jest.fn(),
    },
    /** Answers yes, unless a test gives it another answer. */
    confirm: jest.fn(async () => true),
    lightHaptic: jest.fn(),
    shareText: jest.fn(async () => {}),
    openSystemSettings: jest.fn(async () => {}),
  };
  const ports: Ports = {
    ...device.ports,
    ...system,
    DayPicker: FakePicker,
    TimePicker: FakePicker,
  };
  return { ...device, ...system, ports };
}
