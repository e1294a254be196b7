import type { MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";

import { LIMITS } from "@jotwren/domain/limits";

import { Refusal } from "../refusal";

function refuseAsTooLarge(): never {
  throw new Refusal("too_large", "Send a body of 1 MB or less.");
}

const limitWhileReading = bodyLimit({
  maxSize: LIMITS.bodyBytes,
  onError: refuseAsTooLarge,
});

/** Hono's limit turns every body into a web stream, which is slow, so it gets only those of unknown length. */
export const limitBodySize: MiddlewareHandler = (c, next) => {
  const length = c.req.header("Content-Length");
  if (length === undefined) return limitWhileReading(c, next);
  if (Number(length) > LIMITS.bodyBytes) refuseAsTooLarge();
  return next();
};
