import type { MiddlewareHandler } from "hono";

import type { Logger } from "pino";

import { routePattern } from "./knownRoute";

/** Logs the route's pattern and never the URL, which holds whatever the caller put there. */
export function requestLog(logger: Logger): MiddlewareHandler {
  return async (c, next) => {
    const startedAt = performance.now();
    await next();
    logger.info(
      {
        method: c.req.method,
        route: routePattern(c),
        status: c.res.status,
        ms: Math.round(performance.now() - startedAt),
      },
      "request",
    );
  };
}
