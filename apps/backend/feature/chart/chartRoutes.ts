import { Hono } from "hono";

import { zValidator } from "@hono/zod-validator";
import { chartWriteSchema, goalWriteSchema } from "@jotwren/domain/chart/chart";
import {
  dayCommentWriteSchema,
  dayStatusWriteSchema,
  markWriteSchema,
} from "@jotwren/domain/chart/dayRecords";
import { daySchema } from "@jotwren/domain/days";
import { idSchema } from "@jotwren/domain/record";
import { z } from "zod";

import type { Deps, SignedIn } from "../../context";
import { idInPath, refuseInvalid } from "../../middleware/validation";
import { requireReader } from "../../records/studentGate";
import { saveChart, saveGoal } from "./chartService";
import { saveDayComment, saveDayStatus, saveMark } from "./dayRecordService";
import { readWholeCharts } from "./wholeCharts";

const chartsQuerySchema = z
  .object({
    studentId: idSchema,
    from: daySchema.optional(),
    to: daySchema.optional(),
  })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ["to"],
    error: "Give a day that is not before `from`.",
  });

export function chartRoutes(deps: Deps): Hono<SignedIn> {
  return new Hono<SignedIn>()
    .get(
      "/charts",
      zValidator("query", chartsQuerySchema, refuseInvalid),
      async (c) => {
        const { studentId, ...days } = c.req.valid("query");
        await requireReader(deps.db, { userId: c.get("user").id, studentId });
        return c.json(await readWholeCharts(deps.db, studentId, days));
      },
    )
    .put(
      "/charts/:id",
      idInPath,
      zValidator("json", chartWriteSchema, refuseInvalid),
      async (c) => {
        const { id } = c.req.valid("param");
        const write = c.req.valid("json");
        return c.json(await saveChart(deps, c.get("user"), id, write));
      },
    )
    .put(
      "/goals/:id",
      idInPath,
      zValidator("json", goalWriteSchema, refuseInvalid),
      async (c) => {
        const { id } = c.req.valid("param");
        const write = c.req.valid("json");
        return c.json(await saveGoal(deps, c.get("user"), id, write));
      },
    )
    .put(
      "/marks",
      zValidator("json", markWriteSchema, refuseInvalid),
      async (c) =>
        c.json(await saveMark(deps, c.get("user"), c.req.valid("json"))),
    )
    .put(
      "/day-comments",
      zValidator("json", dayCommentWriteSchema, refuseInvalid),
      async (c) =>
        c.json(await saveDayComment(deps, c.get("user"), c.req.valid("json"))),
    )
    .put(
      "/day-statuses",
      zValidator("json", dayStatusWriteSchema, refuseInvalid),
      async (c) =>
        c.json(await saveDayStatus(deps, c.get("user"), c.req.valid("json"))),
    );
}
