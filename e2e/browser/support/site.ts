import { Hono } from "hono";

import { once } from "node:events";
import { createServer } from "node:http";

import { getRequestListener } from "@hono/node-server";
import { serveStatic } from "@hono/node-server/serve-static";
import { addUser } from "@jotwren/backend/admin/accounts";
import { startTestServer } from "@jotwren/backend/test/testServer";
import { inject } from "vitest";
import { z } from "zod";

export const TEACHER = {
  email: "lee@school.example",
  displayName: "Ms. Lee",
  password: "a test's own password",
};

/** The preview and the real API on one loopback port, with a teacher who has no students yet. */
export async function startSite() {
  const api = await startTestServer();
  await addUser(api.db, TEACHER);
  const site = new Hono()
    .mount("/api", api.app.fetch)
    .use(serveStatic({ root: inject("previewFolder") }));

  const server = createServer(getRequestListener(site.fetch));
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = z.object({ port: z.int() }).parse(server.address());

  async function stop() {
    server.close();
    server.closeAllConnections();
    await api.stop();
  }
  return { url: `http://127.0.0.1:${port}`, db: api.db, stop };
}
