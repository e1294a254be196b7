import { expect, test } from "vitest";

import { refusedAs } from "../../../test/caller";
import { openSchool } from "../../../test/school";
import { commentWrite, markWrite, statusWrite } from "../../../test/writes";

const school = await openSchool();

test("a download from 0 gives each record as its write was answered", async () => {
  const { teacher, sam, chart, goal } = await school.teacherWithGoal();
  const note = await teacher.addNote(sam);
  const tombstone = await teacher.delete(
    `/notes/${(await teacher.addNote(sam)).id}`,
  );
  const mark = await teacher.put("/marks", markWrite(goal));
  const comment = await teacher.put("/day-comments", commentWrite(chart));
  const status = await teacher.put("/day-statuses", statusWrite(sam));

  const reply = await teacher.get(`/students/${sam.id}/changes?since=0`);

  expect(reply.body).toEqual({
    upTo: 9,
    more: false,
    notes: [note],
    deletedNotes: [tombstone.body],
    charts: [chart],
    goals: [goal],
    marks: [mark.body],
    dayComments: [comment.body],
    dayStatuses: [status.body],
  });
});

test("a later download gives only what is new", async () => {
  const { teacher, sam } = await school.teacherWithGoal();
  await teacher.addNote(sam);
  const { upTo } = await teacher.changes(sam);

  const note = await teacher.addNote(sam);

  expect(await teacher.changes(sam, upTo)).toMatchObject({
    notes: [note],
    charts: [],
    goals: [],
  });
});

test("another student's records are left out", async () => {
  const { teacher, sam } = await school.teacherWithGoal();

  await teacher.addNote(await teacher.addStudent());

  expect((await teacher.changes(sam)).notes).toEqual([]);
});

test("the roster shows the version that a download would reach", async () => {
  const { teacher, sam } = await school.teacherWithGoal();

  const { upTo } = await teacher.changes(sam);

  expect((await teacher.get("/students")).body).toMatchObject([
    { version: upTo },
  ]);
});

test("a long history comes in pages that meet", async () => {
  const { teacher, sam } = await school.teacherWithStudent();
  await school.db
    .$client`update students set version = 1999 where id = ${sam.id}`;
  const [older, newer] = [
    await teacher.addNote(sam),
    await teacher.addNote(sam),
  ];

  const first = await teacher.changes(sam);
  const second = await teacher.changes(sam, first.upTo);

  expect(first).toMatchObject({ upTo: 2000, more: true, notes: [older] });
  expect(second).toMatchObject({ upTo: 2001, more: false, notes: [newer] });
});

test("a phone that downloads while others write misses nothing", async () => {
  const { teacher, sam } = await school.teacherWithStudent();
  async function writeTwenty() {
    for (let written = 0; written < 20; written++) await teacher.addNote(sam);
  }
  const writers = Promise.all([1, 2, 3, 4].map(writeTwenty));

  const downloaded = new Set<string>();
  for (let cursor = 0; cursor < sam.version + 80;) {
    const page = await teacher.changes(sam, cursor);
    for (const note of page.notes) downloaded.add(note.id);
    cursor = page.upTo;
  }
  await writers;

  expect(downloaded.size).toBe(80);
});

test.each(["-1", "1.5", "soon", "", "99999999999"])(
  "since=%s is refused",
  async (since) => {
    const { teacher, sam } = await school.teacherWithStudent();

    const reply = await teacher.get(
      `/students/${sam.id}/changes?since=${since}`,
    );

    expect(reply).toMatchObject(refusedAs("invalid", "since"));
  },
);
