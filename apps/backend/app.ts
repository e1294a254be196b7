import { Hono } from "hono";

import { sql } from "drizzle-orm";
import type { Logger } from "pino";

import type { Deps, SignedIn } from "./context";
import { createAccessTokens } from "./feature/auth/accessTokens";
import { authRoutes } from "./feature/auth/authRoutes";
import { batchRoutes } from "./feature/batch/batchRoutes";
import { changesRoutes } from "./feature/changes/changesRoutes";
import { chartRoutes } from "./feature/chart/chartRoutes";
import { meRoutes } from "./feature/me/meRoutes";
import { noteRoutes } from "./feature/note/noteRoutes";
import { studentRoutes } from "./feature/student/studentRoutes";
import { bearerCheck } from "./middleware/bearerCheck";
import { limitBodySize } from "./middleware/bodySize";
import { errorReplies } from "./middleware/errorReplies";
import { requireKnownRoute } from "./middleware/knownRoute";
import { replyHeaders } from "./middleware/replyHeaders";
import { requestLog } from "./middleware/requestLog";

type AppParts = Deps & { logger: Logger; config: { jwtSecret: string } };

export function assembleApi({ db, clock, logger, config }: AppParts): Hono {
  const accessTokens = createAccessTokens(config.jwtSecret, clock);
  const deps = { db, clock, accessTokens };
  const recordRoutes = new Hono<SignedIn>()
    .route("/", studentRoutes(deps))
    .route("/", noteRoutes(deps))
    .route("/", chartRoutes(deps));

  const app = new Hono();
  app.onError(errorReplies(logger));
  app.use(requestLog(logger), replyHeaders(clock));
  app.use(requireKnownRoute, limitBodySize);

  app.get("/health", async (c) => {
    await db.execute(sql`select 1`);
    return c.json({ ok: true });
  });
  app.route("/", authRoutes(deps));

  app.use(bearerCheck(db, accessTokens));
  app.route("/", meRoutes(deps));
  app.route("/", recordRoutes);
  app.route("/", changesRoutes(deps));
  app.route("/", batchRoutes(recordRoutes, logger));
  return app;
}
