import { fileURLToPath } from "node:url";

import { migrate } from "drizzle-orm/postgres-js/migrator";

import type { Database } from "./connect";

const migrationsFolder = fileURLToPath(new URL("migrations", import.meta.url));

export function migrateDatabase(db: Database): Promise<void> {
  return migrate(db, { migrationsFolder });
}
