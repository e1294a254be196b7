import { randomUUID } from "node:crypto";

import { describe, expect, test } from "vitest";

import { refusedAs } from "../../../test/caller";
import { openSchool } from "../../../test/school";
import {
  LATER,
  noteWrite,
  studentWrite,
  WRITTEN_AT,
} from "../../../test/writes";

const school = await openSchool();

describe("the roster", () => {
  test("a new student is listed for their owner", async () => {
    const teacher = await school.newUser();
    const id = randomUUID();

    await teacher.put(`/students/${id}`, studentWrite());

    expect((await teacher.get("/students")).body).toEqual([
      { ...studentWrite(), id, ownerId: teacher.id, role: "owner", version: 1 },
    ]);
  });

  test("a recorder is given the student with their own role", async () => {
    const { sam } = await school.teacherWithStudent();
    const recorder = await school.newColleague(sam, "recorder");

    const reply = await recorder.get("/students");

    expect(reply.body).toEqual([{ ...sam, role: "recorder" }]);
  });

  test("a viewer's students are not listed", async () => {
    const { sam } = await school.teacherWithStudent();
    const viewer = await school.newColleague(sam, "viewer");

    expect((await viewer.get("/students")).body).toEqual([]);
  });

  test("a rename keeps the time the student was added", async () => {
    const { teacher, sam } = await school.teacherWithStudent();
    const rename = { displayName: "Sammy", createdAt: LATER, updatedAt: LATER };

    await teacher.put(`/students/${sam.id}`, rename);

    expect((await teacher.get("/students")).body).toMatchObject([
      { displayName: "Sammy", createdAt: WRITTEN_AT },
    ]);
  });

  test("an id in upper case names the same student", async () => {
    const { teacher, sam } = await school.teacherWithStudent();

    const reply = await teacher.put(`/students/${sam.id.toUpperCase()}`, sam);

    expect(reply.body).toEqual(sam);
  });

  test.each(["", "   ", "x".repeat(41)])(
    "the name %j is refused",
    async (displayName) => {
      const teacher = await school.newUser();

      const reply = await teacher.put(
        `/students/${randomUUID()}`,
        studentWrite({ displayName }),
      );

      expect(reply).toMatchObject(refusedAs("invalid", "displayName"));
    },
  );

  test("of two users who add the same id at once, one is refused", async () => {
    const users = [await school.newUser(), await school.newUser()];
    const path = `/students/${randomUUID()}`;

    const replies = await Promise.all(
      users.map((user) => user.put(path, studentWrite())),
    );

    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 403]);
  });
});

describe("the student limit", () => {
  async function teacherOf(count: number) {
    const { teacher, sam } = await school.teacherWithStudent();
    for (let added = 1; added < count; added++) await teacher.addStudent();
    const addOneMore = () =>
      teacher.put(`/students/${randomUUID()}`, studentWrite());
    return { teacher, sam, addOneMore };
  }

  test("the 41st student is refused", async () => {
    const { addOneMore } = await teacherOf(40);

    expect(await addOneMore()).toMatchObject(
      refusedAs("student_limit", "Student limit reached (40)"),
    );
  });

  test("phones that race for the last slot add one student", async () => {
    const { teacher, addOneMore } = await teacherOf(39);

    await Promise.all(Array.from({ length: 6 }, addOneMore));

    expect((await teacher.get("/students")).body).toHaveLength(40);
  });

  test("a shared student does not count", async () => {
    const { teacher, addOneMore } = await teacherOf(39);
    const other = await school.teacherWithStudent();
    await school.share(other.sam, teacher, "recorder");

    expect((await addOneMore()).status).toBe(200);
  });

  test("deleting a student frees the slot", async () => {
    const { teacher, sam, addOneMore } = await teacherOf(40);

    await teacher.delete(`/students/${sam.id}`);

    expect((await addOneMore()).status).toBe(200);
  });

  test("a student can be renamed at the limit", async () => {
    const { teacher, sam } = await teacherOf(40);
    const rename = studentWrite({ displayName: "Sammy", updatedAt: LATER });

    const reply = await teacher.put(`/students/${sam.id}`, rename);

    expect(reply.body).toMatchObject({ displayName: "Sammy" });
  });
});

describe("deleting a student", () => {
  test("takes them off a colleague's roster", async () => {
    const { teacher, sam } = await school.teacherWithStudent();
    const recorder = await school.newColleague(sam, "recorder");

    await teacher.delete(`/students/${sam.id}`);

    expect((await recorder.get("/students")).body).toEqual([]);
  });

  test("a second time gives the same tombstone", async () => {
    const { teacher, sam } = await school.teacherWithStudent();
    await teacher.delete(`/students/${sam.id}`);

    const reply = await teacher.delete(`/students/${sam.id}`);

    expect(reply.body).toEqual({ id: sam.id, deleted: true, version: 2 });
  });

  test("is final, even against a later PUT", async () => {
    const { teacher, sam } = await school.teacherWithStudent();
    await teacher.delete(`/students/${sam.id}`);

    const reply = await teacher.put(
      `/students/${sam.id}`,
      studentWrite({ updatedAt: LATER }),
    );

    expect(reply.body).toEqual({ id: sam.id, deleted: true, version: 2 });
  });

  test("is remembered when it overtakes the PUT that adds them", async () => {
    const teacher = await school.newUser();
    const id = randomUUID();
    await teacher.delete(`/students/${id}`);

    const reply = await teacher.put(`/students/${id}`, studentWrite());

    expect(reply.body).toEqual({ id, deleted: true, version: 1 });
  });

  test.each([
    "/students/ID/notes",
    "/students/ID/changes",
    "/charts?studentId=ID",
  ])("closes %s", async (path) => {
    const { teacher, sam } = await school.teacherWithStudent();
    await teacher.delete(`/students/${sam.id}`);

    const reply = await teacher.get(path.replace("ID", sam.id));

    expect(reply).toMatchObject(refusedAs("no_access"));
  });

  test("closes their records to writes", async () => {
    const { teacher, sam } = await school.teacherWithStudent();
    await teacher.delete(`/students/${sam.id}`);

    const reply = await teacher.put(`/notes/${randomUUID()}`, noteWrite(sam));

    expect(reply).toMatchObject(
      refusedAs("no_access", "You can no longer record for this student"),
    );
  });
});
