import { DrizzleQueryError } from "drizzle-orm";
import { z } from "zod";

const codesSchema = z
  .object({ code: z.string(), constraint_name: z.string() })
  .partial()
  .catch({});

type Failure = {
  type: string;
  /** A SQLSTATE, or a system code such as ECONNREFUSED. */
  code?: string;
  constraint?: string;
  frames: string[];
};

/** What is safe to log. Never the message: Drizzle's and PostgreSQL's quote the row. */
export function describeFailure(error: Error): Failure {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  const { code, constraint_name: constraint } = codesSchema.parse(cause);
  // The message goes first, since a line of a note could pass for a frame.
  const frames =
    error.stack?.replace(error.message, "").match(/(?<=^ +at ).+/gm) ?? [];
  return { type: error.constructor.name, code, constraint, frames };
}
