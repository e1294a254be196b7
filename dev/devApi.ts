import { Hono } from "hono";
import { cors } from "hono/cors";

import { randomUUID } from "node:crypto";

import { assembleApi } from "@jotwren/backend/app";
import type { Queryable } from "@jotwren/database/connect";
import { pino } from "pino";

const THIS_COMPUTER = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** The real API, opened to the preview. A phone needs no CORS, so the product has none. */
export function createDevApi(db: Queryable): Hono {
  const app = assembleApi({
    db,
    clock: { now: () => new Date() },
    logger: pino({ level: "warn" }),
    // A new secret signs no one out: the app refreshes its access token.
    config: { jwtSecret: randomUUID() },
  });
  const previewCors = cors({
    origin: (origin) => (THIS_COMPUTER.test(origin) ? origin : null),
    exposeHeaders: ["Date", "Retry-After"],
  });
  return new Hono().use(previewCors).mount("/", app.fetch);
}
