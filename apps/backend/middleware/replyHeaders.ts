import type { MiddlewareHandler } from "hono";

import type { Clock } from "../context";

export function replyHeaders(clock: Clock): MiddlewareHandler {
  return (c, next) => {
    c.header("Cache-Control", "no-store");
    // Phones correct their stamps by this, so it comes from the clock that judges them.
    c.header("Date", clock.now().toUTCString());
    return next();
  };
}
