import { deleteUser } from "@jotwren/backend/admin/deleteUser";
import { openSchool, PASSWORD } from "@jotwren/backend/test/school";
import {
  commentWrite,
  markWrite,
  NOW,
  statusWrite,
  TODAY,
} from "@jotwren/backend/test/writes";
import { createFakeDevice } from "@jotwren/sync/test/fakeDevice";
import { createPhone } from "@jotwren/sync/test/phone";
import { expect, onTestFinished, test } from "vitest";

import { createNetwork } from "./support/network";

const school = await openSchool();

/** The teacher has recorded in two months. The colleague's phone has only this one in memory. */
async function colleagueOfLeavingTeacher() {
  const { teacher, sam, chart, goal } = await school.teacherWithGoal();
  for (const date of ["2026-09-15", TODAY]) {
    await teacher.addNote(sam, { date, text: "Asked for a break" });
    await teacher.put(
      "/day-comments",
      commentWrite(chart, { date, text: "A calm morning" }),
    );
    await teacher.put("/marks", markWrite(goal, { date }));
    await teacher.put("/day-statuses", statusWrite(sam, { date }));
  }
  const colleague = await school.newColleague(sam, "recorder");
  await colleague.addNote(sam, { text: "Joined the group" });

  const network = createNetwork(school.app);
  const phone = createPhone(createFakeDevice(network, () => new Date(NOW)));
  onTestFinished(() => phone.client().stop());
  await phone.signIn({ email: colleague.email, password: PASSWORD });
  await phone.restart();
  await network.quiet();
  return {
    teacher,
    sam,
    phone,
    stored: () => [...phone.storage.values].join(),
  };
}

test.each(["Ms. Rivera", "Asked for a break", "A calm morning"])(
  "a deleted user's \"%s\" leaves a colleague's phone once it syncs",
  async (words) => {
    const { teacher, phone, stored } = await colleagueOfLeavingTeacher();
    expect(stored()).toContain(words);

    await deleteUser(school.db, teacher.email);
    await phone.sync();

    expect(stored()).not.toContain(words);
  },
);

test("the rest of a shared student's records stay on the colleague's phone", async () => {
  const { teacher, sam, phone } = await colleagueOfLeavingTeacher();

  await deleteUser(school.db, teacher.email);
  await phone.sync();

  await phone.openStudent(sam);
  expect(phone.file(sam).student.role).toBe("owner");
  expect(phone.notes(sam)).toMatchObject([{ text: "Joined the group" }]);
  expect(phone.marks(sam)).toMatchObject([{ value: "met" }, { value: "met" }]);
});
