import { expect, test } from "vitest";

import { refusedAs } from "../../../test/caller";
import { openSchool } from "../../../test/school";
import { EARLIER, LATER, NOW } from "../../../test/writes";

const school = await openSchool();

async function studentWithNotes(count: number) {
  const { teacher, sam } = await school.teacherWithStudent();
  for (let added = 0; added < count; added++) await teacher.addNote(sam);
  return { teacher, sam };
}

test("notes come newest first, by their day before their time of logging", async () => {
  const { teacher, sam } = await school.teacherWithStudent();
  await teacher.addNote(sam, { text: "morning", createdAt: EARLIER });
  await teacher.addNote(sam, {
    text: "back-dated",
    date: "2026-10-01",
    createdAt: NOW,
  });
  await teacher.addNote(sam, { text: "noon", createdAt: LATER });

  const { notes } = await teacher.notePage(sam);

  expect(notes.map((note) => note.text)).toEqual([
    "noon",
    "morning",
    "back-dated",
  ]);
});

test("following the cursor gives each note once, though all share one time", async () => {
  const { teacher, sam } = await studentWithNotes(105);

  const first = await teacher.notePage(sam);
  const second = await teacher.notePage(sam, first.next);

  const ids = [...first.notes, ...second.notes].map((note) => note.id);
  expect(ids).toHaveLength(105);
  expect(new Set(ids).size).toBe(105);
});

test("a full last page has no cursor", async () => {
  const { teacher, sam } = await studentWithNotes(100);

  expect((await teacher.notePage(sam)).next).toBeNull();
});

test("a made-up cursor is refused", async () => {
  const { teacher, sam } = await school.teacherWithStudent();

  const reply = await teacher.get(`/students/${sam.id}/notes?cursor=2`);

  expect(reply).toMatchObject(refusedAs("invalid", "cursor"));
});
