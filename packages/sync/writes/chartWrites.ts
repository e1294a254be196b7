import type { Goal } from "@jotwren/domain/chart/chart";
import {
  type MarkValue,
  nextMarkValue,
} from "@jotwren/domain/chart/dayRecords";
import { onlyDay } from "@jotwren/domain/days";

import type { Cell, LogbookWrites, Shown, StudentFile } from "../logbookTypes";
import { dayCommentsIn, dayStatusesIn, marksIn } from "../studentFile";
import type { Write } from "./write";
import { requireFile, requireLoggable } from "./writeRules";

type ChartWrites = Pick<
  LogbookWrites,
  | "saveChart"
  | "saveGoal"
  | "cycleMark"
  | "setMark"
  | "setDayComment"
  | "setDayStatus"
>;

function findGoal(
  { charts }: StudentFile,
  goalId: string,
): Shown<Goal> | undefined {
  return charts.flatMap(({ goals }) => goals).find(({ id }) => id === goalId);
}

export function chartWrites(write: Write): ChartWrites {
  function writeMark(
    studentId: string,
    cell: Cell,
    valueAfter: (shown: MarkValue | null) => MarkValue | null,
  ): Promise<void> {
    return write((context) => {
      const file = requireFile(context, studentId);
      requireLoggable(cell.date, context);
      const shown = marksIn(file, onlyDay(cell.date)).find(
        ({ goalId }) => goalId === cell.goalId,
      );
      const value = valueAfter(shown?.value ?? null);
      const record = {
        ...cell,
        value,
        ...context.author,
        ...context.stamp(shown),
      };
      return {
        student: file.student,
        goalLabel: findGoal(file, cell.goalId)?.label,
        shown,
        change: { kind: "marks", record },
      };
    });
  }

  return {
    saveChart: (studentId, chart) =>
      write((context) => {
        const { student, charts } = requireFile(context, studentId);
        const shown = charts.find(({ id }) => id === chart.id);
        const createdBy = shown ? shown.createdBy : context.user.id;
        const record = {
          ...chart,
          studentId,
          createdBy,
          ...context.stamp(shown),
        };
        return { student, shown, change: { kind: "charts", record } };
      }),

    saveGoal: (studentId, goal) =>
      write((context) => {
        const file = requireFile(context, studentId);
        const shown = findGoal(file, goal.id);
        const record = { ...goal, ...context.stamp(shown) };
        return {
          student: file.student,
          shown,
          change: { kind: "goals", record },
        };
      }),

    cycleMark: (studentId, cell) => writeMark(studentId, cell, nextMarkValue),

    setMark: (studentId, mark) => writeMark(studentId, mark, () => mark.value),

    setDayComment: (studentId, comment) =>
      write((context) => {
        const file = requireFile(context, studentId);
        requireLoggable(comment.date, context);
        // The day's comment is the latest of anyone's, so that is the one to beat.
        const [shown] = dayCommentsIn(file, onlyDay(comment.date))
          .filter(({ chartId }) => chartId === comment.chartId)
          .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
        const record = {
          ...comment,
          ...context.author,
          ...context.stamp(shown),
        };
        return {
          student: file.student,
          shown,
          change: { kind: "dayComments", record },
        };
      }),

    setDayStatus: (status) =>
      write((context) => {
        const file = requireFile(context, status.studentId);
        requireLoggable(status.date, context);
        const [shown] = dayStatusesIn(file, onlyDay(status.date));
        const record = {
          ...status,
          ...context.author,
          ...context.stamp(shown),
        };
        return {
          student: file.student,
          shown,
          change: { kind: "dayStatuses", record },
        };
      }),
  };
}
