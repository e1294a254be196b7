import { readFileSync } from "node:fs";

import { AWAY_REASONS, MARK_VALUES } from "@jotwren/domain/chart/dayRecords";
import { summarizeWeek } from "@jotwren/domain/chart/week";
import { schoolDaysOf, shiftDay } from "@jotwren/domain/days";
import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { openSchool } from "./school";
import { markWrite, type Parent, statusWrite, TODAY } from "./writes";

const school = await openSchool();

const PAGE = readFileSync(
  new URL("../../../docs/data.md", import.meta.url),
  "utf8",
);
const [MONDAY, FRIDAY] = ["2026-10-05", "2026-10-09"];

/** Runs the SQL that docs/data.md gives under the heading. */
async function report(
  heading: string,
  student: Parent,
  from = MONDAY,
  to = FRIDAY,
) {
  const query = PAGE.split(`### ${heading}\n`)[1]?.match(
    /```sql\n(.+?)```/s,
  )?.[1];
  if (!query) throw new Error(`docs/data.md has no SQL under "${heading}"`);
  return [...(await school.db.$client.unsafe(query, [student.id, from, to]))];
}

/** Each goal and the days away are lists from Monday to Friday. */
async function studentWithWeek(
  goals: (string | null)[][],
  away: (string | null)[] = [],
) {
  const { teacher, sam } = await school.teacherWithStudent();
  const chart = await teacher.addChart(sam);
  const days = schoolDaysOf(MONDAY);
  for (const [order, values] of goals.entries()) {
    const goal = await teacher.addGoal(chart, {
      label: `Goal ${order + 1}`,
      order,
      addedOn: MONDAY,
    });
    for (const [day, value] of values.entries()) {
      await teacher.put("/marks", markWrite(goal, { date: days[day], value }));
    }
  }
  for (const [day, status] of away.entries()) {
    await teacher.put(
      "/day-statuses",
      statusWrite(sam, { date: days[day], status }),
    );
  }
  return sam;
}

describe("IEP goal progress", () => {
  test("totals a week with a blank cell and a day absent", async () => {
    const sam = await studentWithWeek(
      [
        ["met", "met", null, "met", "met"],
        ["met", "notMet", null, "met", "notMet"],
        ["notMet", "notMet", null, "met"],
        ["met", "met", null, "met", "notMet"],
      ],
      [null, null, "absent"],
    );

    expect(await report("IEP goal progress", sam)).toMatchObject([
      { goal: "Goal 1", met: 4, marked: 4 },
      { goal: "Goal 2", met: 2, marked: 4 },
      { goal: "Goal 3", met: 1, marked: 3 },
      { goal: "Goal 4", met: 3, marked: 4 },
      {
        goal: null,
        met: 10,
        marked: 15,
        percent: 67,
        unmarked: 1,
        days_absent: 1,
      },
    ]);
  });

  test("leaves out the marks on days away", async () => {
    const sam = await studentWithWeek(
      [["met", "notMet", "notMet"]],
      [null, "absent", "noSchool"],
    );

    const total = (await report("IEP goal progress", sam)).at(-1);

    expect(total).toMatchObject({ met: 1, marked: 1, days_absent: 1 });
  });

  test("rounds a half up", async () => {
    const sam = await studentWithWeek([
      ["met", "notMet", "notMet", "notMet"],
      ["notMet", "notMet", "notMet", "notMet"],
    ]);

    expect((await report("IEP goal progress", sam)).at(-1)).toMatchObject({
      percent: 13,
    });
  });

  test("gives no percent for a week without marks", async () => {
    const sam = await studentWithWeek([[]]);

    expect((await report("IEP goal progress", sam)).at(-1)).toMatchObject({
      percent: null,
    });
  });

  test("agrees with the app on any two weeks", async () => {
    const lastMonday = shiftDay(MONDAY, -7);
    const day = fc.nat(10).map((offset) => shiftDay(lastMonday, offset));
    const anyGoal = fc.record({
      addedOn: day,
      archivedOn: fc.option(day, { freq: 2 }),
      marks: fc.array(
        fc.record({ date: day, value: fc.constantFrom(...MARK_VALUES, null) }),
      ),
    });
    const anyStatus = fc.record({
      date: day,
      status: fc.constantFrom(...AWAY_REASONS, null),
    });

    const agrees = fc.asyncProperty(
      fc.array(anyGoal, { minLength: 1, maxLength: 3 }),
      fc.array(anyStatus, { maxLength: 4 }),
      async (goals, statuses) => {
        const { teacher, sam } = await school.teacherWithStudent();
        const chart = await teacher.addChart(sam);
        for (const [order, { marks, ...days }] of goals.entries()) {
          const goal = await teacher.addGoal(chart, {
            ...days,
            order,
            archived: days.archivedOn !== null,
          });
          for (const mark of marks)
            await teacher.put("/marks", markWrite(goal, mark));
        }
        for (const status of statuses)
          await teacher.put("/day-statuses", statusWrite(sam, status));

        const rows = await report("IEP goal progress", sam, lastMonday, TODAY);

        const records = await teacher.changes(sam);
        const inTheApp = [lastMonday, MONDAY]
          .map((monday) =>
            summarizeWeek(monday, records, { from: lastMonday, to: TODAY }),
          )
          .filter((week) => week.rows.length > 0)
          .flatMap((week) => [
            ...week.rows.map((row) => row.tally),
            { ...week.tally, unmarked: week.unmarked },
          ]);
        expect(rows).toMatchObject(inTheApp);
      },
    );

    await fc.assert(agrees, { seed: 2026, numRuns: 25 });
  });
});

test("the family update holds only that week's wins and growth", async () => {
  const { teacher, sam } = await school.teacherWithStudent();
  await teacher.addNote(sam, { kind: "growth", text: "Waited for a turn" });
  await teacher.addNote(sam, { kind: "win", text: "Read aloud", date: MONDAY });
  await teacher.addNote(sam, { kind: "win", date: "2026-10-02" });
  await teacher.addNote(sam, { kind: "concern" });

  expect(await report("Family update", sam)).toMatchObject([
    { date: MONDAY, text: "Read aloud", author: "Ms. Rivera" },
    { date: TODAY, text: "Waited for a turn", author: "Ms. Rivera" },
  ]);
});

test("the tough-moment summary counts by intensity", async () => {
  const { teacher, sam } = await school.teacherWithStudent();
  await teacher.addNote(sam, {
    tough: true,
    intensity: "high",
    before: "Fire drill",
  });
  await teacher.addNote(sam, { tough: true, intensity: "low", date: MONDAY });
  await teacher.addNote(sam, { kind: "concern" });

  const moments = [{ date: MONDAY }, { before: "Fire drill" }];
  expect(await report("Tough-moment summary", sam)).toMatchObject([
    { week: MONDAY, low: 1, medium: 0, high: 1, moments },
  ]);
});

test.each(["Family update", "IEP goal progress", "Tough-moment summary"])(
  "%s is empty for a deleted student",
  async (heading) => {
    const { teacher, sam } = await school.teacherWithGoal();
    await teacher.addNote(sam, { kind: "win" });
    await teacher.addNote(sam, { tough: true, intensity: "low" });

    await teacher.delete(`/students/${sam.id}`);

    expect(await report(heading, sam)).toEqual([]);
  },
);
