import { randomUUID } from "node:crypto";

import { describe, expect, test } from "vitest";

import { refusedAs } from "../../../test/caller";
import { openSchool } from "../../../test/school";
import { LATER, noteWrite, WRITTEN_AT } from "../../../test/writes";

const school = await openSchool();

const TOUGH = {
  kind: "concern",
  tough: true,
  before: "Fire drill",
  after: "Walked with the aide",
  intensity: "high",
};

describe("saving a note", () => {
  test.each([
    ["a one-touch Win", { kind: "win", text: "" }],
    ["a tough moment", TOUGH],
    ["a back-dated note", { date: "2026-10-01" }],
    ["500 emoji", { text: "🎉".repeat(500) }],
    ["any script", { text: "Élodie 读了\nقصة '; -- <b>$1</b>" }],
  ])("stores %s as it was sent", async (_, fields) => {
    const { teacher, sam } = await school.teacherWithStudent();

    await teacher.addNote(sam, fields);

    expect((await teacher.notePage(sam)).notes).toMatchObject([
      noteWrite(sam, fields),
    ]);
  });

  test.each([
    ["text", { text: "  " }],
    ["text", { text: "x".repeat(501) }],
    ["kind", { kind: "praise" }],
    ["date", { date: "2026-02-31" }],
    ["intensity", { ...TOUGH, intensity: null }],
    ["tough", { ...TOUGH, kind: "win" }],
    ["before", { before: "Not a tough moment" }],
    ["after", { ...TOUGH, after: "x".repeat(501) }],
    ["updatedAt", { updatedAt: "yesterday" }],
  ])("names %s when it is at fault (case %#)", async (field, fields) => {
    const { teacher, sam } = await school.teacherWithStudent();

    const reply = await teacher.put(
      `/notes/${randomUUID()}`,
      noteWrite(sam, fields),
    );

    expect(reply).toMatchObject(refusedAs("invalid", `${field}: `));
  });

  test("drops what dictation leaves behind", async () => {
    const { teacher, sam } = await school.teacherWithStudent();
    const write = noteWrite(sam, { text: " Read\0 aloud\uFFFC\uD800 " });

    const reply = await teacher.put(`/notes/${randomUUID()}`, write);

    expect(reply.body).toMatchObject({ text: "Read aloud" });
  });

  test("takes the author from the token", async () => {
    const { teacher, sam } = await school.teacherWithStudent();
    const recorder = await school.newColleague(sam, "recorder");

    await recorder.addNote(sam, {
      authorId: teacher.id,
      authorName: "Someone",
    });

    expect((await teacher.notePage(sam)).notes).toMatchObject([
      { authorId: recorder.id, authorName: recorder.displayName },
    ]);
  });

  test("stores one note however often it is retried", async () => {
    const { teacher, sam } = await school.teacherWithStudent();
    const path = `/notes/${randomUUID()}`;

    const replies = await Promise.all(
      [1, 2, 3].map(() => teacher.put(path, noteWrite(sam))),
    );

    expect(replies.map((reply) => reply.status)).toEqual([200, 200, 200]);
    expect((await teacher.notePage(sam)).notes).toHaveLength(1);
  });

  test("moves a re-dated note to its new day", async () => {
    const { teacher, sam } = await school.teacherWithStudent();
    const note = await teacher.addNote(sam, { date: "2026-10-01" });

    await teacher.put(`/notes/${note.id}`, {
      ...note,
      date: "2026-09-30",
      updatedAt: LATER,
    });

    expect((await teacher.changes(sam, note.version)).notes).toMatchObject([
      { id: note.id, date: "2026-09-30" },
    ]);
  });

  test("keeps the time of logging through an edit", async () => {
    const { teacher, sam } = await school.teacherWithStudent();
    const note = await teacher.addNote(sam);

    const reply = await teacher.put(`/notes/${note.id}`, {
      ...note,
      createdAt: LATER,
      updatedAt: LATER,
    });

    expect(reply.body).toMatchObject({
      createdAt: WRITTEN_AT,
      updatedAt: LATER,
    });
  });
});

describe("deleting a note", () => {
  test("erases its text", async () => {
    const { teacher, sam } = await school.teacherWithStudent();
    const note = await teacher.addNote(sam, { text: "Soon regretted" });

    await teacher.delete(`/notes/${note.id}`);

    expect(await school.everythingStored()).not.toContain("Soon regretted");
  });

  test("reaches other phones as a tombstone", async () => {
    const { teacher, sam } = await school.teacherWithStudent();
    const note = await teacher.addNote(sam);

    await teacher.delete(`/notes/${note.id}`);

    expect(await teacher.changes(sam, note.version)).toMatchObject({
      notes: [],
      deletedNotes: [{ id: note.id, deleted: true, version: note.version + 1 }],
    });
  });

  test("a second time gives the same tombstone", async () => {
    const { teacher, sam } = await school.teacherWithStudent();
    const note = await teacher.addNote(sam);
    const first = await teacher.delete(`/notes/${note.id}`);

    const second = await teacher.delete(`/notes/${note.id}`);

    expect(second).toMatchObject({ status: 200, body: first.body });
  });

  test("is final, even against a later PUT", async () => {
    const { teacher, sam } = await school.teacherWithStudent();
    const note = await teacher.addNote(sam);
    await teacher.delete(`/notes/${note.id}`);

    const reply = await teacher.put(`/notes/${note.id}`, {
      ...note,
      updatedAt: LATER,
    });

    expect(reply.body).toEqual({
      id: note.id,
      deleted: true,
      version: note.version + 1,
    });
  });

  test("is remembered when an Undo overtakes the PUT", async () => {
    const { teacher, sam } = await school.teacherWithStudent();
    const id = randomUUID();
    await teacher.delete(`/notes/${id}?studentId=${sam.id}`);

    const reply = await teacher.put(`/notes/${id}`, noteWrite(sam));

    expect(reply.body).toMatchObject({ id, deleted: true });
  });

  test("leaves no note when it races the PUT", async () => {
    const { teacher, sam } = await school.teacherWithStudent();
    const paths = Array.from({ length: 20 }, () => `/notes/${randomUUID()}`);

    await Promise.all(
      paths.flatMap((path) => [
        teacher.put(path, noteWrite(sam)),
        teacher.delete(`${path}?studentId=${sam.id}`),
      ]),
    );

    expect((await teacher.notePage(sam)).notes).toEqual([]);
  });

  test("that was never seen needs its student", async () => {
    const teacher = await school.newUser();

    const reply = await teacher.delete(`/notes/${randomUUID()}`);

    expect(reply).toMatchObject(refusedAs("no_access"));
  });
});
