import type { Credentials } from "@jotwren/domain/signIn";
import type { User } from "@jotwren/domain/user";
import { createClient } from "@jotwren/sync/client";
import { createFakeApi } from "@jotwren/sync/test/fakeApi";
import { render } from "@testing-library/react-native";

import { App } from "../src/App";
import { pass } from "./actions";
import { createFakePhone, type FakePhone } from "./fakePhone";

/** A server with two accounts and no students, and a phone that has never opened the app. */
export function emptySchool(teacherFields: Partial<User> = {}) {
  const api = createFakeApi();
  const teacher = api.addUser({
    email: "teacher@school.example",
    ...teacherFields,
  });
  const counselor = api.addUser({
    email: "counselor@school.example",
    displayName: "Mr. Okafor",
  });
  return { api, teacher, counselor, phone: createFakePhone(api) };
}

/** The teacher has one student, Sam R., for whom the counselor records too. */
export function school(teacherFields: Partial<User> = {}) {
  const place = emptySchool(teacherFields);
  const sam = place.api.addStudent(place.teacher, "Sam R.");
  place.api.share(sam, place.counselor);
  return { ...place, sam };
}

/** Launches the real app on what the phone has stored. With a user, they signed in beforehand. */
export async function openApp(phone: FakePhone, user?: Credentials) {
  if (user) {
    const earlierLaunch = createClient(phone.ports);
    await earlierLaunch.signIn(user);
    earlierLaunch.stop();
  }
  render(<App ports={phone.ports} />);
  await pass(0);
}
