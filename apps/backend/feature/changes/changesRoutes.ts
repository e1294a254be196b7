import { Hono } from "hono";

import { zValidator } from "@hono/zod-validator";
import { z } from "zod";

import type { Deps, SignedIn } from "../../context";
import { idInPath, refuseInvalid } from "../../middleware/validation";
import { readChanges } from "./changesService";

const sinceQuerySchema = z.object({
  since: z
    .string()
    .regex(/^\d{1,9}$/, "Give 0, or the `upTo` of an earlier reply.")
    .transform(Number)
    .default(0),
});

export function changesRoutes({ db }: Deps): Hono<SignedIn> {
  return new Hono<SignedIn>().get(
    "/students/:id/changes",
    idInPath,
    zValidator("query", sinceQuerySchema, refuseInvalid),
    async (c) => {
      const studentId = c.req.valid("param").id;
      const asking = { userId: c.get("user").id, studentId };
      return c.json(await readChanges(db, asking, c.req.valid("query").since));
    },
  );
}
