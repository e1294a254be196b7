import { expect, test } from "vitest";

import { refusedAs } from "../../../test/caller";
import { openSchool } from "../../../test/school";
import { NOW } from "../../../test/writes";

const school = await openSchool();

const SCHOOL_YEAR = {
  schoolYearStart: "2026-08-24",
  schoolYearEnd: "2027-06-11",
};

test("two partial changes sent at once both arrive", async () => {
  const teacher = await school.newUser();
  const reminder = { reminderOn: true, reminderTime: "16:05" };

  await Promise.all([
    teacher.patch("/me", SCHOOL_YEAR),
    teacher.patch("/me", reminder),
  ]);

  expect((await teacher.get("/me")).body).toMatchObject({
    ...SCHOOL_YEAR,
    ...reminder,
  });
});

test("the school year can be unset", async () => {
  const teacher = await school.newUser();
  const unset = { schoolYearStart: null, schoolYearEnd: null };
  await teacher.patch("/me", SCHOOL_YEAR);

  await teacher.patch("/me", unset);

  expect((await teacher.get("/me")).body).toMatchObject(unset);
});

test.each([
  ["schoolYearStart", "2026-10-10"],
  ["schoolYearStart", "2026-02-31"],
  ["schoolYearEnd", "2026-08-24"],
  ["reminderTime", "25:00"],
  ["reminderOn", "yes"],
])("%s %j is refused", async (field, value) => {
  const teacher = await school.newUser();
  await teacher.patch("/me", SCHOOL_YEAR);

  const reply = await teacher.patch("/me", { [field]: value });

  expect(reply).toMatchObject(refusedAs("invalid", field));
});

test("a user cannot raise their own student limit", async () => {
  const teacher = await school.newUser();

  const reply = await teacher.patch("/me", { studentLimit: 500 });

  expect(reply.body).toMatchObject({ studentLimit: 40 });
});

test("a deletion request keeps the time it was first made", async () => {
  const teacher = await school.newUser();
  await teacher.post("/me/deletion-request");
  school.setClock("2026-10-08T15:10:00Z");

  const reply = await teacher.post("/me/deletion-request");

  expect(reply.body).toMatchObject({ deletionRequestedAt: NOW });
});
