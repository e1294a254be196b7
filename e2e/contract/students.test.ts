import { randomUUID } from "node:crypto";

import { LATER, noteWrite, studentWrite } from "@jotwren/backend/test/writes";
import { describe, expect, test } from "vitest";

import { bothBackends, refusal } from "./backends";

describe.each(await bothBackends())(
  "$name",
  ({ newUser, newColleague, teacherWithGoal }) => {
    test("a new student is listed for their owner", async () => {
      const { http, user, add } = await newUser();
      const sam = await add("students", studentWrite());

      const { data } = await http.get("/students");

      expect(data).toEqual([
        { ...sam, ownerId: user.id, role: "owner", version: 1 },
      ]);
    });

    test("each record raises its student's version", async () => {
      const { http, add, sam } = await teacherWithGoal();

      await add("notes", noteWrite(sam));

      expect((await http.get("/students")).data).toMatchObject([
        { version: 4 },
      ]);
    });

    test.each([
      ["recorder", 1],
      ["viewer", 0],
    ] as const)("a %s's list holds %i shared students", async (role, count) => {
      const { sam } = await teacherWithGoal();

      const { http } = await newColleague(sam, role);

      expect((await http.get("/students")).data).toHaveLength(count);
    });

    test("the owner can rename a student", async () => {
      const { http, sam } = await teacherWithGoal();

      const { data } = await http.put(
        `/students/${sam.id}`,
        studentWrite({ displayName: "Sammy", updatedAt: LATER }),
      );

      expect(data).toMatchObject({ displayName: "Sammy", version: 4 });
    });

    test("a recorder cannot delete a student", async () => {
      const { sam } = await teacherWithGoal();
      const { http } = await newColleague(sam, "recorder");

      const reply = await http.delete(`/students/${sam.id}`);

      expect(reply).toMatchObject(refusal(403, "no_access"));
    });

    test("a 41st student is refused", async () => {
      const { http, add } = await newUser();
      for (let count = 0; count < 40; count++)
        await add("students", studentWrite());

      const { data } = await http.put(
        `/students/${randomUUID()}`,
        studentWrite(),
      );

      expect(data).toEqual({
        error: { code: "student_limit", message: "Student limit reached (40)" },
      });
    });

    test("a student deleted before they arrive stays deleted", async () => {
      const { http } = await newUser();
      const id = randomUUID();
      await http.delete(`/students/${id}`);

      const { data } = await http.put(`/students/${id}`, studentWrite());

      expect(data).toEqual({ id, deleted: true, version: 1 });
    });

    test("a deleted student takes no note", async () => {
      const { http, sam } = await teacherWithGoal();
      await http.delete(`/students/${sam.id}`);

      const reply = await http.put(`/notes/${randomUUID()}`, noteWrite(sam));

      expect(reply).toMatchObject(refusal(403, "no_access"));
    });
  },
);
