import { spawn } from "node:child_process";
import { once } from "node:events";
import { request } from "node:http";
import { createInterface } from "node:readline";
import { text } from "node:stream/consumers";
import { fileURLToPath } from "node:url";

import { afterAll, describe, expect, onTestFinished, test } from "vitest";
import { z } from "zod";

import { createEmptyDatabase, createTestDatabase } from "./testDatabase";
import { TEST_JWT_SECRET } from "./testServer";

const database = await createTestDatabase();
afterAll(database.drop);

const CONFIG = {
  DATABASE_URL: database.url,
  JWT_SECRET: TEST_JWT_SECRET,
  PORT: "0",
};
const listeningSchema = z.object({ address: z.object({ port: z.int() }) });

function launch(entry: string, words: string[], config: NodeJS.ProcessEnv) {
  const file = fileURLToPath(new URL(`../${entry}`, import.meta.url));
  const env = { ...process.env, ...CONFIG, ...config };
  const child = spawn(process.execPath, ["--import", "tsx", file, ...words], {
    env,
  });
  onTestFinished(() => void child.kill("SIGKILL"));
  return child;
}

async function run(entry: string, words: string[], config = {}) {
  const child = launch(entry, words, config);
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, "exit"),
  ]);
  return { stdout, stderr, exitCode };
}

function failureSaying(words: string) {
  return { exitCode: 1, stderr: expect.stringContaining(words) };
}

async function emptyDatabaseConfig() {
  const empty = await createEmptyDatabase();
  onTestFinished(empty.drop);
  return { DATABASE_URL: empty.url };
}

describe("the server", () => {
  test("does not start without a secret", async () => {
    const outcome = await run("main.ts", [], { JWT_SECRET: undefined });

    expect(outcome).toMatchObject(failureSaying("JWT_SECRET must"));
  });

  test("finishes an open request before it exits on SIGTERM", async () => {
    const server = launch("main.ts", [], {});
    const exit = once(server, "exit");
    const log = createInterface(server.stdout);
    const [firstLine] = await once(log, "line");
    const { port } = listeningSchema.parse(JSON.parse(firstLine)).address;
    const open = request(`http://127.0.0.1:${port}/auth/logout`, {
      method: "POST",
      headers: { "Content-Type": "application/json", Expect: "100-continue" },
    });
    await once(open, "continue");

    server.kill("SIGTERM");
    await once(log, "line");
    open.end(JSON.stringify({ refreshToken: "any" }));

    const [reply] = await once(open, "response");
    expect(reply.statusCode).toBe(200);
    expect(await exit).toEqual([0, null]);
  });
});

describe("db:migrate", () => {
  test("makes an empty database ready for its first user", async () => {
    const config = await emptyDatabaseConfig();

    await run("migrate.ts", [], config);

    const outcome = await run(
      "admin/main.ts",
      ["add-user", "a@school.example", "A"],
      config,
    );
    expect(outcome).toEqual({
      exitCode: 0,
      stdout: expect.stringMatching(/\n(\w{4}-){3}\w{4}\n$/),
      stderr: "",
    });
  });

  test("says when the database does not exist", async () => {
    const missing = new URL(database.url);
    missing.pathname += "_missing";

    const outcome = await run("migrate.ts", [], { DATABASE_URL: missing.href });

    expect(outcome).toMatchObject(failureSaying("DATABASE_URL"));
  });
});

describe("admin", () => {
  test("gives --help without a database", async () => {
    const outcome = await run("admin/main.ts", ["--help"], {
      DATABASE_URL: undefined,
    });

    expect(outcome).toMatchObject({
      exitCode: 0,
      stdout: expect.stringContaining("sign-out-all"),
    });
  });

  test.each([
    [["delete-user"], "missing required argument 'EMAIL'"],
    [["delete-user", "a@school.example"], "a@school.example has no account."],
  ])("fails on %j", async (words, message) => {
    expect(await run("admin/main.ts", words)).toMatchObject(
      failureSaying(message),
    );
  });

  test("asks for a migration when there are no tables", async () => {
    const outcome = await run(
      "admin/main.ts",
      ["sign-out-all"],
      await emptyDatabaseConfig(),
    );

    expect(outcome).toMatchObject(failureSaying("npm run db:migrate"));
  });
});
