import { randomUUID } from "node:crypto";

import { expect, test } from "vitest";

import { openSchool } from "../../test/school";
import { NOW } from "../../test/writes";
import { adminProgram } from "../adminProgram";

const school = await openSchool();

/** Gives the lines that the command prints. */
async function admin(...words: string[]) {
  const printed: string[] = [];
  const program = adminProgram(async (job) => {
    printed.push(...(await job(school.db)));
  });
  await program.parseAsync(words, { from: "user" });
  return printed;
}

test("add-user prints a working password alone on the last line", async () => {
  const printed = await admin("add-user", " New@School.example ", " Ms. Ñ ");

  const reply = await school.logIn("new@school.example", printed.at(-1));

  expect(reply.body).toMatchObject({ user: { displayName: "Ms. Ñ" } });
});

test("add-user refuses an address in use", async () => {
  const { email } = await school.newUser();

  await expect(admin("add-user", email, "Twin")).rejects.toThrow(
    `${email} already has an account.`,
  );
});

test("reset-password prints a working password alone on the last line", async () => {
  const { email } = await school.newUser();

  const printed = await admin("reset-password", email);

  expect((await school.logIn(email, printed.at(-1))).status).toBe(200);
});

test("reset-password signs the user out", async () => {
  const teacher = await school.newUser();

  await admin("reset-password", teacher.email);

  expect((await teacher.get("/me")).status).toBe(401);
});

test("students lists ids with roles, a viewer's included", async () => {
  const { sam } = await school.teacherWithStudent();
  const counselor = await school.newColleague(sam, "viewer");
  const kai = await counselor.addStudent({ displayName: "Kai" });

  expect(await admin("students", counselor.email)).toEqual([
    `${kai.id}  owner     Kai`,
    `${sam.id}  viewer    Sam R.`,
  ]);
});

test("students keeps a name's control characters from the terminal", async () => {
  const teacher = await school.newUser();
  const { id } = await teacher.addStudent({ displayName: "Kai\n\u001b[2J" });

  expect(await admin("students", teacher.email)).toEqual([
    `${id}  owner     Kai  [2J`,
  ]);
});

test("share puts the student on a recorder's roster", async () => {
  const { sam } = await school.teacherWithStudent();
  const counselor = await school.newUser();

  await admin("share", sam.id.toUpperCase(), counselor.email, "Recorder");

  expect((await counselor.get("/students")).body).toMatchObject([
    { id: sam.id },
  ]);
});

test("share changes a role", async () => {
  const { sam } = await school.teacherWithStudent();
  const { email } = await school.newColleague(sam, "recorder");

  await admin("share", sam.id, email, "viewer");

  expect(await admin("students", email)).toEqual([
    `${sam.id}  viewer    Sam R.`,
  ]);
});

test("unshare takes the student off the roster", async () => {
  const { sam } = await school.teacherWithStudent();
  const counselor = await school.newColleague(sam, "recorder");

  await admin("unshare", sam.id, counselor.email);

  expect((await counselor.get("/students")).body).toEqual([]);
});

test("unshare says when there was nothing to take", async () => {
  const { sam } = await school.teacherWithStudent();
  const { email } = await school.newUser();

  await expect(admin("unshare", sam.id, email)).rejects.toThrow(
    "is not shared with",
  );
});

test.each([
  ["share", ["viewer"]],
  ["unshare", []],
])("%s leaves the owner's access alone", async (command, rest) => {
  const { teacher, sam } = await school.teacherWithStudent();

  await expect(admin(command, sam.id, teacher.email, ...rest)).rejects.toThrow(
    "owns that student",
  );
});

test("share refuses an unknown student", async () => {
  const { email } = await school.newUser();

  await expect(admin("share", randomUUID(), email, "viewer")).rejects.toThrow(
    "No student has the id",
  );
});

test("deletion-requests lists those who asked", async () => {
  const teacher = await school.newUser("Ms. Rivera");
  await teacher.post("/me/deletion-request");

  expect(await admin("deletion-requests")).toEqual([
    `${NOW}  ${teacher.email}  Ms. Rivera`,
  ]);
});

test("delete-user says what became of the students", async () => {
  const { teacher, sam } = await school.teacherWithStudent();
  await school.newColleague(sam, "recorder");
  await teacher.addStudent();
  await teacher.addStudent();

  expect(await admin("delete-user", teacher.email)).toContain(
    "Students passed to a colleague: 1. Students erased: 2.",
  );
});

test("sign-out-all ends everyone's sign-in", async () => {
  const users = [await school.newUser(), await school.newUser()];

  await admin("sign-out-all");

  const replies = await Promise.all(users.map((user) => user.get("/me")));
  expect(replies.map((reply) => reply.status)).toEqual([401, 401]);
});

test.each([
  [["add-user", "rivera", "Ms. Rivera"], "EMAIL: Enter a full e-mail address."],
  [["add-user", "a@school.example", " "], "NAME: Enter a name."],
  [["share", "Sam", "a@school.example", "viewer"], "STUDENT_ID: Give a uuid."],
  [
    ["share", randomUUID(), "a@school.example", "owner"],
    "ROLE: Give recorder or viewer.",
  ],
  [["students", "a@school.example"], "a@school.example has no account."],
  [["reset-password", "a@school.example"], "a@school.example has no account."],
  [["delete-user", "a@school.example"], "a@school.example has no account."],
])("bad input is named (case %#)", async (words, message) => {
  await expect(admin(...words)).rejects.toThrow(message);
});
