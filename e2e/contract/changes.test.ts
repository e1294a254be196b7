import { randomUUID } from "node:crypto";

import {
  markWrite,
  noteWrite,
  studentWrite,
} from "@jotwren/backend/test/writes";
import { describe, expect, test } from "vitest";

import { bothBackends, refusal } from "./backends";

function newNote(student: { id: string }) {
  return {
    op: "upsert",
    path: `/notes/${randomUUID()}`,
    payload: noteWrite(student),
  };
}

describe.each(await bothBackends())(
  "$name",
  ({ newUser, newColleague, teacherWithGoal }) => {
    test("changes hold only what came after the given version", async () => {
      const { http, add, sam, goal } = await teacherWithGoal();
      const { id } = await add("notes", noteWrite(sam));
      await http.delete(`/notes/${id}?studentId=${sam.id}`);
      const mark = await http.put("/marks", markWrite(goal));

      const { data } = await http.get(`/students/${sam.id}/changes?since=3`);

      expect(data).toEqual({
        upTo: 6,
        more: false,
        notes: [],
        deletedNotes: [{ id, deleted: true, version: 5 }],
        charts: [],
        goals: [],
        marks: [mark.data],
        dayComments: [],
        dayStatuses: [],
      });
    });

    test("a viewer cannot read changes", async () => {
      const { sam } = await teacherWithGoal();
      const { http } = await newColleague(sam, "viewer");

      const reply = await http.get(`/students/${sam.id}/changes?since=0`);

      expect(reply).toMatchObject(refusal(403, "no_access"));
    });

    test("a parent earlier in a batch counts as arrived", async () => {
      const { http } = await newUser();
      const id = randomUUID();
      const newStudent = {
        op: "upsert",
        path: `/students/${id}`,
        payload: studentWrite(),
      };

      const { data } = await http.post("/batch", {
        writes: [newStudent, newNote({ id })],
      });

      expect(data.results).toMatchObject([
        { status: 200, body: { id } },
        { status: 200, body: { studentId: id } },
      ]);
    });

    test("a batch ends at the first write that is refused", async () => {
      const { http, sam } = await teacherWithGoal();
      const writes = [
        newNote(sam),
        newNote({ id: randomUUID() }),
        newNote(sam),
      ];

      const { data } = await http.post("/batch", { writes });

      expect(data.results).toMatchObject([
        { status: 200 },
        { status: 403, body: { error: { code: "no_access" } } },
      ]);
    });

    test("a batch of 101 writes is refused", async () => {
      const { http, sam } = await teacherWithGoal();
      const writes = Array.from({ length: 101 }, () => newNote(sam));

      const reply = await http.post("/batch", { writes });

      expect(reply).toMatchObject(refusal(400, "invalid"));
    });
  },
);
