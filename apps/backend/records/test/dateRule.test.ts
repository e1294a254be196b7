import { randomUUID } from "node:crypto";

import { describe, expect, test } from "vitest";

import { refusedAs } from "../../test/caller";
import { openSchool } from "../../test/school";
import {
  commentWrite,
  LATER,
  markWrite,
  noteWrite,
  statusWrite,
} from "../../test/writes";

const school = await openSchool();

describe.each(["note", "mark", "comment", "status"] as const)(
  "on 8 October, a new %s",
  (kind) => {
    async function saveOn(date: string, schoolYearStart: string | null) {
      const { teacher, sam, chart, goal } = await school.teacherWithGoal();
      await teacher.patch("/me", { schoolYearStart });
      const { path, write } = {
        note: { path: `/notes/${randomUUID()}`, write: noteWrite(sam) },
        mark: { path: "/marks", write: markWrite(goal) },
        comment: { path: "/day-comments", write: commentWrite(chart) },
        status: { path: "/day-statuses", write: statusWrite(sam) },
      }[kind];
      return teacher.put(path, { ...write, date });
    }

    test.each([
      ["2026-10-09", null],
      ["2025-10-07", null],
      ["2026-08-24", "2026-08-24"],
    ])(
      "can be dated %s when the school year starts on %s",
      async (date, start) => {
        expect((await saveOn(date, start)).body).toMatchObject({ date });
      },
    );

    test.each([
      ["2026-10-10", null],
      ["2025-10-06", null],
      ["2026-08-23", "2026-08-24"],
    ])(
      "cannot be dated %s when the school year starts on %s",
      async (date, start) => {
        expect(await saveOn(date, start)).toMatchObject(
          refusedAs("invalid", "date: "),
        );
      },
    );
  },
);

test.each([
  ["Los Angeles", "2026-10-08T20:25:00-07:00"],
  ["Sydney", "2026-10-08T08:30:00+11:00"],
])("a note logged in %s at %s is dated 8 October", async (_, instant) => {
  school.setClock(instant);
  const stamps = { createdAt: instant, updatedAt: instant };
  const teacher = await school.newUser();
  const sam = await teacher.addStudent(stamps);

  await teacher.addNote(sam, { date: "2026-10-08", ...stamps });

  expect((await teacher.notePage(sam)).notes).toMatchObject([
    { date: "2026-10-08" },
  ]);
});

test("a note that waited a month offline is judged by the day it was written", async () => {
  const { teacher, sam } = await school.teacherWithStudent();

  const note = await teacher.addNote(sam, {
    date: "2025-09-08",
    updatedAt: "2026-09-08T10:00:00Z",
  });

  expect(note.date).toBe("2025-09-08");
});

test("the end of the school year does not block logging", async () => {
  const { teacher, sam } = await school.teacherWithStudent();
  await teacher.patch("/me", {
    schoolYearStart: "2025-08-25",
    schoolYearEnd: "2026-06-12",
  });

  const reply = await teacher.put(`/notes/${randomUUID()}`, noteWrite(sam));

  expect(reply.status).toBe(200);
});

describe("a note from before the school year", () => {
  async function editLastYearsNote(edit: object) {
    const { teacher, sam } = await school.teacherWithStudent();
    const note = await teacher.addNote(sam, { date: "2026-06-01" });
    await teacher.patch("/me", { schoolYearStart: "2026-08-24" });
    return teacher.put(`/notes/${note.id}`, {
      ...note,
      ...edit,
      updatedAt: LATER,
    });
  }

  test("stays editable", async () => {
    expect((await editLastYearsNote({ text: "Reworded" })).body).toMatchObject({
      text: "Reworded",
    });
  });

  test("cannot move to another day before it", async () => {
    expect(await editLastYearsNote({ date: "2026-06-02" })).toMatchObject(
      refusedAs("invalid", "date: "),
    );
  });
});
