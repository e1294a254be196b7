import { Hono } from "hono";

import { zValidator } from "@hono/zod-validator";
import { noteWriteSchema } from "@jotwren/domain/note";
import { idSchema } from "@jotwren/domain/record";
import { z } from "zod";

import type { Deps, SignedIn } from "../../context";
import { idInPath, refuseInvalid } from "../../middleware/validation";
import { requireReader } from "../../records/studentGate";
import { cursorSchema, readNotePage } from "./notePages";
import { recordNote, withdrawNote } from "./noteService";

const pageQuerySchema = z.object({ cursor: cursorSchema.optional() });
const deleteQuerySchema = z.object({ studentId: idSchema.optional() });

export function noteRoutes(deps: Deps): Hono<SignedIn> {
  return new Hono<SignedIn>()
    .get(
      "/students/:id/notes",
      idInPath,
      zValidator("query", pageQuerySchema, refuseInvalid),
      async (c) => {
        const studentId = c.req.valid("param").id;
        const { cursor } = c.req.valid("query");
        await requireReader(deps.db, { userId: c.get("user").id, studentId });
        return c.json(await readNotePage(deps.db, studentId, cursor));
      },
    )
    .put(
      "/notes/:id",
      idInPath,
      zValidator("json", noteWriteSchema, refuseInvalid),
      async (c) => {
        const { id } = c.req.valid("param");
        const write = c.req.valid("json");
        return c.json(await recordNote(deps, c.get("user"), id, write));
      },
    )
    .delete(
      "/notes/:id",
      idInPath,
      zValidator("query", deleteQuerySchema, refuseInvalid),
      async (c) => {
        const { id } = c.req.valid("param");
        const { studentId } = c.req.valid("query");
        return c.json(await withdrawNote(deps, c.get("user"), id, studentId));
      },
    );
}
