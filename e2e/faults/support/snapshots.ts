import type { Hono } from "hono";

import { callerOf, recorderFor } from "@jotwren/backend/test/caller";
import { studentSchema } from "@jotwren/domain/student";
import { userSchema } from "@jotwren/domain/user";
import {
  dayCommentsIn,
  dayStatusesIn,
  marksIn,
  notesIn,
} from "@jotwren/sync/studentFile";
import { ALL_DAYS, type Phone } from "@jotwren/sync/test/phone";

export type Fields = Record<string, unknown>;

/** Every record that one user has, by `identityOf`. */
export type Snapshot = Map<string, Fields>;

export function identityOf({
  id,
  goalId,
  chartId,
  authorId,
  studentId,
  date,
}: Fields) {
  if (id) return `${id}`;
  if (goalId) return `mark ${goalId} ${date}`;
  if (chartId) return `comment ${chartId} ${date} ${authorId}`;
  return `status ${studentId} ${date}`;
}

function snapshotOf(records: Fields[]): Snapshot {
  return new Map(
    records.map(({ version, syncState, goals, ...fields }) => [
      identityOf(fields),
      fields,
    ]),
  );
}

export function phoneSnapshot(phone: Phone): Snapshot {
  const { user, files } = phone.state();
  const records = files.flatMap((file) => [
    file.student,
    ...file.charts,
    ...file.charts.flatMap(({ goals }) => goals),
    ...notesIn(file),
    ...marksIn(file, ALL_DAYS),
    ...dayCommentsIn(file, ALL_DAYS),
    ...dayStatusesIn(file, ALL_DAYS),
  ]);
  return snapshotOf([user, ...records]);
}

/** What PostgreSQL holds for the user of a phone that has just synced, read without the client. */
export async function serverSnapshot(
  app: Hono,
  phone: Phone,
): Promise<Snapshot> {
  const caller = callerOf(app, phone.keychain.tokens?.accessToken);
  const user = userSchema.parse((await caller.get("/me")).body);
  const students = studentSchema
    .array()
    .parse((await caller.get("/students")).body);
  const records: Fields[] = [user, ...students];
  for (const student of students) {
    const { upTo, more, deletedNotes, ...kinds } =
      await recorderFor(caller).changes(student);
    records.push(...Object.values(kinds).flat());
  }
  return snapshotOf(records);
}
