import { randomUUID } from "node:crypto";

import { batchReplySchema } from "@jotwren/domain/batch";
import { expect, test } from "vitest";

import { type Caller, refusedAs } from "../../../test/caller";
import { openSchool } from "../../../test/school";
import {
  chartWrite,
  goalWrite,
  markWrite,
  noteWrite,
  type Parent,
  studentWrite,
} from "../../../test/writes";

const school = await openSchool();

function upsert(path: string, payload: object) {
  return { op: "upsert", path, payload };
}

function newNote(student: Parent, fields = {}) {
  return upsert(`/notes/${randomUUID()}`, noteWrite(student, fields));
}

async function resultsOf(user: Caller, writes: object[]) {
  return batchReplySchema.parse((await user.post("/batch", { writes })).body)
    .results;
}

test("a parent earlier in the batch counts as arrived", async () => {
  const teacher = await school.newUser();
  const [sam, chart] = [{ id: randomUUID() }, { id: randomUUID() }];
  const goal = { id: randomUUID(), chartId: chart.id };

  await resultsOf(teacher, [
    upsert(`/students/${sam.id}`, studentWrite()),
    upsert(`/charts/${chart.id}`, chartWrite(sam)),
    upsert(`/goals/${goal.id}`, goalWrite(chart)),
    upsert("/marks", markWrite(goal)),
  ]);

  expect((await teacher.changes(sam)).marks).toMatchObject([markWrite(goal)]);
});

test("a result is what the single route would answer", async () => {
  const { teacher, sam } = await school.teacherWithStudent();
  const write = newNote(sam);

  const results = await resultsOf(teacher, [write]);

  const { body } = await teacher.put(write.path, write.payload);
  expect(results).toEqual([{ status: 200, body }]);
});

test("a delete keeps its query string", async () => {
  const { teacher, sam } = await school.teacherWithStudent();
  const id = randomUUID();

  const results = await resultsOf(teacher, [
    { op: "delete", path: `/notes/${id}?studentId=${sam.id}` },
  ]);

  expect(results).toMatchObject([{ status: 200, body: { id, deleted: true } }]);
});

test("the results end at the first refusal", async () => {
  const { teacher, sam } = await school.teacherWithStudent();

  const results = await resultsOf(teacher, [
    newNote(sam),
    newNote(sam, { text: "" }),
    newNote(sam),
  ]);

  expect(results).toMatchObject([
    { status: 200 },
    refusedAs("invalid", "text"),
  ]);
});

test("only the writes before a refusal are stored", async () => {
  const { teacher, sam } = await school.teacherWithStudent();
  const writes = ["before", "", "after"].map((text) => newNote(sam, { text }));

  await resultsOf(teacher, writes);

  expect((await teacher.notePage(sam)).notes).toMatchObject([
    { text: "before" },
  ]);
});

test("a viewer cannot write through a batch", async () => {
  const { sam } = await school.teacherWithStudent();
  const viewer = await school.newColleague(sam, "viewer");

  expect(await resultsOf(viewer, [newNote(sam)])).toMatchObject([
    refusedAs("no_access"),
  ]);
});

test.each(["/me", "/batch", "/auth/login", "/students", "/%"])(
  "%s is no write that a batch can hold",
  async (path) => {
    const teacher = await school.newUser();

    expect(await resultsOf(teacher, [upsert(path, {})])).toMatchObject([
      refusedAs("not_found"),
    ]);
  },
);

test("100 writes are taken", async () => {
  const { teacher, sam } = await school.teacherWithStudent();
  const writes = Array.from({ length: 100 }, () => newNote(sam));

  expect(await resultsOf(teacher, writes)).toHaveLength(100);
});

test("101 writes are refused whole", async () => {
  const { teacher, sam } = await school.teacherWithStudent();
  const writes = Array.from({ length: 101 }, () => newNote(sam));

  const reply = await teacher.post("/batch", { writes });

  expect(reply).toMatchObject(refusedAs("invalid", "100 writes or fewer"));
  expect((await teacher.notePage(sam)).notes).toEqual([]);
});

test("a path without its first slash is refused", async () => {
  const teacher = await school.newUser();

  const reply = await teacher.post("/batch", { writes: [upsert("marks", {})] });

  expect(reply).toMatchObject(refusedAs("invalid", "writes.0.path"));
});
