import { expect, test } from "vitest";

import { classroom, LAST_MONTH, phoneOf, school } from "./classroom";

test("a tap on a day still to come queues nothing", async () => {
  const { phone, sam, goal } = await classroom();

  await expect(phone.tap(sam, goal, "2026-10-09")).rejects.toThrow(
    "Choose today or an earlier day.",
  );

  expect(phone.unsent()).toEqual([]);
});

test("a note dated before the school year is refused", async () => {
  const { phone, sam } = await classroom({ schoolYearStart: "2026-10-01" });

  await expect(
    phone.logNote(sam, { text: "Read aloud", date: LAST_MONTH }),
  ).rejects.toThrow("That day is before your school year.");
});

test("a note from before the school year stays editable", async () => {
  const { phone, sam } = await classroom();
  const noteId = await phone.logNote(sam, {
    text: "Read alod",
    date: LAST_MONTH,
  });
  await phone.logbook().changeSettings({ schoolYearStart: "2026-10-01" });

  await phone.editNote(sam, noteId, { text: "Read aloud" });
  await phone.sync();

  expect(phone.notes(sam)).toMatchObject([
    { text: "Read aloud", syncState: "synced" },
  ]);
});

test.each([
  [{ text: "  " }, "Write a few words about what happened."],
  [{ text: "x".repeat(520) }, "Shorten this to 500 characters or fewer."],
  [{ text: "Left the room", tough: true }, "Choose an intensity."],
])(
  "a note that breaks a rule is refused with the reason (%#)",
  async (fields, message) => {
    const { phone, sam } = await classroom();

    await expect(phone.logNote(sam, fields)).rejects.toMatchObject({
      code: "invalid",
      message,
    });
  },
);

test("text is cleaned before it is shown", async () => {
  const { phone, sam } = await classroom();
  phone.goOffline();

  await phone.logNote(sam, { text: " Read aloud\uFFFC " });

  expect(phone.notes(sam)).toMatchObject([{ text: "Read aloud" }]);
});

test("two students added at once cannot both take the last slot", async () => {
  const { phone } = await classroom({ studentLimit: 3 });

  await expect(
    Promise.all([phone.addStudent("Ana"), phone.addStudent("Lee")]),
  ).rejects.toThrow("Student limit reached (3)");

  expect(phone.names()).toEqual(["Ana", "Kai", "Sam"]);
});

test("a shared student does not count toward the limit", async () => {
  const { api, sam } = school();
  const specialist = api.addUser({ studentLimit: 1 });
  api.share(sam, specialist);
  const phone = await phoneOf(api, specialist);

  await phone.addStudent("Lee");

  expect(phone.names()).toEqual(["Lee", "Sam"]);
});

test("only the owner deletes a student", async () => {
  const { api, counselor, sam } = school();
  const phone = await phoneOf(api, counselor);

  await expect(phone.logbook().deleteStudent(sam.id)).rejects.toMatchObject({
    code: "no_access",
  });
});

test("only the owner renames a student", async () => {
  const { api, counselor, sam } = school();
  const phone = await phoneOf(api, counselor);

  await expect(
    phone.logbook().renameStudent(sam.id, "Sammy"),
  ).rejects.toMatchObject({
    code: "no_access",
  });
});

test("only its author edits a note", async () => {
  const { api, teacher, counselor, sam } = school();
  const note = api.addNote(counselor, sam);
  const phone = await phoneOf(api, teacher);

  await expect(
    phone.editNote(sam, note.id, { text: "Mine now" }),
  ).rejects.toMatchObject({
    code: "no_access",
  });
});

test("only its author deletes a note", async () => {
  const { api, teacher, counselor, sam } = school();
  const note = api.addNote(counselor, sam);
  const phone = await phoneOf(api, teacher);

  await expect(phone.deleteNote(sam, note.id)).rejects.toMatchObject({
    code: "no_access",
  });
});

test("editing a note that has just been deleted says so", async () => {
  const { phone, sam } = await classroom();
  const noteId = await phone.logWin(sam);

  void phone.deleteNote(sam, noteId);

  await expect(
    phone.editNote(sam, noteId, { text: "Shared a toy" }),
  ).rejects.toThrow("This note has been deleted.");
});

test("a student who has left the roster takes no note", async () => {
  const { phone, sam } = await classroom();
  await phone.logbook().deleteStudent(sam.id);

  await expect(phone.logWin(sam)).rejects.toThrow(
    "You can no longer record for this student",
  );
});

test("a school year cannot end before it starts", async () => {
  const { phone } = await classroom({ schoolYearStart: "2026-08-17" });

  await expect(
    phone.logbook().changeSettings({ schoolYearEnd: "2026-06-01" }),
  ).rejects.toThrow("The school year must end after it starts.");
});

test("a back-dated note records when it was really logged", async () => {
  const { phone, sam } = await classroom();

  await phone.logNote(sam, { text: "Read aloud", date: "2026-09-30" });

  expect(phone.notes(sam)).toMatchObject([
    { date: "2026-09-30", createdAt: new Date().toISOString() },
  ]);
});
