import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";

import { TEST_JWT_SECRET } from "@jotwren/backend/test/testServer";
import { onTestFinished } from "vitest";
import { z } from "zod";

const MAIN = fileURLToPath(
  new URL("../../../apps/backend/main.ts", import.meta.url),
);

/** How the server's connections show in `pg_stat_activity`. */
export const APPLICATION_NAME = "jotwren_server_under_test";

const listeningSchema = z.object({ address: z.object({ port: z.int() }) });

/** The production entry point, in a process of its own. */
export async function startServerProcess(databaseUrl: string) {
  const namedUrl = new URL(databaseUrl);
  namedUrl.searchParams.set("application_name", APPLICATION_NAME);
  const child = spawn(process.execPath, ["--import", "tsx", MAIN], {
    env: {
      ...process.env,
      DATABASE_URL: namedUrl.href,
      JWT_SECRET: TEST_JWT_SECRET,
      PORT: "0",
    },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exited = once(child, "exit");

  async function kill() {
    child.kill("SIGKILL");
    await exited;
  }
  onTestFinished(kill);

  const [firstLine] = await once(createInterface(child.stdout), "line");
  const { port } = listeningSchema.parse(JSON.parse(firstLine)).address;
  return { url: `http://127.0.0.1:${port}`, kill };
}
