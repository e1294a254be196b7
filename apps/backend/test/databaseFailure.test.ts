import { randomUUID } from "node:crypto";

import { connectDatabase } from "@jotwren/database/connect";
import { pino } from "pino";
import { describe, expect, test } from "vitest";

import { assembleApi } from "../app";
import { callerOf, refusedAs } from "./caller";
import { methodAndPath, type RequestParts, validRequests } from "./everyRoute";
import { openSchool } from "./school";
import { TEST_JWT_SECRET } from "./testServer";
import { NOW, noteWrite, studentWrite } from "./writes";

const school = await openSchool();

// PostgreSQL quotes the whole row when it breaks a constraint.
await school.db.$client`
  alter table notes add constraint broken_notes check (text not like '%Private%');
  alter table students add constraint broken_students check (display_name not like '%Private%')
`.simple();

async function logOf(action: () => Promise<unknown>) {
  const start = school.logLines.length;
  await action();
  return school.logLines.slice(start).join("");
}

describe("after a database error", () => {
  test.each([
    ["a note's text", "Private words"],
    [
      "a line of a note that looks like a stack frame",
      "Cried\n    at Private lunch",
    ],
  ])("the log does not hold %s", async (_, text) => {
    const { teacher, sam } = await school.teacherWithStudent();

    const log = await logOf(() =>
      teacher.put(`/notes/${randomUUID()}`, noteWrite(sam, { text })),
    );

    expect(log).toContain('"code":"23514","constraint":"broken_notes"');
    expect(log).not.toContain("Private");
  });

  test("the log does not hold a student's name from a batch", async () => {
    const teacher = await school.newUser();
    const payload = studentWrite({ displayName: "Private P." });
    const writes = [
      { op: "upsert", path: `/students/${randomUUID()}`, payload },
    ];

    const log = await logOf(() => teacher.post("/batch", { writes }));

    expect(log).toContain("broken_students");
    expect(log).not.toContain("Private");
  });

  test("the reply tells nothing of the database", async () => {
    const { teacher, sam } = await school.teacherWithStudent();

    const reply = await teacher.put(
      `/notes/${randomUUID()}`,
      noteWrite(sam, { text: "Private" }),
    );

    expect(reply.body).toEqual({
      error: {
        code: "server_error",
        message: "The server had a problem. Try again.",
      },
    });
  });
});

test("the request log holds a route's pattern in place of what the caller sent", async () => {
  const teacher = await school.newUser();

  const log = await logOf(() => teacher.delete("/notes/Sam?studentId=Sam"));

  expect(JSON.parse(log)).toEqual({
    msg: "request",
    method: "DELETE",
    route: "/notes/:id",
    status: 400,
    ms: expect.any(Number),
    level: 30,
    time: expect.any(Number),
    pid: expect.any(Number),
    hostname: expect.any(String),
  });
});

test.each([
  "GET /health",
  "POST /auth/login",
  "POST /auth/refresh",
  "GET /me",
  "PUT /marks",
] as const)(
  "without its database, %s is a 500 and never a 401",
  async (route) => {
    const records = await school.teacherWithGoal();
    const note = await records.teacher.addNote(records.sam);
    const parts: RequestParts = validRequests({ ...records, note })[route];
    const db = connectDatabase(school.databaseUrl);
    await db.$client.end();
    const app = assembleApi({
      db,
      clock: { now: () => new Date(NOW) },
      logger: pino({ level: "silent" }),
      config: { jwtSecret: TEST_JWT_SECRET },
    });

    const reply = await callerOf(app, records.teacher.accessToken).send(
      ...methodAndPath(route, parts),
      parts.body,
    );

    expect(reply).toMatchObject(refusedAs("server_error"));
  },
);

test("the server carries on after its connections are cut", async () => {
  const { teacher, sam } = await school.teacherWithStudent();
  const outsider = connectDatabase(school.databaseUrl).$client;
  await outsider`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`;
  await outsider.end();
  const path = `/notes/${randomUUID()}`;

  await expect
    .poll(() => teacher.put(path, noteWrite(sam)))
    .toMatchObject({ status: 200 });
});
