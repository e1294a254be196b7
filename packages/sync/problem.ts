import type { RefusalCode } from "@jotwren/domain/refusal";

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
