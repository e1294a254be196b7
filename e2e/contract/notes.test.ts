import { randomUUID } from "node:crypto";

import {
  EARLIER,
  LATER,
  noteWrite,
  WRITTEN_AT,
} from "@jotwren/backend/test/writes";
import { describe, expect, test } from "vitest";

import { bothBackends, refusal } from "./backends";

describe.each(await bothBackends())(
  "$name",
  ({ newColleague, teacherWithGoal }) => {
    test("a note comes back with its author", async () => {
      const { http, user, sam } = await teacherWithGoal();
      const id = randomUUID();

      const { data } = await http.put(`/notes/${id}`, noteWrite(sam));

      expect(data).toEqual({
        ...noteWrite(sam),
        id,
        authorId: user.id,
        authorName: "Ms. Rivera",
        version: 4,
      });
    });

    test.each([
      [EARLIER, "First"],
      [WRITTEN_AT, "First"],
      [LATER, "Second"],
    ])(
      "after an edit stamped %s, the note reads %s",
      async (updatedAt, text) => {
        const { http, add, sam } = await teacherWithGoal();
        const { id } = await add("notes", noteWrite(sam, { text: "First" }));

        const reply = await http.put(
          `/notes/${id}`,
          noteWrite(sam, { text: "Second", updatedAt }),
        );

        expect(reply).toMatchObject({ status: 200, data: { text } });
      },
    );

    test.each([
      [{ text: "" }, 400, "invalid"],
      [{ date: "2026-10-10" }, 400, "invalid"],
      [{ date: "2025-10-06" }, 400, "invalid"],
      [{ updatedAt: "2026-10-08T15:02:01.000Z" }, 409, "clock_ahead"],
    ])("a note with %o is refused", async (fields, status, code) => {
      const { http, sam } = await teacherWithGoal();

      const reply = await http.put(
        `/notes/${randomUUID()}`,
        noteWrite(sam, fields),
      );

      expect(reply).toMatchObject(refusal(status, code));
    });

    test("a note from before the school year is refused with the earliest day", async () => {
      const { http, sam } = await teacherWithGoal();
      await http.patch("/me", { schoolYearStart: "2026-10-01" });

      const { data } = await http.put(
        `/notes/${randomUUID()}`,
        noteWrite(sam, { date: "2026-09-30" }),
      );

      expect(data.error.message).toBe(
        "date: Choose 2026-10-01 or a later day.",
      );
    });

    test("a viewer cannot write a note", async () => {
      const { sam } = await teacherWithGoal();
      const { http } = await newColleague(sam, "viewer");

      const reply = await http.put(`/notes/${randomUUID()}`, noteWrite(sam));

      expect(reply).toMatchObject(refusal(403, "no_access"));
    });

    test("only its author edits a note", async () => {
      const { add, sam } = await teacherWithGoal();
      const { id } = await add("notes", noteWrite(sam));
      const { http } = await newColleague(sam, "recorder");

      const reply = await http.put(`/notes/${id}`, noteWrite(sam));

      expect(reply).toMatchObject(refusal(403, "no_access"));
    });

    test("only its author deletes a note", async () => {
      const { add, sam } = await teacherWithGoal();
      const { id } = await add("notes", noteWrite(sam));
      const { http } = await newColleague(sam, "recorder");

      const reply = await http.delete(`/notes/${id}?studentId=${sam.id}`);

      expect(reply).toMatchObject(refusal(403, "no_access"));
    });

    test("an edit of a deleted note gets its tombstone", async () => {
      const { http, add, sam } = await teacherWithGoal();
      const { id } = await add("notes", noteWrite(sam));
      await http.delete(`/notes/${id}?studentId=${sam.id}`);

      const { data } = await http.put(
        `/notes/${id}`,
        noteWrite(sam, { updatedAt: LATER }),
      );

      expect(data).toEqual({ id, deleted: true, version: 5 });
    });

    test("a note deleted before it arrives stays deleted", async () => {
      const { http, sam } = await teacherWithGoal();
      const id = randomUUID();
      await http.delete(`/notes/${id}?studentId=${sam.id}`);

      const { data } = await http.put(`/notes/${id}`, noteWrite(sam));

      expect(data).toEqual({ id, deleted: true, version: 4 });
    });
  },
);
