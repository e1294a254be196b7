import type { Credentials } from "@jotwren/domain/signIn";
import type { User } from "@jotwren/domain/user";
import { onTestFinished, vi } from "vitest";

import { createFakeApi, type FakeApi } from "./fakeApi";
import { createFakeDevice } from "./fakeDevice";
import { createPhone } from "./phone";

/** A Wednesday. */
export const TODAY = "2026-10-07";
export const LAST_MONTH = "2026-09-30";

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;

/** Lets time pass, and all that the phones can do in it. */
export async function pass(ms = 0) {
  await vi.advanceTimersByTimeAsync(ms);
}

export async function newPhone(api: FakeApi) {
  const phone = createPhone(createFakeDevice(api));
  onTestFinished(() => phone.client().stop());
  await phone.client().start();
  return phone;
}

export async function phoneOf(api: FakeApi, user: Credentials) {
  const phone = await newPhone(api);
  await phone.signIn(user);
  return phone;
}

/**
 * 9:00 on TODAY. A teacher has Sam and Kai, and shares Sam, who has a chart, with a counselor.
 * Time stands still until `pass` is called.
 */
export function school(teacherFields: Partial<User> = {}) {
  vi.useFakeTimers({ now: new Date(`${TODAY}T09:00:00`) });
  onTestFinished(() => void vi.useRealTimers());

  const api = createFakeApi();
  const teacher = api.addUser({
    email: "teacher@school.example",
    ...teacherFields,
  });
  const counselor = api.addUser({ displayName: "Mr. Okafor" });
  const sam = api.addStudent(teacher, "Sam");
  const kai = api.addStudent(teacher, "Kai");
  api.share(sam, counselor);
  const chart = api.addChart(teacher, sam, { goals: ["Stays on task"] });
  const [goal] = chart.goals;
  if (!goal) throw new Error("The chart has no goal.");
  return { api, teacher, counselor, sam, kai, chart, goal };
}

/** The school, with the teacher signed in on a phone that is up to date. */
export async function classroom(teacherFields: Partial<User> = {}) {
  const place = school(teacherFields);
  const phone = await phoneOf(place.api, place.teacher);
  await pass();
  place.api.takeRequests();
  phone.storage.takeCalls("write");
  return { ...place, phone };
}
