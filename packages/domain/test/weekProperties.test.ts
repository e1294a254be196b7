import fc from "fast-check";
import { expect, test } from "vitest";

import { progressWeeks } from "../chart/progressWeeks";
import { summarizeWeek } from "../chart/week";
import { shiftDay } from "../days";
import { inEachTimeZone } from "./timeZones";

const SEEDED = { seed: 20261005, numRuns: 100 };

// Sunday to Sunday, so that each week has records on both sides of it.
const eightDays = (each) => fc.array(each, { minLength: 8, maxLength: 8 });

const anyChartWeek = fc
  .record({
    weeksOn: fc.nat(200),
    todayOffset: fc.nat(90),
    values: fc.array(eightDays(fc.constantFrom("met", "notMet", null)), {
      maxLength: 12,
    }),
    statuses: eightDays(
      fc.constantFrom(null, null, null, "absent", "noSchool"),
    ),
  })
  .map(({ weeksOn, todayOffset, values, statuses }) => {
    const monday = shiftDay("2025-01-06", 7 * weeksOn);
    const today = shiftDay(monday, todayOffset);
    const dateAt = (index) => shiftDay(monday, index - 1);
    const records = {
      goals: values.map((_, row) => ({
        id: `${row}`,
        label: "Goal",
        archived: false,
        addedOn: "2025-01-01",
        archivedOn: null,
      })),
      marks: values
        .flatMap((days, row) =>
          days.map((value, index) => ({
            goalId: `${row}`,
            date: dateAt(index),
            value,
          })),
        )
        .filter((mark) => mark.date <= today),
      dayStatuses: statuses.map((status, index) => ({
        date: dateAt(index),
        status,
      })),
    };
    const summarize = (changes = {}) =>
      summarizeWeek(
        monday,
        { ...records, ...changes },
        { from: "2025-01-01", to: today },
      );
    return { monday, today, records, summarize };
  });

function forAnyWeek(check) {
  fc.assert(fc.property(anyChartWeek, check), SEEDED);
}

function sum(parts) {
  const total = (count) =>
    parts.reduce((soFar, { tally }) => soFar + tally[count], 0);
  return { met: total("met"), marked: total("marked") };
}

inEachTimeZone(() => {
  test.each(["rows", "days"])(
    "the totals of the %s add up to the week's",
    (parts) => {
      forAnyWeek(({ summarize }) => {
        const week = summarize();

        expect(sum(week[parts])).toEqual(week.tally);
      });
    },
  );

  test("each in-school cell through today is either marked or unmarked", () => {
    forAnyWeek(({ summarize, records, today }) => {
      const week = summarize();
      const daysInSchool = week.days.filter(
        (day) => day.date <= today && !day.away,
      ).length;

      expect(week.tally.marked + week.unmarked).toBe(
        daysInSchool * records.goals.length,
      );
    });
  });

  test("a cleared mark is the same as no mark", () => {
    forAnyWeek(({ summarize, records }) => {
      const marks = records.marks.filter((mark) => mark.value !== null);

      expect(summarize({ marks })).toEqual(summarize());
    });
  });

  test("a day away totals as if it had no marks", () => {
    forAnyWeek(({ summarize, records }) => {
      const daysAway = records.dayStatuses
        .filter((day) => day.status)
        .map((day) => day.date);
      const marks = records.marks.filter(
        (mark) => !daysAway.includes(mark.date),
      );

      expect(summarize({ marks, dayStatuses: [] }).tally).toEqual(
        summarize().tally,
      );
    });
  });

  test("archiving goals changes no week's total", () => {
    forAnyWeek(({ summarize, records, today }) => {
      const goals = records.goals.map((goal) => ({
        ...goal,
        archived: true,
        archivedOn: today,
      }));

      expect(summarize({ goals }).tally).toEqual(summarize().tally);
    });
  });

  test("the progress strip always holds the week that is shown", () => {
    fc.assert(
      fc.property(anyChartWeek, fc.nat(60), ({ monday }, weeksAgo) => {
        expect(progressWeeks(monday, shiftDay(monday, 7 * weeksAgo))).toContain(
          monday,
        );
      }),
      SEEDED,
    );
  });
});
