import { Hono } from "hono";

import { zValidator } from "@hono/zod-validator";
import {
  type BatchReply,
  type BatchWrite,
  batchSchema,
} from "@jotwren/domain/batch";
import type { User } from "@jotwren/domain/user";
import type { Logger } from "pino";

import type { SignedIn } from "../../context";
import { errorReplies } from "../../middleware/errorReplies";
import { requireKnownRoute } from "../../middleware/knownRoute";
import { refuseInvalid } from "../../middleware/validation";
import { invalid } from "../../refusal";

/** Hands each write to its single route, inside this process, as the user who sent the batch. */
export function batchRoutes(
  recordRoutes: Hono<SignedIn>,
  logger: Logger,
): Hono<SignedIn> {
  const single = new Hono<SignedIn & { Bindings: { user: User } }>()
    .onError(errorReplies(logger))
    .use(requireKnownRoute)
    .use((c, next) => {
      c.set("user", c.env.user);
      return next();
    })
    .route("/", recordRoutes);

  return new Hono<SignedIn>().post(
    "/batch",
    zValidator("json", batchSchema, refuseInvalid),
    async (c) => {
      const requests = c.req.valid("json").writes.map(requestFor);
      const results: BatchReply["results"] = [];
      for (const { path, ...init } of requests) {
        const reply = await single.request(path, init, { user: c.get("user") });
        results.push({ status: reply.status, body: await reply.json() });
        if (!reply.ok) break;
      }
      return c.json({ results });
    },
  );
}

function requestFor(
  { op, path, payload }: BatchWrite,
  index: number,
): RequestInit & { path: string } {
  if (!path.startsWith("/")) {
    throw invalid(`writes.${index}.path`, "Start the path with a slash.");
  }
  if (op === "delete") return { path, method: "DELETE" };

  const headers = { "Content-Type": "application/json" };
  try {
    return { path, method: "PUT", headers, body: JSON.stringify(payload) };
  } catch {
    // JSON.parse reads deeper nesting than JSON.stringify can write.
    throw invalid(`writes.${index}.payload`, "This is nested too deeply.");
  }
}
