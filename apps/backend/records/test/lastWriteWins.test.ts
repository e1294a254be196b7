import { randomUUID } from "node:crypto";

import { describe, expect, test } from "vitest";

import { refusedAs } from "../../test/caller";
import { openSchool } from "../../test/school";
import {
  chartWrite,
  commentWrite,
  EARLIER,
  goalWrite,
  LATER,
  markWrite,
  noteWrite,
  statusWrite,
  studentWrite,
  WRITTEN_AT,
} from "../../test/writes";

const school = await openSchool();

const EDITS = [
  ["student", { displayName: "Sammy" }],
  ["note", { text: "Asked for help" }],
  ["chart", { title: "Mornings" }],
  ["goal", { label: "Waits for a turn" }],
  ["mark", { value: "notMet" }],
  ["comment", { text: "A hard afternoon" }],
  ["status", { status: "noSchool" }],
] as const;

describe.each(EDITS)("a %s", (kind, edit) => {
  async function storedRecord() {
    const { teacher, sam, chart, goal } = await school.teacherWithGoal();
    const { path, write } = {
      student: { path: `/students/${sam.id}`, write: studentWrite() },
      note: { path: `/notes/${randomUUID()}`, write: noteWrite(sam) },
      chart: { path: `/charts/${randomUUID()}`, write: chartWrite(sam) },
      goal: { path: `/goals/${randomUUID()}`, write: goalWrite(chart) },
      mark: { path: "/marks", write: markWrite(goal) },
      comment: { path: "/day-comments", write: commentWrite(chart) },
      status: { path: "/day-statuses", write: statusWrite(sam) },
    }[kind];

    return {
      stored: (await teacher.put(path, write)).body,
      resend: () => teacher.put(path, write),
      editAt: (updatedAt: string) =>
        teacher.put(path, { ...write, ...edit, updatedAt }),
      studentVersion: async () => (await teacher.changes(sam)).upTo,
    };
  }

  test("takes a later write for good", async () => {
    const { editAt, resend } = await storedRecord();

    await editAt(LATER);

    expect((await resend()).body).toMatchObject({ ...edit, updatedAt: LATER });
  });

  test("is stamped with the student's next version", async () => {
    const { editAt, studentVersion } = await storedRecord();
    const version = (await studentVersion()) + 1;

    const reply = await editAt(LATER);

    expect(reply.body).toMatchObject({ version });
    expect(await studentVersion()).toBe(version);
  });

  test.each([
    ["an older", EARLIER],
    ["an equal", WRITTEN_AT],
    ["an older, in a zone further east,", "2026-10-08T20:00:00+11:00"],
  ])("answers %s write with the record as it stands", async (_, updatedAt) => {
    const { stored, editAt } = await storedRecord();

    const reply = await editAt(updatedAt);

    expect(reply.status).toBe(200);
    expect(reply.body).toEqual(stored);
  });

  test("leaves the student's version alone when the write loses", async () => {
    const { editAt, studentVersion } = await storedRecord();
    const version = await studentVersion();

    await editAt(EARLIER);

    expect(await studentVersion()).toBe(version);
  });

  test("takes a stamp two minutes ahead", async () => {
    const { editAt } = await storedRecord();

    expect((await editAt("2026-10-08T15:02:00.000Z")).body).toMatchObject(edit);
  });

  test("refuses a stamp over two minutes ahead", async () => {
    const { editAt } = await storedRecord();

    expect(await editAt("2026-10-08T15:02:00.001Z")).toMatchObject(
      refusedAs("clock_ahead"),
    );
  });
});
