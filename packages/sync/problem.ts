import type { RefusalCode } from "@jotwren/domain/refusal";
import type { ZodType } from "zod";

/** The server's code, or "unreachable" when no reply of ours came, or "storage" when the phone refused a write. */
export type ProblemCode = RefusalCode | "unreachable" | "storage";

/** A failure that a screen can show: its message is written for the user. */
export class Problem extends Error {
  readonly code: ProblemCode;

  constructor(code: ProblemCode, message: string) {
    super(message);
    this.code = code;
  }
}

/** For `catch`: gives a `Problem` back as a value. Anything else is a bug and is thrown on. */
export function asProblem(error: unknown): Problem {
  if (error instanceof Problem) return error;
  throw error;
}

/** Cleans what a person typed, or throws the first thing that is wrong with it. */
export function parseInput<Value>(schema: ZodType<Value>, input: Value): Value {
  const { success, data, error } = schema.safeParse(input);
  if (success) return data;
  throw new Problem("invalid", error.issues[0]?.message ?? error.message);
}

/** For `catch`: words one kind of `Problem` to suit what the user was doing. */
export function reword(
  code: ProblemCode,
  message: string,
): (error: unknown) => never {
  return (error) => {
    throw asProblem(error).code === code ? new Problem(code, message) : error;
  };
}
