import { randomUUID } from "node:crypto";

import {
  chartWrite,
  commentWrite,
  EARLIER,
  goalWrite,
  LATER,
  markWrite,
  statusWrite,
  TODAY,
} from "@jotwren/backend/test/writes";
import { describe, expect, test } from "vitest";

import { bothBackends, refusal } from "./backends";

describe.each(await bothBackends())(
  "$name",
  ({ newColleague, teacherWithGoal }) => {
    test("a recorder's edit of a chart keeps who created it", async () => {
      const { user, sam, chart } = await teacherWithGoal();
      const { http } = await newColleague(sam, "recorder");
      const edit = chartWrite(sam, { title: "Recess", updatedAt: LATER });

      const { data } = await http.put(`/charts/${chart.id}`, edit);

      expect(data).toEqual({
        ...edit,
        id: chart.id,
        target: 80,
        createdBy: user.id,
        version: 4,
      });
    });

    test("a goal's days are worked out when they are left out", async () => {
      const { http, chart, goal } = await teacherWithGoal();
      const edit = goalWrite(chart, { archived: true, updatedAt: LATER });

      const { data } = await http.put(`/goals/${goal.id}`, edit);

      expect(data).toEqual({
        ...edit,
        id: goal.id,
        addedOn: TODAY,
        archivedOn: TODAY,
        version: 4,
      });
    });

    test("a goal is refused until its chart has arrived", async () => {
      const { http } = await teacherWithGoal();

      const reply = await http.put(
        `/goals/${randomUUID()}`,
        goalWrite({ id: randomUUID() }),
      );

      expect(reply).toMatchObject(refusal(403, "no_access"));
    });

    test("a mark is refused until its goal has arrived", async () => {
      const { http, goal } = await teacherWithGoal();

      const reply = await http.put(
        "/marks",
        markWrite({ ...goal, id: randomUUID() }),
      );

      expect(reply).toMatchObject(refusal(403, "no_access"));
    });

    test("an older mark is answered with the cleared one that beat it", async () => {
      const { http, sam, goal } = await teacherWithGoal();
      const colleague = await newColleague(sam, "recorder");
      await colleague.http.put("/marks", markWrite(goal, { value: null }));

      const { data } = await http.put(
        "/marks",
        markWrite(goal, { updatedAt: EARLIER }),
      );

      expect(data).toEqual({
        ...markWrite(goal, { value: null }),
        authorId: colleague.user.id,
        authorName: "Mr. Okafor",
        version: 4,
      });
    });

    test("each author keeps their own comment on a day", async () => {
      const { http, user, sam, chart } = await teacherWithGoal();
      const colleague = await newColleague(sam, "recorder");
      await colleague.http.put(
        "/day-comments",
        commentWrite(chart, { text: "Later", updatedAt: LATER }),
      );

      const { data } = await http.put("/day-comments", commentWrite(chart));

      expect(data).toEqual({
        ...commentWrite(chart),
        authorId: user.id,
        authorName: "Ms. Rivera",
        version: 5,
      });
    });

    test("a later day status replaces the earlier one", async () => {
      const { http, sam } = await teacherWithGoal();
      await http.put("/day-statuses", statusWrite(sam));

      const { data } = await http.put(
        "/day-statuses",
        statusWrite(sam, { status: null, updatedAt: LATER }),
      );

      expect(data).toMatchObject({ status: null, version: 5 });
    });
  },
);
