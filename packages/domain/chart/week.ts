import { type Day, type DayRange, isWithin, schoolDaysOf } from "../days";
import type { Goal } from "./chart";
import type { AwayReason, DayStatus, Mark, MarkValue } from "./dayRecords";
import { type Tally, tallyOf } from "./tally";

type WeekGoal = Pick<
  Goal,
  "id" | "label" | "archived" | "addedOn" | "archivedOn"
>;

/** Records of other weeks and other charts may be among these: they are passed over. */
export type ChartRecords = {
  goals: WeekGoal[];
  marks: Pick<Mark, "goalId" | "date" | "value">[];
  dayStatuses: Pick<DayStatus, "date" | "status">[];
};

export type SchoolDay = {
  date: Day;
  away: AwayReason | null;
  /** In the future or before the earliest allowed date, so it takes no marks. */
  off: boolean;
};

export type WeekCell = SchoolDay & { value: MarkValue | null };
export type WeekRow = { goal: WeekGoal; cells: WeekCell[]; tally: Tally };
export type TotaledDay = SchoolDay & { tally: Tally };

export type Week = {
  monday: Day;
  days: TotaledDay[];
  rows: WeekRow[];
  tally: Tally;
  unmarked: number;
  /** Today is one of its days. */
  underway: boolean;
};

/** One chart's week with all its totals. `loggable` runs from the earliest allowed date to today. */
export function summarizeWeek(
  monday: Day,
  records: ChartRecords,
  loggable: DayRange,
): Week {
  const days = schoolDaysOf(monday).map((date) => ({
    date,
    away: records.dayStatuses.find((day) => day.date === date)?.status ?? null,
    off: !isWithin(date, loggable),
  }));
  const rows = records.goals
    .map((goal) => rowOf(goal, days, records.marks))
    .filter(
      (row) =>
        !row.goal.archived || row.cells.some((cell) => cell.value !== null),
    );
  const cells = rows.flatMap((row) => row.cells);

  return {
    monday,
    days: days.map((day) => ({
      ...day,
      tally: tallyInSchool(cells.filter((cell) => cell.date === day.date)),
    })),
    rows,
    tally: tallyInSchool(cells),
    unmarked: rows.flatMap(unmarkedCells).length,
    underway: days.some((day) => day.date === loggable.to),
  };
}

function rowOf(
  goal: WeekGoal,
  days: SchoolDay[],
  marks: ChartRecords["marks"],
): WeekRow {
  const goalMarks = marks.filter((mark) => mark.goalId === goal.id);
  const cells = days.map((day) => ({
    ...day,
    value: goalMarks.find((mark) => mark.date === day.date)?.value ?? null,
  }));
  return { goal, cells, tally: tallyInSchool(cells) };
}

// A day away keeps its marks, so that it can be taken back.
function tallyInSchool(cells: WeekCell[]): Tally {
  return tallyOf(
    cells.filter((cell) => cell.away === null).map((cell) => cell.value),
  );
}

function unmarkedCells({ goal, cells }: WeekRow): WeekCell[] {
  return cells
    .filter((cell) => cell.value === null && cell.away === null && !cell.off)
    .filter((cell) => wasInUse(goal, cell.date));
}

function wasInUse(goal: WeekGoal, day: Day): boolean {
  return (
    goal.addedOn <= day && (goal.archivedOn === null || day < goal.archivedOn)
  );
}
