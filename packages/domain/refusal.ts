import { z } from "zod";

const refusalCodeSchema = z.enum([
  "invalid",
  "unauthorized",
  "no_access",
  "not_found",
  "student_limit",
  "clock_ahead",
  "too_large",
  "rate_limited",
  "server_error",
]);
export type RefusalCode = z.infer<typeof refusalCodeSchema>;

export const REFUSAL_STATUS = {
  invalid: 400,
  unauthorized: 401,
  no_access: 403,
  not_found: 404,
  student_limit: 409,
  clock_ahead: 409,
  too_large: 413,
  rate_limited: 429,
  server_error: 500,
} as const satisfies Record<RefusalCode, number>;

/** The body of every reply that is not a 200. */
export const refusalReplySchema = z.object({
  error: z.object({ code: refusalCodeSchema, message: z.string() }),
});
export type RefusalReply = z.infer<typeof refusalReplySchema>;

export const NO_ACCESS_MESSAGE = "You can no longer record for this student";

const CLOCK_TOLERANCE_MS = 2 * 60 * 1000;

/** Such a stamp is refused, not clamped: clamping would let each retry beat later edits. */
export function isStampAhead(updatedAt: string, serverNow: Date): boolean {
  return Date.parse(updatedAt) > serverNow.getTime() + CLOCK_TOLERANCE_MS;
}
