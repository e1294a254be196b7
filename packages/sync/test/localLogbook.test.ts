import { expect, test } from "vitest";

import { openLocalLogbook } from "../localLogbook";
import { marksIn, notesIn } from "../studentFile";
import { LAST_MONTH, school, TODAY } from "./classroom";
import { nextId } from "./fakeIds";
import { ALL_DAYS } from "./phone";

function localClassroom() {
  const { api, teacher, sam, goal } = school({ studentLimit: 2 });
  const note = api.addNote(teacher, sam, { date: LAST_MONTH });
  api.setMark(teacher, goal, TODAY, "met");
  const logbook = openLocalLogbook({
    user: teacher,
    students: [{ student: sam, records: api.recordsFor(sam) }],
    now: () => new Date(),
    newId: nextId,
  });
  const files = () => logbook.store.getState().files;
  const notes = () => files().flatMap((file) => notesIn(file));
  return { logbook, files, notes, sam, goal, note };
}

test("all its records are there from the start", () => {
  const { files, notes } = localClassroom();

  expect(files()).toMatchObject([{ downloaded: true, history: "open" }]);
  expect(notes()).toMatchObject([{ date: LAST_MONTH }]);
});

test("a new note shows as synced, with nothing unsent", async () => {
  const { logbook, notes, sam, note } = localClassroom();

  const id = await logbook.addNote(sam.id, { ...note, date: TODAY });

  expect(notes()[0]).toMatchObject({ id, syncState: "synced" });
  expect(logbook.store.getState().unsent).toEqual([]);
});

test("a re-dated note is there once", async () => {
  const { logbook, notes, note } = localClassroom();

  await logbook.editNote(
    { ...note, syncState: "synced" },
    { ...note, date: TODAY },
  );

  expect(notes()).toMatchObject([{ date: TODAY }]);
});

test("a deleted note is gone", async () => {
  const { logbook, notes, sam, note } = localClassroom();

  await logbook.deleteNote(sam.id, note.id);

  expect(notes()).toEqual([]);
});

test("a tap steps on from the mark that it came with", async () => {
  const { logbook, files, sam, goal } = localClassroom();

  await logbook.cycleMark(sam.id, {
    chartId: goal.chartId,
    goalId: goal.id,
    date: TODAY,
  });

  expect(files().flatMap((file) => marksIn(file, ALL_DAYS))).toMatchObject([
    { value: "notMet" },
  ]);
});

test("a renamed student keeps their notes", async () => {
  const { logbook, files, notes, sam } = localClassroom();

  await logbook.renameStudent(sam.id, "Sam R.");

  expect(files()).toMatchObject([{ student: { displayName: "Sam R." } }]);
  expect(notes()).toHaveLength(1);
});

test("a deleted student is gone", async () => {
  const { logbook, files, sam } = localClassroom();

  await logbook.deleteStudent(sam.id);

  expect(files()).toEqual([]);
});

test("the student limit holds", async () => {
  const { logbook } = localClassroom();
  await logbook.addStudent("Ana");

  await expect(logbook.addStudent("Lee")).rejects.toThrow(
    "Student limit reached (2)",
  );
});

test("settings can be changed", async () => {
  const { logbook } = localClassroom();

  await logbook.changeSettings({ schoolYearStart: "2026-08-17" });

  expect(logbook.store.getState().user.schoolYearStart).toBe("2026-08-17");
});
