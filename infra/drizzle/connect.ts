import type { PgDatabase } from "drizzle-orm/pg-core";
import {
  drizzle,
  type PostgresJsDatabase,
  type PostgresJsQueryResultHKT,
} from "drizzle-orm/postgres-js";
import postgres from "postgres";

export type Database = PostgresJsDatabase & { $client: postgres.Sql };

/** The database, or a transaction on it. */
export type Queryable = PgDatabase<PostgresJsQueryResultHKT>;

/** Connections open on first use. `db.$client.end()` closes them. */
export function connectDatabase(url: string): Database {
  const client = postgres(url, {
    connect_timeout: 5,
    connection: { TimeZone: "UTC", DateStyle: "ISO" },
    // The default prints notices, which can quote a row.
    onnotice: () => {},
  });
  return drizzle({ client });
}
