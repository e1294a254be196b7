import { z } from "zod";

import { daySchema } from "../days";
import { LIMITS } from "../limits";
import { authorFields, idSchema, stampField, versionField } from "../record";
import { textUpTo } from "../text";

export const MARK_VALUES = ["met", "notMet"] as const;
export type MarkValue = (typeof MARK_VALUES)[number];

export const AWAY_REASONS = ["absent", "noSchool"] as const;
export type AwayReason = (typeof AWAY_REASONS)[number];

export const AWAY_LABELS: Record<AwayReason, string> = {
  absent: "Absent",
  noSchool: "No school",
};

export function markLabel(value: MarkValue | null): string {
  if (value === null) return "Not marked";
  return value === "met" ? "Met" : "Not met";
}

/** A tap cycles a cell: blank, met, not met, blank. */
export function nextMarkValue(value: MarkValue | null): MarkValue | null {
  if (value === null) return "met";
  return value === "met" ? "notMet" : null;
}

/** The body of `PUT /marks`. A cleared mark stays as null, so that an older write cannot bring it back. */
export const markWriteSchema = z.object({
  chartId: idSchema,
  goalId: idSchema,
  date: daySchema,
  value: z.enum(MARK_VALUES).nullable(),
  ...stampField,
});
export type MarkWrite = z.infer<typeof markWriteSchema>;

export const markSchema = markWriteSchema.extend({
  ...authorFields,
  ...versionField,
});
export type Mark = z.infer<typeof markSchema>;

/** The body of `PUT /day-comments`. A cleared comment stays as "". */
export const dayCommentWriteSchema = z.object({
  chartId: idSchema,
  date: daySchema,
  text: textUpTo(LIMITS.dayComment),
  ...stampField,
});
export type DayCommentWrite = z.infer<typeof dayCommentWriteSchema>;

/**
 * There is one per chart, day and author, and the latest is the day's comment.
 * `authorId` outlives a deleted account, since phones find the comment to blank by it.
 */
export const dayCommentSchema = dayCommentWriteSchema.extend({
  ...authorFields,
  authorId: idSchema,
  ...versionField,
});
export type DayComment = z.infer<typeof dayCommentSchema>;

/** The body of `PUT /day-statuses`. Null means in school. */
export const dayStatusWriteSchema = z.object({
  studentId: idSchema,
  date: daySchema,
  status: z.enum(AWAY_REASONS).nullable(),
  ...stampField,
});
export type DayStatusWrite = z.infer<typeof dayStatusWriteSchema>;

export const dayStatusSchema = dayStatusWriteSchema.extend({
  ...authorFields,
  ...versionField,
});
export type DayStatus = z.infer<typeof dayStatusSchema>;
