import { Hono } from "hono";

import { zValidator } from "@hono/zod-validator";
import { canRecord, studentWriteSchema } from "@jotwren/domain/student";

import type { Deps, SignedIn } from "../../context";
import { idInPath, refuseInvalid } from "../../middleware/validation";
import { listStudents } from "./studentQueries";
import { deleteStudent, saveStudent } from "./studentService";

export function studentRoutes(deps: Deps): Hono<SignedIn> {
  return new Hono<SignedIn>()
    .get("/students", async (c) => {
      const students = await listStudents(deps.db, c.get("user").id);
      return c.json(students.filter((student) => canRecord(student.role)));
    })
    .put(
      "/students/:id",
      idInPath,
      zValidator("json", studentWriteSchema, refuseInvalid),
      async (c) => {
        const { id } = c.req.valid("param");
        const write = c.req.valid("json");
        return c.json(await saveStudent(deps, c.get("user"), id, write));
      },
    )
    .delete("/students/:id", idInPath, async (c) => {
      const { id } = c.req.valid("param");
      return c.json(await deleteStudent(deps, c.get("user"), id));
    });
}
