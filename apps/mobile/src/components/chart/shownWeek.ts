import {
  type CommentThread,
  commentThread,
} from "@jotwren/domain/chart/commentThread";
import type { DayComment, Mark } from "@jotwren/domain/chart/dayRecords";
import { summarizeWeek, type Week } from "@jotwren/domain/chart/week";
import {
  type Day,
  type DayRange,
  fridayOf,
  onlyDay,
  schoolDaysOf,
} from "@jotwren/domain/days";
import type {
  Shown,
  ShownChart,
  StudentFile,
} from "@jotwren/sync/logbookTypes";
import {
  dayCommentsIn,
  dayStatusesIn,
  marksIn,
} from "@jotwren/sync/studentFile";

/** A chart, with the file that holds its marks and comments. */
export type OpenChart = { file: StudentFile; chart: ShownChart };

export function weekOf(
  { file, chart }: OpenChart,
  monday: Day,
  loggable: DayRange,
): Week {
  const days = { from: monday, to: fridayOf(monday) };
  return summarizeWeek(
    monday,
    {
      goals: chart.goals,
      marks: marksIn(file, days),
      dayStatuses: dayStatusesIn(file, days),
    },
    loggable,
  );
}

export function findMark(
  marks: Shown<Mark>[],
  goalId: string,
  date: Day,
): Shown<Mark> | undefined {
  return marks.find((mark) => mark.goalId === goalId && mark.date === date);
}

export function commentsOn(
  { file, chart }: OpenChart,
  date: Day,
): CommentThread<Shown<DayComment>> {
  const comments = dayCommentsIn(file, onlyDay(date));
  return commentThread(
    comments.filter((comment) => comment.chartId === chart.id),
  );
}

/** Each day's comment, Monday's first. */
export function commentsInWeek(
  open: OpenChart,
  monday: Day,
): Shown<DayComment>[] {
  return schoolDaysOf(monday).flatMap(
    (date) => commentsOn(open, date).current ?? [],
  );
}
