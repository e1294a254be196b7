import type { Queryable } from "@jotwren/database/connect";
import { users } from "@jotwren/database/schema/accounts";
import { deletedNotes, notes } from "@jotwren/database/schema/notes";
import type { Note } from "@jotwren/domain/note";
import type { Tombstone } from "@jotwren/domain/record";
import { and, eq, getTableColumns, type SQL, sql } from "drizzle-orm";

import { tombstoneOf } from "../../records/tombstone";

export const noteColumns = {
  ...getTableColumns(notes),
  authorName: users.displayName,
};

export function selectNotes(
  db: Queryable,
  where: SQL | undefined,
): Promise<Note[]> {
  return db
    .select(noteColumns)
    .from(notes)
    .innerJoin(users, eq(users.id, notes.authorId))
    .where(where);
}

export async function selectTombstones(
  db: Queryable,
  where: SQL | undefined,
): Promise<Tombstone[]> {
  const rows = await db.select().from(deletedNotes).where(where);
  return rows.map(tombstoneOf);
}

export async function findNote(
  db: Queryable,
  id: string,
): Promise<Note | undefined> {
  const [note] = await selectNotes(db, eq(notes.id, id));
  return note;
}

const liveAndDeleted = sql`(
  select id, student_id, version from notes
  union all
  select id, student_id, version from deleted_notes
) as live_and_deleted`;

/** Finds the id among live and deleted notes alike. */
export async function traceNoteId(
  db: Queryable,
  id: string,
): Promise<{ studentId: string; version: number } | undefined> {
  const [trace] = await db
    .select({
      studentId: sql<string>`student_id`,
      version: sql<number>`version`,
    })
    .from(liveAndDeleted)
    .where(sql`id = ${id}`)
    .prepare("trace_note_id")
    .execute();
  return trace;
}

/** False when a note has the id, or had it. The values follow the table's column order. */
export async function insertIfNew(tx: Queryable, note: Note): Promise<boolean> {
  const unlessDeleted = sql`
    select ${note.id}, ${note.studentId}, ${note.authorId}, ${note.kind}, ${note.text}, ${note.date},
      ${note.tough}, ${note.before}, ${note.after}, ${note.intensity},
      ${note.createdAt}, ${note.updatedAt}, ${note.version}
    where not exists (select from deleted_notes where id = ${note.id})`;
  const { count } = await tx
    .insert(notes)
    .select(unlessDeleted)
    .onConflictDoNothing()
    .prepare("insert_note")
    .execute();
  return count === 1;
}

export async function replaceNote(tx: Queryable, note: Note): Promise<void> {
  await tx.update(notes).set(note).where(eq(notes.id, note.id));
}

export async function eraseNote(
  tx: Queryable,
  tombstone: typeof deletedNotes.$inferInsert,
): Promise<void> {
  await tx
    .delete(notes)
    .where(
      and(eq(notes.id, tombstone.id), eq(notes.studentId, tombstone.studentId)),
    );
  await tx.insert(deletedNotes).values(tombstone).onConflictDoNothing();
}
