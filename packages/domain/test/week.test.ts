import { describe, expect, test } from "vitest";

import { summarizeWeek } from "../chart/week";

const DAYS = [
  "2026-10-05",
  "2026-10-06",
  "2026-10-07",
  "2026-10-08",
  "2026-10-09",
];
const [MON, TUE, WED, THU, FRI] = DAYS;
const VALUES = { "+": "met", x: "notMet", ".": null };

/** Each row is one goal's Monday to Friday: + met, x not met, . blank. */
function week(
  rows,
  { absent = [], goal = {}, from = "2026-08-24", today = "2026-10-14" } = {},
) {
  const goals = rows.map((_, row) => ({
    id: `${row}`,
    label: "Goal",
    archived: false,
    addedOn: "2026-09-01",
    archivedOn: null,
    ...goal,
  }));
  const marks = rows.flatMap((signs, row) =>
    [...signs].map((sign, day) => ({
      goalId: `${row}`,
      date: DAYS[day],
      value: VALUES[sign],
    })),
  );
  const dayStatuses = absent.map((date) => ({ date, status: "absent" }));
  return summarizeWeek(MON, { goals, marks, dayStatuses }, { from, to: today });
}

const fractions = (parts) =>
  parts.map(({ tally }) => `${tally.met}/${tally.marked}`);

describe("a week with one absence and one blank", () => {
  const worked = week(["++.++", "+x.+x", "xx.+.", "++.+x"], { absent: [WED] });

  test("totals each goal", () => {
    expect(fractions(worked.rows)).toEqual(["4/4", "2/4", "1/3", "3/4"]);
  });

  test("totals each day", () => {
    expect(fractions(worked.days)).toEqual(["3/4", "2/4", "0/0", "4/4", "1/3"]);
  });

  test("pools the counts for the week", () => {
    expect(worked.tally).toEqual({ met: 10, marked: 15 });
  });

  test("counts the blank as unmarked", () => {
    expect(worked.unmarked).toBe(1);
  });
});

test("days away are not misses", () => {
  expect(
    week(["+++..", "+++..", "+++.."], { absent: [THU, FRI] }).tally,
  ).toEqual({ met: 9, marked: 9 });
});

test("marks on a day away are left out of the total", () => {
  expect(week(["+x..."], { absent: [TUE] }).tally).toEqual({
    met: 1,
    marked: 1,
  });
});

test.each([
  ["through today", { today: WED }, 2],
  ["from the day the goal was added", { goal: { addedOn: THU } }, 2],
  [
    "until the goal was archived",
    { goal: { archived: true, archivedOn: WED } },
    1,
  ],
  ["from the school year's start", { from: FRI }, 1],
])("blanks count as unmarked only %s", (_, options, unmarked) => {
  expect(week(["+...."], options).unmarked).toBe(unmarked);
});

test("a mark from before the goal was added counts", () => {
  expect(week(["+...."], { goal: { addedOn: THU } }).tally.met).toBe(1);
});

test("an archived goal counts in a week where it has marks", () => {
  expect(
    week(["+x..."], { goal: { archived: true, archivedOn: "2026-10-13" } })
      .tally,
  ).toEqual({ met: 1, marked: 2 });
});

test("an archived goal is left out of a week where it has none", () => {
  expect(
    week(["....."], { goal: { archived: true, archivedOn: "2026-10-13" } })
      .rows,
  ).toEqual([]);
});

test("days outside the allowed dates are off", () => {
  expect(
    week([], { from: TUE, today: THU }).days.map((day) => day.off),
  ).toEqual([true, false, false, false, true]);
});

test.each([
  ["Friday", FRI, true],
  ["Saturday", "2026-10-10", false],
])("whether the week is under way on %s", (_, today, underway) => {
  expect(week([], { today }).underway).toBe(underway);
});
