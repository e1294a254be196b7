import { once } from "node:events";
import { createServer } from "node:http";

import { getRequestListener } from "@hono/node-server";
import { pino } from "pino";
import { z } from "zod";

import { assembleApi } from "../app";
import type { Clock } from "../context";
import { createTestDatabase } from "./testDatabase";

export const TEST_JWT_SECRET = "a secret that only tests use, and long enough";

/** The real app on a throwaway database, listening on a free loopback port. */
export async function startTestServer(
  clock: Clock = { now: () => new Date() },
) {
  const { db, url: databaseUrl, drop } = await createTestDatabase();
  const logLines: string[] = [];
  const logger = pino({}, { write: (line) => logLines.push(line) });
  const config = { jwtSecret: TEST_JWT_SECRET };
  const app = assembleApi({ db, clock, logger, config });

  const server = createServer(getRequestListener(app.fetch));
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = z.object({ port: z.int() }).parse(server.address());

  async function stop() {
    server.close();
    server.closeAllConnections();
    await drop();
  }
  const url = `http://127.0.0.1:${port}`;
  return { db, app, url, databaseUrl, logLines, stop };
}
