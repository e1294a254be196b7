import type { Context } from "hono";

import { zValidator } from "@hono/zod-validator";
import { idSchema } from "@jotwren/domain/record";
import { z } from "zod";

import { invalid } from "../refusal";

type Outcome = { target: string } & (
  | { success: true }
  | { success: false; error: z.core.$ZodError }
);

const JSON_TYPE = /^application\/json\s*(;|$)/i;

/** The hook for every `zValidator`: it refuses bad input by the first field at fault. */
export function refuseInvalid(outcome: Outcome, c: Context): void {
  // Hono reads a body of any other type as {}, which a PATCH would take for "no change".
  if (
    outcome.target === "json" &&
    !JSON_TYPE.test(c.req.header("Content-Type") ?? "")
  ) {
    throw invalid("Content-Type", "Send the body as application/json.");
  }
  const issue = outcome.success ? undefined : outcome.error.issues[0];
  if (issue) throw invalid(issue.path.join(".") || "body", issue.message);
}

export const idInPath = zValidator(
  "param",
  z.object({ id: idSchema }),
  refuseInvalid,
);
