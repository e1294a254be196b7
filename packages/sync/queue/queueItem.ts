import { z } from "zod";

import { type Change, changeSchema } from "../change";
import { recordKey } from "../recordKinds";

const editSchema = z.object({
  /** Named here so that a failed change can be explained after the student has gone. Null for settings. */
  student: z.object({ id: z.string(), displayName: z.string() }).nullable(),
  /** For a mark, and for the same reason. */
  goalLabel: z.string().optional(),
  change: changeSchema,
  /** The stamp of the server's record that this replaces. Null until the record is known to be there. */
  replaces: z.string().nullable(),
});

/** One thing that the user did. */
export type Edit = z.infer<typeof editSchema>;

export const queueItemSchema = editSchema.extend({
  /** New with each edit of the record, so that a reply is never taken for a later edit's. */
  id: z.string(),
  /** The record's key. The queue holds one item for each. */
  key: z.string(),
  position: z.int(),
  /** Whether this edit, or one that it took the place of, may have reached the server. */
  attempted: z.boolean(),
  attempts: z.int(),
  failure: z.object({ message: z.string(), refused: z.boolean() }).nullable(),
});
export type QueueItem = z.infer<typeof queueItemSchema>;

/** In the order of sending. */
export type ItemsByKey = ReadonlyMap<string, QueueItem>;

/** A change of settings is partial, so it has no key: each one stays an item of its own. */
export function keyOf(change: Change): string | null {
  switch (change.kind) {
    case "settings":
      return null;
    case "students":
    case "deletedStudents":
    case "deletedNotes":
      return change.record.id;
    default:
      return recordKey(change.kind, change.record);
  }
}

export function isNewRecord(item: QueueItem | undefined): boolean {
  return item?.replaces === null;
}

/** The student, chart and goal that must be on the server before this item can be. */
export function parentKeys({ key, student, change }: QueueItem): string[] {
  const keys = student && student.id !== key ? [student.id] : [];
  if ("chartId" in change.record) keys.push(change.record.chartId);
  if ("goalId" in change.record) keys.push(change.record.goalId);
  return keys;
}
