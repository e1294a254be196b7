import { once } from "node:events";
import { createServer } from "node:net";

import { afterEach, expect, onTestFinished, test, vi } from "vitest";
import { z } from "zod";

import { createDatabaseIfMissing } from "../createDatabase";
import { requireFreePort } from "../network";

afterEach(() => vi.unstubAllEnvs());

async function holdPort() {
  const server = createServer();
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = z.object({ port: z.int() }).parse(server.address());
  return { port, release: () => void server.close() };
}

test("a taken port is reported with the setting that changes it", async () => {
  const { port, release } = await holdPort();
  onTestFinished(release);
  vi.stubEnv("METRO_PORT", String(port));

  await expect(requireFreePort("METRO_PORT", 8081)).rejects.toThrow(
    `Port ${port} is taken. Stop what is using it, or set METRO_PORT`,
  );
});

test.each(["abc", "0", "70000"])("%s is refused as a port", async (value) => {
  vi.stubEnv("PORT", value);

  await expect(requireFreePort("PORT", 3000)).rejects.toThrow(
    "PORT must be a port number",
  );
});

test("a PostgreSQL that does not answer is reported in two lines that name DATABASE_URL", async () => {
  const { port, release } = await holdPort();
  release();

  await expect(
    createDatabaseIfMissing(`postgres://me:secret@127.0.0.1:${port}/jotwren`),
  ).rejects.toThrow(
    /^PostgreSQL at 127\.0\.0\.1:\d+ does not answer.*\n.*DATABASE_URL.*$/,
  );
});
