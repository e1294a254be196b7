import type { Queryable } from "@jotwren/database/connect";
import * as tables from "@jotwren/database/schema/charts";
import type { StudentRecords } from "@jotwren/domain/changes";
import type { Chart } from "@jotwren/domain/chart/chart";
import { commentThread } from "@jotwren/domain/chart/commentThread";
import type { DayComment } from "@jotwren/domain/chart/dayRecords";
import type { Day, DayRange } from "@jotwren/domain/days";
import { and, type Column, eq, gte, lte, type SQL } from "drizzle-orm";

import { selectCharts, selectGoals } from "./chartQueries";
import {
  selectDayComments,
  selectDayStatuses,
  selectMarks,
} from "./dayRecordQueries";

type WholeChart = Chart & Omit<StudentRecords, "notes" | "charts">;

export async function readWholeCharts(
  db: Queryable,
  studentId: string,
  { from, to }: Partial<DayRange>,
): Promise<WholeChart[]> {
  const inRange = (
    table: Record<"studentId" | "date", Column>,
  ): SQL | undefined =>
    and(
      eq(table.studentId, studentId),
      from ? gte(table.date, from) : undefined,
      to ? lte(table.date, to) : undefined,
    );

  const [charts, goals, marks, comments, dayStatuses] = await Promise.all([
    selectCharts(db, eq(tables.charts.studentId, studentId)),
    selectGoals(db, eq(tables.goals.studentId, studentId)),
    selectMarks(db, inRange(tables.marks)),
    selectDayComments(db, inRange(tables.dayComments)),
    selectDayStatuses(db, inRange(tables.dayStatuses)),
  ]);

  return charts.map((chart) => {
    const onChart = (record: { chartId: string }): boolean =>
      record.chartId === chart.id;
    return {
      ...chart,
      goals: goals.filter(onChart),
      marks: marks.filter(onChart),
      dayComments: commentOfEachDay(comments.filter(onChart)),
      dayStatuses,
    };
  });
}

function commentOfEachDay(comments: DayComment[]): DayComment[] {
  const byDay = new Map<Day, DayComment[]>();
  for (const comment of comments) {
    byDay.set(comment.date, [...(byDay.get(comment.date) ?? []), comment]);
  }
  return [...byDay.values()].flatMap((day) => commentThread(day).current ?? []);
}
