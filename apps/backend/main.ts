import { once } from "node:events";
import { createServer, type Server } from "node:http";

import { getRequestListener } from "@hono/node-server";
import { connectDatabase } from "@jotwren/database/connect";
import { pino } from "pino";

import { assembleApi } from "./app";
import { OperatorError, runEntryPoint } from "./command";
import { readConfig, serverConfigSchema } from "./config";

const IDLE_SWEEP_MS = 100;
const LONGEST_DRAIN_MS = 15_000;

await runEntryPoint(async () => {
  const { DATABASE_URL, JWT_SECRET, PORT } = readConfig(
    serverConfigSchema,
    process.env,
  );
  const db = connectDatabase(DATABASE_URL);
  const logger = pino();
  const clock = { now: (): Date => new Date() };
  const app = assembleApi({
    db,
    clock,
    logger,
    config: { jwtSecret: JWT_SECRET },
  });

  const server = createServer(getRequestListener(app.fetch));
  await once(server.listen(PORT), "listening").catch((error: Error) => {
    throw new OperatorError(`PORT can't be used: ${error.message}`);
  });
  const stopSignal = Promise.race([
    once(process, "SIGTERM"),
    once(process, "SIGINT"),
  ]);
  logger.info({ address: server.address() }, "listening");

  await stopSignal;
  logger.info("finishing open requests");
  await drain(server);
  await db.$client.end({ timeout: 5 });
});

async function drain(server: Server): Promise<void> {
  server.close();
  // close() leaves a busy keep-alive connection open after its reply.
  setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_MS).unref();
  setTimeout(() => server.closeAllConnections(), LONGEST_DRAIN_MS).unref();
  await once(server, "close");
}
