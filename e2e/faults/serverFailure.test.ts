import { addUser } from "@jotwren/backend/admin/accounts";
import { createTestDatabase } from "@jotwren/backend/test/testDatabase";
import { createFakeDevice } from "@jotwren/sync/test/fakeDevice";
import { createPhone } from "@jotwren/sync/test/phone";
import axios, { type AxiosAdapter } from "axios";
import { expect, onTestFinished, test, vi } from "vitest";

import { APPLICATION_NAME, startServerProcess } from "./support/serverProcess";

const TEXTS = Array.from({ length: 150 }, (_, index) => `Note ${index}`);
const NOTES_BEFORE_THE_FAULT = 40;
const PATIENCE = { timeout: 20_000 };

/** A phone that is offline with a backlog, and a server process for it to drain into. */
async function backlog() {
  const { db, url: databaseUrl, drop } = await createTestDatabase();
  onTestFinished(drop);
  const sql = db.$client;
  const teacher = {
    email: "teacher@school.example",
    displayName: "Ms. Rivera",
    password: "correct horse",
  };
  await addUser(db, teacher);

  let server = await startServerProcess(databaseUrl);
  const adapter: AxiosAdapter = (config) =>
    axios.getAdapter("http")({ ...config, baseURL: server.url, proxy: false });
  const phone = createPhone(createFakeDevice({ adapter }));
  onTestFinished(() => phone.client().stop());
  await phone.signIn(teacher);
  const [sam, kai] = [
    await phone.addStudent("Sam"),
    await phone.addStudent("Kai"),
  ];
  await phone.sync();

  phone.goOffline();
  for (const [index, text] of TEXTS.entries()) {
    await phone.logNote(index < NOTES_BEFORE_THE_FAULT ? sam : kai, { text });
  }

  const serverConnections = sql`
    pg_stat_activity
    where datname = current_database() and application_name = ${APPLICATION_NAME}`;

  async function serverIsWaiting() {
    return (
      (await sql`select from ${serverConnections} and wait_event_type = 'Lock'`)
        .length > 0
    );
  }

  return {
    killServer: () => server.kill(),
    async restartServer() {
      server = await startServerProcess(databaseUrl);
    },
    cutConnections: () =>
      sql`select pg_terminate_backend(pid) from ${serverConnections}`,

    /** A lock on Kai stops the first batch part way, with Sam's notes committed. */
    midDrain: (fault: () => Promise<unknown>) =>
      sql.begin(async (tx) => {
        await tx`select from students where id = ${kai.id} for update`;
        phone.goOnline();
        await vi.waitUntil(serverIsWaiting, PATIENCE);
        await fault();
      }),

    /** Throws if the phone has been signed out. */
    untilDrained: () =>
      vi.waitUntil(() => phone.unsent().length === 0, PATIENCE),

    async storedTexts() {
      const rows =
        await sql`select text from notes order by student_id, version`;
      return rows.map(({ text }) => text);
    },
  };
}

test("a drain survives the server being killed", {
  timeout: 60_000,
}, async () => {
  const { midDrain, killServer, restartServer, untilDrained, storedTexts } =
    await backlog();

  await midDrain(killServer);
  await restartServer();
  await untilDrained();

  expect(await storedTexts()).toEqual(TEXTS);
});

test("a drain survives the server losing its database connections", {
  timeout: 60_000,
}, async () => {
  const { midDrain, cutConnections, untilDrained, storedTexts } =
    await backlog();

  await midDrain(cutConnections);
  await untilDrained();

  expect(await storedTexts()).toEqual(TEXTS);
});
