import type { Context, MiddlewareHandler } from "hono";
import { matchedRoutes } from "hono/route";

import { Refusal } from "../refusal";

/** Such as "/notes/:id". Middleware is registered for ALL methods, and is passed over. */
export function routePattern(c: Context): string | undefined {
  return matchedRoutes(c).find((route) => route.method !== "ALL")?.path;
}

/** Unlike Hono's `notFound`, this answers before the bearer check can turn a 404 into a 401. */
export const requireKnownRoute: MiddlewareHandler = (c, next) => {
  if (routePattern(c) === undefined) {
    throw new Refusal("not_found", "There is no such route.");
  }
  return next();
};
