import { randomUUID } from "node:crypto";

import { describe, expect, test } from "vitest";

import { unshareStudent } from "../../admin/sharing";
import { refusedAs } from "../../test/caller";
import { openSchool } from "../../test/school";
import {
  chartWrite,
  goalWrite,
  LATER,
  markWrite,
  noteWrite,
} from "../../test/writes";

const school = await openSchool();

describe("access is judged on the stored record", () => {
  const edit = { updatedAt: LATER };

  test("naming one's own student does not open another's note", async () => {
    const { teacher, sam } = await school.teacherWithStudent();
    const other = await school.teacherWithStudent();
    const note = await other.teacher.addNote(other.sam);

    const reply = await teacher.put(`/notes/${note.id}`, noteWrite(sam));

    expect(reply).toMatchObject(refusedAs("no_access"));
  });

  test("naming one's own student does not delete another's note", async () => {
    const { teacher, sam } = await school.teacherWithStudent();
    const other = await school.teacherWithStudent();
    const note = await other.teacher.addNote(other.sam);

    const reply = await teacher.delete(`/notes/${note.id}?studentId=${sam.id}`);

    expect(reply).toMatchObject(refusedAs("no_access"));
  });

  test("naming one's own student does not open another's chart", async () => {
    const { teacher, sam } = await school.teacherWithStudent();
    const other = await school.teacherWithGoal();

    const reply = await teacher.put(
      `/charts/${other.chart.id}`,
      chartWrite(sam),
    );

    expect(reply).toMatchObject(refusedAs("no_access"));
  });

  test("naming one's own chart does not open another's goal", async () => {
    const { teacher, chart } = await school.teacherWithGoal();
    const other = await school.teacherWithGoal();

    const reply = await teacher.put(
      `/goals/${other.goal.id}`,
      goalWrite(chart),
    );

    expect(reply).toMatchObject(refusedAs("no_access"));
  });

  test("naming one's own chart does not mark another's goal", async () => {
    const { teacher, chart } = await school.teacherWithGoal();
    const other = await school.teacherWithGoal();

    const reply = await teacher.put(
      "/marks",
      markWrite(other.goal, { chartId: chart.id }),
    );

    expect(reply).toMatchObject(refusedAs("no_access"));
  });

  test("a note cannot move to another student", async () => {
    const { teacher, sam } = await school.teacherWithStudent();
    const kai = await teacher.addStudent();
    const note = await teacher.addNote(sam);

    const reply = await teacher.put(`/notes/${note.id}`, noteWrite(kai, edit));

    expect(reply).toMatchObject(refusedAs("no_access"));
  });

  test("a chart cannot move to another student", async () => {
    const { teacher, chart } = await school.teacherWithGoal();
    const kai = await teacher.addStudent();

    const reply = await teacher.put(
      `/charts/${chart.id}`,
      chartWrite(kai, edit),
    );

    expect(reply).toMatchObject(refusedAs("no_access"));
  });

  test("a goal cannot move to another chart", async () => {
    const { teacher, sam, goal } = await school.teacherWithGoal();
    const secondChart = await teacher.addChart(sam);

    const reply = await teacher.put(
      `/goals/${goal.id}`,
      goalWrite(secondChart, edit),
    );

    expect(reply).toMatchObject(refusedAs("no_access"));
  });

  test("an author who has lost the student cannot edit their note", async () => {
    const { sam } = await school.teacherWithStudent();
    const author = await school.newColleague(sam, "recorder");
    const note = await author.addNote(sam);
    await unshareStudent(school.db, { studentId: sam.id, email: author.email });

    const reply = await author.put(`/notes/${note.id}`, noteWrite(sam, edit));

    expect(reply).toMatchObject(refusedAs("no_access"));
  });
});

test("a missing student gets the same answer as a forbidden one", async () => {
  const { sam } = await school.teacherWithStudent();
  const stranger = await school.newUser();

  const forbidden = await stranger.get(`/students/${sam.id}/notes`);
  const missing = await stranger.get(`/students/${randomUUID()}/notes`);

  expect(missing.body).toEqual(forbidden.body);
});

test("a write that waits for the student's lock sees an unshare made meanwhile", async () => {
  const { sam } = await school.teacherWithStudent();
  const { email, put } = await school.newColleague(sam, "recorder");

  const reply = await school.overtake(
    () => put(`/notes/${randomUUID()}`, noteWrite(sam)),
    (tx) => unshareStudent(tx, { studentId: sam.id, email }),
  );

  expect(reply).toMatchObject(refusedAs("no_access"));
});
