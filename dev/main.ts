import { runEntryPoint } from "@jotwren/backend/command";
import { connectDatabase } from "@jotwren/database/connect";
import { migrateDatabase } from "@jotwren/database/migrate";
import concurrently from "concurrently";

import { announceWhenReady } from "./announce";
import { createDatabaseIfMissing } from "./createDatabase";
import { devDatabaseUrl } from "./databaseUrl";
import { EXPO_ENV } from "./expoEnv";
import type { Login } from "./logins";
import { lanHost, requireFreePort, type ServerPorts } from "./network";
import { seededLogins, seedIfEmpty } from "./seed";

await runEntryPoint(async () => {
  const host = lanHost();
  const ports = {
    api: await requireFreePort("PORT", 3000),
    metro: await requireFreePort("METRO_PORT", 8081),
    preview: await requireFreePort("PREVIEW_PORT", 8082),
  };
  const logins = await prepareDatabase(devDatabaseUrl());

  stopWithParent();
  announceWhenReady(host, ports, logins).catch(() =>
    console.error("The preview was not built."),
  );
  await runServers(host, ports);
});

async function prepareDatabase(url: string): Promise<Login[]> {
  await createDatabaseIfMissing(url);
  const db = connectDatabase(url);
  try {
    await migrateDatabase(db);
    await seedIfEmpty(db);
    return await seededLogins(db);
  } finally {
    await db.$client.end();
  }
}

/** Runs until Ctrl-C, or until one of them stops, which stops the others. */
async function runServers(host: string, ports: ServerPorts): Promise<void> {
  const { result } = concurrently(
    [
      {
        name: "api",
        command: "tsx watch --clear-screen=false dev/server.ts",
        env: { PORT: ports.api },
      },
      {
        name: "phone",
        cwd: "apps/mobile",
        command: `expo start --dev-client --port ${ports.metro}`,
        env: {
          ...EXPO_ENV,
          APP_VARIANT: "development",
          EXPO_PUBLIC_API_URL: `http://${host}:${ports.api}`,
          REACT_NATIVE_PACKAGER_HOSTNAME: host,
        },
      },
      {
        name: "preview",
        cwd: "dev/preview",
        command: `expo start --port ${ports.preview}`,
        env: {
          ...EXPO_ENV,
          EXPO_PUBLIC_API_URL: `http://localhost:${ports.api}`,
        },
      },
    ],
    { killOthersOn: ["failure", "success"], prefixColors: "auto" },
  );
  await result.catch(() => {
    process.exitCode = 1;
  });
}

/** A signal sent to npm alone ends the shell between npm and this process, and goes no further. */
function stopWithParent(): void {
  const parent = process.ppid;
  setInterval(() => {
    if (process.ppid !== parent) process.kill(process.pid, "SIGTERM");
  }, 500).unref();
}
