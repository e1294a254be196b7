import type { Queryable } from "@jotwren/database/connect";
import { users } from "@jotwren/database/schema/accounts";
import { notes } from "@jotwren/database/schema/notes";
import { daySchema } from "@jotwren/domain/days";
import type { Note } from "@jotwren/domain/note";
import { idSchema, instantSchema } from "@jotwren/domain/record";
import { and, desc, eq, sql } from "drizzle-orm";
import { z } from "zod";

import { noteColumns } from "./noteQueries";

const PAGE_SIZE = 100;

/** Holds the last note's place in the order, so it works even after that note is deleted. */
export const cursorSchema = z
  .string()
  .transform((cursor) => cursor.split("_"))
  .pipe(
    z.tuple(
      [daySchema, instantSchema, idSchema],
      "Give the `next` of the page before.",
    ),
  );
type Cursor = z.infer<typeof cursorSchema>;

function cursorAfter(note: Note): string {
  return [note.date, note.createdAt, note.id].join("_");
}

export async function readNotePage(
  db: Queryable,
  studentId: string,
  cursor: Cursor | undefined,
): Promise<{ notes: Note[]; next: string | null }> {
  const pastCursor =
    cursor && sql`(${notes.date}, ${notes.createdAt}, ${notes.id}) < ${cursor}`;
  const found = await db
    .select(noteColumns)
    .from(notes)
    .innerJoin(users, eq(users.id, notes.authorId))
    .where(and(eq(notes.studentId, studentId), pastCursor))
    .orderBy(desc(notes.date), desc(notes.createdAt), desc(notes.id))
    .limit(PAGE_SIZE + 1);

  const page = found.slice(0, PAGE_SIZE);
  const last = page.at(-1);
  const next = last && found.length > PAGE_SIZE ? cursorAfter(last) : null;
  return { notes: page, next };
}
