import type { Queryable } from "@jotwren/database/connect";
import { users } from "@jotwren/database/schema/accounts";
import {
  charts,
  dayComments,
  dayStatuses,
  marks,
} from "@jotwren/database/schema/charts";
import { deletedNotes, notes } from "@jotwren/database/schema/notes";
import { access, students } from "@jotwren/database/schema/students";
import { and, type Column, eq, inArray, not, type SQL, sql } from "drizzle-orm";

import { forgetAttempts } from "../feature/auth/passwordAttempts";
import { lockAccount } from "./accounts";

/** Older than any real stamp, so that a colleague's comment on that day stands again. */
const BLANKED_AT = new Date(0).toISOString();

type StudentCounts = { passedOn: number; erased: number };

export function deleteUser(
  db: Queryable,
  email: string,
): Promise<StudentCounts> {
  return db.transaction(async (tx) => {
    const { id: userId } = await lockAccount(tx, email);
    await raiseVersions(tx, userId);

    const passedOn = await passOnStudents(tx, userId);
    const erased = await tx
      .delete(students)
      .where(eq(students.ownerId, userId));

    await eraseWords(tx, userId);
    await removeAuthorship(tx, userId);
    await forgetAttempts(tx, email);
    await tx.delete(users).where(eq(users.id, userId));
    return { passedOn, erased: erased.count };
  });
}

/** Locks each student that the user can reach or has ever recorded for, and adds 1 to their version. */
async function raiseVersions(tx: Queryable, userId: string): Promise<void> {
  const touched = sql`(
    select student_id from ${access} where user_id = ${userId}
    union select student_id from ${notes} where author_id = ${userId}
    union select student_id from ${charts} where created_by = ${userId}
    union select student_id from ${marks} where author_id = ${userId}
    union select student_id from ${dayComments} where author_id = ${userId}
    union select student_id from ${dayStatuses} where author_id = ${userId}
  )`;
  // In id order, so that two deletions cannot deadlock.
  const locked = tx
    .select({ id: students.id })
    .from(students)
    .where(inArray(students.id, touched))
    .orderBy(students.id)
    .for("update");
  await tx
    .update(students)
    .set({ version: sql`${students.version} + 1` })
    .where(inArray(students.id, locked));
}

/** Each student who has another recorder goes to the longest-standing one. */
async function passOnStudents(tx: Queryable, ownerId: string): Promise<number> {
  const heirs = await tx
    .selectDistinctOn([access.studentId], {
      studentId: access.studentId,
      userId: access.userId,
    })
    .from(access)
    .innerJoin(students, eq(students.id, access.studentId))
    .where(
      and(
        eq(students.ownerId, ownerId),
        not(students.deleted),
        eq(access.role, "recorder"),
      ),
    )
    .orderBy(access.studentId, access.grantedAt);

  for (const { studentId, userId } of heirs) {
    await tx
      .update(students)
      .set({ ownerId: userId })
      .where(eq(students.id, studentId));
    await tx
      .update(access)
      .set({ role: "owner" })
      .where(and(eq(access.studentId, studentId), eq(access.userId, userId)));
  }
  return heirs.length;
}

/** Stamping a record with it makes colleagues' phones download the record again. */
function raisedVersion(table: { studentId: Column }): SQL<number> {
  return sql`(select ${students.version} from ${students} where ${students.id} = ${table.studentId})`;
}

async function eraseWords(tx: Queryable, userId: string): Promise<void> {
  const tombstones = tx
    .select({
      id: notes.id,
      studentId: notes.studentId,
      version: students.version,
    })
    .from(notes)
    .innerJoin(students, eq(students.id, notes.studentId))
    .where(eq(notes.authorId, userId));
  await tx.insert(deletedNotes).select(tombstones).onConflictDoNothing();
  await tx.delete(notes).where(eq(notes.authorId, userId));

  await tx
    .update(dayComments)
    .set({
      text: "",
      updatedAt: BLANKED_AT,
      version: raisedVersion(dayComments),
    })
    .where(eq(dayComments.authorId, userId));
}

async function removeAuthorship(tx: Queryable, userId: string): Promise<void> {
  for (const table of [marks, dayStatuses]) {
    await tx
      .update(table)
      .set({ authorId: null, version: raisedVersion(table) })
      .where(eq(table.authorId, userId));
  }
  await tx
    .update(charts)
    .set({ createdBy: null, version: raisedVersion(charts) })
    .where(eq(charts.createdBy, userId));
}
