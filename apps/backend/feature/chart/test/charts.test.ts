import { describe, expect, test } from "vitest";

import { refusedAs } from "../../../test/caller";
import { openSchool } from "../../../test/school";
import {
  commentWrite,
  goalWrite,
  LATER,
  markWrite,
  statusWrite,
  TODAY,
} from "../../../test/writes";

const school = await openSchool();

const LAST_WEEK = "2026-10-01T10:00:00Z";

describe("a chart", () => {
  test("has a target of 80 unless one is given", async () => {
    const { teacher, sam } = await school.teacherWithGoal();

    const reply = await teacher.get(`/charts?studentId=${sam.id}`);

    expect(reply.body).toMatchObject([{ target: 80 }]);
  });

  test("keeps its creator through a colleague's edit", async () => {
    const { teacher, sam, chart } = await school.teacherWithGoal();
    const recorder = await school.newColleague(sam, "recorder");

    const reply = await recorder.put(`/charts/${chart.id}`, {
      ...chart,
      target: 60,
      updatedAt: LATER,
    });

    expect(reply.body).toMatchObject({ target: 60, createdBy: teacher.id });
  });

  test.each([
    ["title", ""],
    ["target", 0],
    ["target", 101],
    ["target", 66.6],
  ])("refuses the %s %j", async (field, value) => {
    const { teacher, chart } = await school.teacherWithGoal();

    const reply = await teacher.put(`/charts/${chart.id}`, {
      ...chart,
      [field]: value,
    });

    expect(reply).toMatchObject(refusedAs("invalid", field));
  });
});

describe("a goal", () => {
  async function editToday(lastWeek: object, today: object) {
    const { teacher, chart } = await school.teacherWithGoal();
    const goal = await teacher.addGoal(chart, {
      ...lastWeek,
      updatedAt: LAST_WEEK,
    });
    return teacher.put(`/goals/${goal.id}`, goalWrite(chart, today));
  }

  test("takes the days that the phone gives", async () => {
    const days = { addedOn: "2026-09-30", archivedOn: "2026-10-07" };

    expect(
      (await editToday({}, { ...days, archived: true })).body,
    ).toMatchObject(days);
  });

  test("otherwise counts as added on the day of its first write", async () => {
    expect((await editToday({}, {})).body).toMatchObject({
      addedOn: "2026-10-01",
    });
  });

  test("otherwise counts as archived on the day of that write", async () => {
    expect((await editToday({}, { archived: true })).body).toMatchObject({
      archivedOn: TODAY,
    });
  });

  test("keeps the day it was archived through a rename", async () => {
    const reply = await editToday(
      { archived: true },
      { archived: true, label: "New" },
    );

    expect(reply.body).toMatchObject({
      label: "New",
      archivedOn: "2026-10-01",
    });
  });

  test("loses that day when it is restored", async () => {
    const reply = await editToday({ archived: true }, { archived: false });

    expect(reply.body).toMatchObject({ archivedOn: null });
  });

  test.each([
    ["label", "x".repeat(81)],
    ["order", -1],
    ["order", 2 ** 31],
  ])("refuses a bad %s (case %#)", async (field, value) => {
    expect(await editToday({}, { [field]: value })).toMatchObject(
      refusedAs("invalid", field),
    );
  });
});

describe("GET /charts", () => {
  test("gives a viewer the chart that the teacher marked", async () => {
    const { teacher, sam, chart, goal } = await school.teacherWithGoal();
    const viewer = await school.newColleague(sam, "viewer");
    const mark = await teacher.put("/marks", markWrite(goal));
    const comment = await teacher.put("/day-comments", commentWrite(chart));
    const status = await teacher.put("/day-statuses", statusWrite(sam));

    const reply = await viewer.get(`/charts?studentId=${sam.id}`);

    expect(reply.body).toEqual([
      {
        ...chart,
        goals: [goal],
        marks: [mark.body],
        dayComments: [comment.body],
        dayStatuses: [status.body],
      },
    ]);
  });

  test("gives each chart only its own goals, in order", async () => {
    const { teacher, sam, goal } = await school.teacherWithGoal();
    const recess = await teacher.addChart(sam, { title: "Recess" });
    const second = await teacher.addGoal(recess, { order: 1 });
    const first = await teacher.addGoal(recess, { order: 0 });

    const reply = await teacher.get(`/charts?studentId=${sam.id}`);

    expect(reply.body).toMatchObject([
      { goals: [goal] },
      { goals: [first, second] },
    ]);
  });

  test("shows a day away on all the student's charts", async () => {
    const { teacher, sam } = await school.teacherWithGoal();
    await teacher.addChart(sam);
    await teacher.put("/day-statuses", statusWrite(sam));

    const reply = await teacher.get(`/charts?studentId=${sam.id}`);

    const absent = { dayStatuses: [{ date: TODAY, status: "absent" }] };
    expect(reply.body).toMatchObject([absent, absent]);
  });

  test("narrows the days to a range that includes both ends", async () => {
    const { teacher, sam, chart, goal } = await school.teacherWithGoal();
    for (const date of [
      "2026-10-05",
      "2026-10-06",
      "2026-10-07",
      "2026-10-08",
    ]) {
      await teacher.put("/marks", markWrite(goal, { date }));
      await teacher.put("/day-comments", commentWrite(chart, { date }));
      await teacher.put("/day-statuses", statusWrite(sam, { date }));
    }

    const reply = await teacher.get(
      `/charts?studentId=${sam.id}&from=2026-10-06&to=2026-10-07`,
    );

    const days = [{ date: "2026-10-06" }, { date: "2026-10-07" }];
    expect(reply.body).toMatchObject([
      { marks: days, dayComments: days, dayStatuses: days },
    ]);
  });

  test("refuses a range that runs backward", async () => {
    const { teacher, sam } = await school.teacherWithStudent();

    const reply = await teacher.get(
      `/charts?studentId=${sam.id}&from=2026-10-07&to=2026-10-06`,
    );

    expect(reply).toMatchObject(refusedAs("invalid", "to: "));
  });
});
