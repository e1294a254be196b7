import type { Hono } from "hono";

import { randomUUID } from "node:crypto";

import { addUser } from "@jotwren/backend/admin/accounts";
import { shareStudent } from "@jotwren/backend/admin/sharing";
import type { Queryable } from "@jotwren/database/connect";
import { users } from "@jotwren/database/schema/accounts";
import type { StudentRecords } from "@jotwren/domain/changes";
import { signInReplySchema } from "@jotwren/domain/signIn";
import type { User } from "@jotwren/domain/user";
import { sampleClass } from "@jotwren/mobile/src/demo/sampleClass";

import { createDevApi } from "./devApi";
import { COUNSELOR, type Login, TEACHER } from "./logins";

/** The counselor may only view this student, who therefore stays off the counselor's belt. */
const VIEW_ONLY_STUDENT = "Theo P.";

const EXTRA_NAMES = [
  "Aiden C.",
  "Bao L.",
  "Carmen V.",
  "Dmitri Z.",
  "Fatima H.",
  "Grace Y.",
  "Isaiah J.",
  "Jo",
  "Liam O'B.",
  "Mary-Kate D.",
  "Nico F.",
  "Omar E.",
  "Ruby Q.",
  "Wyatt I.",
  "Ximena U.",
  VIEW_ONLY_STUDENT,
];

type Writer = {
  user: User;
  put(path: string, record: object): Promise<unknown>;
};

/** Fills a database that has no accounts yet, so test logins never join real ones. All or nothing. */
export function seedIfEmpty(db: Queryable): Promise<void> {
  return db.transaction(async (tx) => {
    if ((await tx.$count(users)) > 0) return;

    const api = createDevApi(tx);
    await addUser(tx, TEACHER);
    await addUser(tx, COUNSELOR);
    const teacher = await signIn(api, TEACHER);
    const counselor = await signIn(api, COUNSELOR);
    const files = sampleClass(
      {
        teacher: teacher.user,
        colleague: counselor.user,
        now: new Date(),
        newId: randomUUID,
      },
      EXTRA_NAMES,
    );

    for (const { student, records } of files) {
      await teacher.put(`/students/${student.id}`, student);

      const colleague = { studentId: student.id, email: COUNSELOR.email };
      if (records.charts.length > 0) {
        await shareStudent(tx, { ...colleague, role: "recorder" });
      } else if (student.displayName === VIEW_ONLY_STUDENT) {
        await shareStudent(tx, { ...colleague, role: "viewer" });
      }
      await putRecords(records, teacher, counselor);
    }
  });
}

export async function seededLogins(db: Queryable): Promise<Login[]> {
  const accounts = await db.select({ email: users.email }).from(users);
  return [TEACHER, COUNSELOR].filter((login) =>
    accounts.some(({ email }) => email === login.email),
  );
}

async function putRecords(
  records: StudentRecords,
  teacher: Writer,
  counselor: Writer,
): Promise<void> {
  const authorOf = ({ authorId }: { authorId: string }): Writer =>
    authorId === counselor.user.id ? counselor : teacher;

  for (const note of records.notes) {
    await authorOf(note).put(`/notes/${note.id}`, note);
  }
  for (const chart of records.charts) {
    await teacher.put(`/charts/${chart.id}`, chart);
  }
  for (const goal of records.goals) {
    await teacher.put(`/goals/${goal.id}`, goal);
  }
  for (const mark of records.marks) {
    await teacher.put("/marks", mark);
  }
  for (const comment of records.dayComments) {
    await authorOf(comment).put("/day-comments", comment);
  }
  for (const status of records.dayStatuses) {
    await teacher.put("/day-statuses", status);
  }
}

async function signIn(api: Hono, login: Login): Promise<Writer> {
  const headers = new Headers({ "Content-Type": "application/json" });

  async function send(
    method: string,
    path: string,
    body: object,
  ): Promise<unknown> {
    const reply = await api.request(path, {
      method,
      headers,
      body: JSON.stringify(body),
    });
    if (!reply.ok) throw new Error(`${method} ${path}: ${await reply.text()}`);
    return reply.json();
  }

  const { user, accessToken } = signInReplySchema.parse(
    await send("POST", "/auth/login", login),
  );
  headers.set("Authorization", `Bearer ${accessToken}`);
  return { user, put: (path, record) => send("PUT", path, record) };
}
