import { INTENSITIES, NOTE_KINDS } from "@jotwren/domain/note";
import {
  boolean,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { users } from "./accounts";
import { instant, syncColumns } from "./columns";
import { studentColumn } from "./students";

export const noteKind = pgEnum("note_kind", NOTE_KINDS);
export const noteIntensity = pgEnum("note_intensity", INTENSITIES);

export const notes = pgTable(
  "notes",
  {
    id: uuid("id").primaryKey(),
    ...studentColumn,
    authorId: uuid("author_id")
      .notNull()
      .references(() => users.id),
    kind: noteKind("kind").notNull(),
    text: text("text").notNull(),
    date: date("date").notNull(),
    tough: boolean("tough").notNull(),
    before: text("before"),
    after: text("after"),
    intensity: noteIntensity("intensity"),
    createdAt: instant("created_at").notNull(),
    ...syncColumns,
  },
  (table) => [
    index().on(table.studentId, table.version),
    index().on(table.studentId, table.date, table.createdAt, table.id),
    index().on(table.authorId),
  ],
);

/** All that is left of a deleted note. It tells phones to drop the note, and stops a late PUT. */
export const deletedNotes = pgTable(
  "deleted_notes",
  {
    id: uuid("id").primaryKey(),
    ...studentColumn,
    version: integer("version").notNull(),
  },
  (table) => [index().on(table.studentId, table.version)],
);
