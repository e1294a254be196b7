import { z } from "zod";

import { daySchema } from "../days";
import { DEFAULTS, LIMITS } from "../limits";
import { idSchema, stampField, versionField } from "../record";
import { textUpTo } from "../text";

const TARGET_MESSAGE = "Enter a whole number from 1 to 100.";

/** The body of `PUT /charts/:id`. `target` is the percent of marks to meet each week. */
export const chartWriteSchema = z.object({
  studentId: idSchema,
  title: textUpTo(LIMITS.chartTitle).min(1, "Enter a title."),
  target: z
    .int(TARGET_MESSAGE)
    .min(1, TARGET_MESSAGE)
    .max(100, TARGET_MESSAGE)
    .default(DEFAULTS.weeklyTarget),
  archived: z.boolean(),
  ...stampField,
});
export type ChartWrite = z.infer<typeof chartWriteSchema>;

export const chartSchema = chartWriteSchema.extend({
  id: idSchema,
  createdBy: idSchema.nullable(),
  ...versionField,
});
export type Chart = z.infer<typeof chartSchema>;

/** The body of `PUT /goals/:id`. The server works out the two days when they are left out. */
export const goalWriteSchema = z.object({
  chartId: idSchema,
  label: textUpTo(LIMITS.goalLabel).min(1, "Describe the goal."),
  order: z.int32().nonnegative(),
  archived: z.boolean(),
  addedOn: daySchema.optional(),
  archivedOn: daySchema.nullish(),
  ...stampField,
});
export type GoalWrite = z.infer<typeof goalWriteSchema>;

export const goalSchema = goalWriteSchema.extend({
  id: idSchema,
  addedOn: daySchema,
  archivedOn: daySchema.nullable(),
  ...versionField,
});
export type Goal = z.infer<typeof goalSchema>;
