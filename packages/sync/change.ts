import { chartSchema, goalSchema } from "@jotwren/domain/chart/chart";
import {
  dayCommentSchema,
  dayStatusSchema,
  markSchema,
} from "@jotwren/domain/chart/dayRecords";
import { noteSchema } from "@jotwren/domain/note";
import { stampField, tombstoneSchema } from "@jotwren/domain/record";
import { studentSchema } from "@jotwren/domain/student";
import { settingsChangeSchema } from "@jotwren/domain/user";
import { z } from "zod";

import type { RecordKind, RecordOf } from "./recordKinds";

/** The version of a record that the server has not stored yet. */
export const UNSENT_VERSION = 0;

/** One record as the user left it, or as the server returned it. */
export const changeSchema = z.discriminatedUnion("kind", [
  z.object({
    kind: z.literal("settings"),
    record: settingsChangeSchema.extend(stampField),
  }),
  z.object({ kind: z.literal("students"), record: studentSchema }),
  z.object({ kind: z.literal("deletedStudents"), record: tombstoneSchema }),
  z.object({ kind: z.literal("notes"), record: noteSchema }),
  z.object({ kind: z.literal("deletedNotes"), record: tombstoneSchema }),
  z.object({ kind: z.literal("charts"), record: chartSchema }),
  z.object({ kind: z.literal("goals"), record: goalSchema }),
  z.object({ kind: z.literal("marks"), record: markSchema }),
  z.object({ kind: z.literal("dayComments"), record: dayCommentSchema }),
  z.object({ kind: z.literal("dayStatuses"), record: dayStatusSchema }),
]);
export type Change = z.infer<typeof changeSchema>;

export function isOfKind<Kind extends RecordKind>(
  change: { kind: string; record: unknown },
  kind: Kind,
): change is { kind: Kind; record: RecordOf[Kind] } {
  return change.kind === kind;
}

/** Whether the change deletes its record or clears it. */
export function leavesNothing({ kind, record }: Change): boolean {
  if (kind === "marks") return record.value === null;
  if (kind === "dayComments") return record.text === "";
  if (kind === "dayStatuses") return record.status === null;
  return "deleted" in record;
}

export function deletion(
  kind: "students" | "notes",
  id: string,
  version = UNSENT_VERSION,
): Change {
  return {
    kind: kind === "students" ? "deletedStudents" : "deletedNotes",
    record: { id, deleted: true, version },
  };
}
