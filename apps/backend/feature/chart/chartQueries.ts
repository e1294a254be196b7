import type { Queryable } from "@jotwren/database/connect";
import { charts, goals } from "@jotwren/database/schema/charts";
import type { Chart, Goal } from "@jotwren/domain/chart/chart";
import { and, eq, type SQL } from "drizzle-orm";

import { noAccess } from "../../refusal";

export function selectCharts(
  db: Queryable,
  where: SQL | undefined,
): Promise<Chart[]> {
  return db
    .select()
    .from(charts)
    .where(where)
    .orderBy(charts.archived, charts.title, charts.id);
}

export async function findChart(
  db: Queryable,
  id: string,
): Promise<Chart | undefined> {
  const [chart] = await selectCharts(db, eq(charts.id, id));
  return chart;
}

/** False when another student's chart has just taken the id. */
export async function storeChart(
  tx: Queryable,
  chart: Chart,
): Promise<boolean> {
  const { count } = await tx
    .insert(charts)
    .values(chart)
    .onConflictDoUpdate({
      target: charts.id,
      set: chart,
      setWhere: eq(charts.studentId, chart.studentId),
    });
  return count === 1;
}

export function selectGoals(
  db: Queryable,
  where: SQL | undefined,
): Promise<Goal[]> {
  return db
    .select({
      id: goals.id,
      chartId: goals.chartId,
      label: goals.label,
      order: goals.order,
      archived: goals.archived,
      addedOn: goals.addedOn,
      archivedOn: goals.archivedOn,
      updatedAt: goals.updatedAt,
      version: goals.version,
    })
    .from(goals)
    .where(where)
    .orderBy(goals.order, goals.id);
}

export async function findGoal(
  db: Queryable,
  id: string,
): Promise<Goal | undefined> {
  const [goal] = await selectGoals(db, eq(goals.id, id));
  return goal;
}

/** False when another chart's goal has just taken the id. */
export async function storeGoal(
  tx: Queryable,
  studentId: string,
  goal: Goal,
): Promise<boolean> {
  const { count } = await tx
    .insert(goals)
    .values({ ...goal, studentId })
    .onConflictDoUpdate({
      target: goals.id,
      set: goal,
      setWhere: eq(goals.chartId, goal.chartId),
    });
  return count === 1;
}

// Charts and goals never move, so their student can be read before that student is locked.

export async function studentIdOfChart(
  db: Queryable,
  chartId: string,
): Promise<string> {
  const chart = await findChart(db, chartId);
  if (!chart) throw noAccess();
  return chart.studentId;
}

export async function studentIdOfGoal(
  db: Queryable,
  { chartId, goalId }: { chartId: string; goalId: string },
): Promise<string> {
  const [goal] = await db
    .select({ studentId: goals.studentId })
    .from(goals)
    .where(and(eq(goals.id, goalId), eq(goals.chartId, chartId)))
    .prepare("student_of_goal")
    .execute();
  if (!goal) throw noAccess();
  return goal.studentId;
}
