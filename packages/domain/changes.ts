import { z } from "zod";

import { chartSchema, goalSchema } from "./chart/chart";
import {
  dayCommentSchema,
  dayStatusSchema,
  markSchema,
} from "./chart/dayRecords";
import { noteSchema } from "./note";
import { tombstoneSchema } from "./record";

/** One page of `GET /students/:id/changes`: every record with a version in (since, upTo]. */
export const changesSchema = z.object({
  upTo: z.int().nonnegative(),
  more: z.boolean(),
  notes: z.array(noteSchema),
  deletedNotes: z.array(tombstoneSchema),
  charts: z.array(chartSchema),
  goals: z.array(goalSchema),
  marks: z.array(markSchema),
  dayComments: z.array(dayCommentSchema),
  dayStatuses: z.array(dayStatusSchema),
});
export type Changes = z.infer<typeof changesSchema>;

/** Everything recorded about one student. */
export type StudentRecords = Omit<Changes, "upTo" | "more" | "deletedNotes">;
