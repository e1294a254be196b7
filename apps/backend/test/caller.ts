import type { Hono } from "hono";

import { randomUUID } from "node:crypto";

import { changesSchema } from "@jotwren/domain/changes";
import { chartSchema, goalSchema } from "@jotwren/domain/chart/chart";
import { noteSchema } from "@jotwren/domain/note";
import { REFUSAL_STATUS, type RefusalCode } from "@jotwren/domain/refusal";
import { studentSchema } from "@jotwren/domain/student";
import { expect } from "vitest";
import { z } from "zod";

import {
  chartWrite,
  goalWrite,
  noteWrite,
  type Parent,
  studentWrite,
} from "./writes";

const notePageSchema = z.object({
  notes: z.array(noteSchema),
  next: z.string().nullable(),
});

export type Caller = ReturnType<typeof callerOf>;

export function callerOf(app: Hono, accessToken?: string) {
  async function send(method: string, path: string, body?: unknown) {
    const headers = new Headers({ "Content-Type": "application/json" });
    if (accessToken) headers.set("Authorization", `Bearer ${accessToken}`);
    const reply = await app.request(path, {
      method,
      headers,
      body: JSON.stringify(body),
    });
    const json: unknown = await reply.json();
    return { status: reply.status, headers: reply.headers, body: json };
  }

  return {
    send,
    get: (path: string) => send("GET", path),
    delete: (path: string) => send("DELETE", path),
    post: (path: string, body?: unknown) => send("POST", path, body),
    put: (path: string, body: unknown) => send("PUT", path, body),
    patch: (path: string, body: unknown) => send("PATCH", path, body),
  };
}

/** Steps that a test expects to succeed. Each throws unless the reply passes its schema. */
export function recorderFor({ get, put }: Caller) {
  async function add<Saved>(
    kind: string,
    schema: z.ZodType<Saved>,
    write: object,
  ) {
    return schema.parse((await put(`/${kind}/${randomUUID()}`, write)).body);
  }

  return {
    addStudent: (fields = {}) =>
      add("students", studentSchema, studentWrite(fields)),
    addNote: (student: Parent, fields = {}) =>
      add("notes", noteSchema, noteWrite(student, fields)),
    addChart: (student: Parent, fields = {}) =>
      add("charts", chartSchema, chartWrite(student, fields)),
    addGoal: (chart: Parent, fields = {}) =>
      add("goals", goalSchema, goalWrite(chart, fields)),

    async notePage(student: Parent, cursor?: string | null) {
      const query = cursor ? `?${new URLSearchParams({ cursor })}` : "";
      const reply = await get(`/students/${student.id}/notes${query}`);
      return notePageSchema.parse(reply.body);
    },
    async changes(student: Parent, since = 0) {
      const reply = await get(`/students/${student.id}/changes?since=${since}`);
      return changesSchema.parse(reply.body);
    },
  };
}

/** For `toMatchObject`. */
export function refusedAs(code: RefusalCode, words = "") {
  const error = { code, message: expect.stringContaining(words) };
  return { status: REFUSAL_STATUS[code], body: { error } };
}
