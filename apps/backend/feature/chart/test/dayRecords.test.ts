import { describe, expect, test } from "vitest";

import { openSchool } from "../../../test/school";
import {
  commentWrite,
  EARLIER,
  LATER,
  markWrite,
  statusWrite,
} from "../../../test/writes";

const school = await openSchool();

async function sharedChart() {
  const records = await school.teacherWithGoal();
  const { teacher, sam } = records;
  return {
    ...records,
    colleague: await school.newColleague(sam, "recorder"),
    readCharts: async () =>
      (await teacher.get(`/charts?studentId=${sam.id}`)).body,
  };
}

describe("marks", () => {
  test.each(["first", "last"])(
    "a colleague's 11:00 mark beats a 9:00 one that arrives %s",
    async (arrival) => {
      const { teacher, colleague, goal, readCharts } = await sharedChart();
      const uploads = [
        () =>
          teacher.put(
            "/marks",
            markWrite(goal, { value: "met", updatedAt: EARLIER }),
          ),
        () =>
          colleague.put(
            "/marks",
            markWrite(goal, { value: "notMet", updatedAt: LATER }),
          ),
      ];

      for (const upload of arrival === "first" ? uploads : uploads.toReversed())
        await upload();

      expect(await readCharts()).toMatchObject([
        { marks: [{ value: "notMet", authorName: colleague.displayName }] },
      ]);
    },
  );

  test("a cleared mark reaches a colleague as blank", async () => {
    const { teacher, colleague, sam, goal } = await sharedChart();
    await teacher.put("/marks", markWrite(goal));
    const { upTo } = await colleague.changes(sam);

    await teacher.put(
      "/marks",
      markWrite(goal, { value: null, updatedAt: LATER }),
    );

    expect((await colleague.changes(sam, upTo)).marks).toMatchObject([
      { value: null },
    ]);
  });

  test("an older write cannot bring a cleared mark back", async () => {
    const { teacher, goal } = await sharedChart();
    await teacher.put("/marks", markWrite(goal, { value: null }));

    const reply = await teacher.put(
      "/marks",
      markWrite(goal, { updatedAt: EARLIER }),
    );

    expect(reply.body).toMatchObject({ value: null });
  });

  test("a mark made offline is kept though its goal has since been archived", async () => {
    const { teacher, colleague, goal, readCharts } = await sharedChart();
    await colleague.put(`/goals/${goal.id}`, {
      ...goal,
      archived: true,
      updatedAt: LATER,
    });

    await teacher.put("/marks", markWrite(goal));

    expect(await readCharts()).toMatchObject([{ marks: [{ value: "met" }] }]);
  });

  test("a day away keeps its marks", async () => {
    const { teacher, sam, goal, readCharts } = await sharedChart();
    await teacher.put("/marks", markWrite(goal));

    await teacher.put("/day-statuses", statusWrite(sam));

    expect(await readCharts()).toMatchObject([{ marks: [{ value: "met" }] }]);
  });
});

describe("when two people comment on one day", () => {
  async function commentedTwice(laterText: string) {
    const records = await sharedChart();
    const { teacher, colleague, chart } = records;
    await colleague.put(
      "/day-comments",
      commentWrite(chart, { text: laterText, updatedAt: LATER }),
    );
    const replyToEarlier = await teacher.put(
      "/day-comments",
      commentWrite(chart, { text: "Earlier" }),
    );
    return { ...records, replyToEarlier };
  }

  test("the later comment is the day's, though it arrived first", async () => {
    const { readCharts } = await commentedTwice("Later");

    expect(await readCharts()).toMatchObject([
      { dayComments: [{ text: "Later" }] },
    ]);
  });

  test("the earlier author is answered with their own comment", async () => {
    const { replyToEarlier } = await commentedTwice("Later");

    expect(replyToEarlier.body).toMatchObject({ text: "Earlier" });
  });

  test("those who record can still read both", async () => {
    const { teacher, sam } = await commentedTwice("Later");

    const { dayComments } = await teacher.changes(sam);

    expect(dayComments.map(({ text }) => text).sort()).toEqual([
      "Earlier",
      "Later",
    ]);
  });

  test("clearing the later one leaves the day without a comment", async () => {
    const { readCharts } = await commentedTwice("");

    expect(await readCharts()).toMatchObject([{ dayComments: [] }]);
  });
});
