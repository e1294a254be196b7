import type { ErrorHandler } from "hono";
import { HTTPException } from "hono/http-exception";

import { REFUSAL_STATUS, type RefusalReply } from "@jotwren/domain/refusal";
import type { Logger } from "pino";

import { describeFailure } from "../failure";
import { Refusal } from "../refusal";

export function errorReplies(logger: Logger): ErrorHandler {
  function refusalFor(error: Error): Refusal {
    if (error instanceof Refusal) return error;
    // Hono's validator throws this for a body that is not JSON.
    if (error instanceof HTTPException && error.status === 400) {
      return new Refusal("invalid", error.message);
    }
    logger.error(describeFailure(error), "request failed");
    return new Refusal("server_error", "The server had a problem. Try again.");
  }

  return (error, c) => {
    const { code, message, headers } = refusalFor(error);
    const reply: RefusalReply = { error: { code, message } };
    return c.json(reply, REFUSAL_STATUS[code], headers);
  };
}
