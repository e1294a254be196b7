import { NO_ACCESS_MESSAGE, type RefusalCode } from "@jotwren/domain/refusal";

/** A request that breaks a rule. Its message is written for whoever asked. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly headers: Record<string, string>;

  constructor(
    code: RefusalCode,
    message: string,
    headers: Record<string, string> = {},
  ) {
    super(message);
    this.code = code;
    this.headers = headers;
  }
}

export function invalid(field: string, message: string): Refusal {
  return new Refusal("invalid", `${field}: ${message}`);
}

/** The same for a missing record as for a forbidden one, so that ids cannot be probed. */
export function noAccess(): Refusal {
  return new Refusal("no_access", NO_ACCESS_MESSAGE);
}

export function signedOut(): Refusal {
  return new Refusal("unauthorized", "Sign in again.");
}
