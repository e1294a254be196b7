import { chartWriteSchema, goalWriteSchema } from "@jotwren/domain/chart/chart";
import { DEFAULTS } from "@jotwren/domain/limits";
import { cleanText } from "@jotwren/domain/text";
import type { ShownChart } from "@jotwren/sync/logbookTypes";
import { z } from "zod";

const goalDraftSchema = z
  .object({
    id: z.string(),
    label: z.string().overwrite(cleanText),
    archived: z.boolean(),
    isNew: z.boolean(),
  })
  .superRefine((goal, context) => {
    if (isLeftBlank(goal)) return;
    const [issue] =
      goalWriteSchema.shape.label.safeParse(goal.label).error?.issues ?? [];
    if (issue)
      context.addIssue({
        code: "custom",
        path: ["label"],
        message: issue.message,
      });
  });

export const chartDraftSchema = z.object({
  id: z.string(),
  title: chartWriteSchema.shape.title,
  target: z
    .string()
    .transform((typed) => Number(typed.replace("%", "")))
    .pipe(chartWriteSchema.shape.target.unwrap()),
  archived: z.boolean(),
  goals: z
    .array(goalDraftSchema)
    .transform((goals) => goals.filter((goal) => !isLeftBlank(goal))),
});

export type ChartDraft = z.input<typeof chartDraftSchema>;
export type EditedChart = z.output<typeof chartDraftSchema>;
export type GoalDraft = ChartDraft["goals"][number];

// A new row that was never filled in is dropped, not refused.
function isLeftBlank(goal: { isNew: boolean; label: string }): boolean {
  return goal.isNew && goal.label === "";
}

export function blankGoal(id: string): GoalDraft {
  return { id, label: "", archived: false, isNew: true };
}

/** Ids are made once, here, so that saving again after a failure makes no second chart. */
export function startChartDraft(
  opened: ShownChart | undefined,
  newId: () => string,
): ChartDraft {
  const goals = (opened?.goals ?? []).map(({ id, label, archived }) => ({
    id,
    label,
    archived,
    isNew: false,
  }));
  return {
    id: opened?.id ?? newId(),
    title: opened?.title ?? "",
    target: String(opened?.target ?? DEFAULTS.weeklyTarget),
    archived: opened?.archived ?? false,
    goals: goals.every((goal) => goal.archived)
      ? [...goals, blankGoal(newId())]
      : goals,
  };
}
