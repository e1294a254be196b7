import { OperatorError } from "@jotwren/backend/command";
import { connectDatabase } from "@jotwren/database/connect";
import postgres from "postgres";

const ADDRESS = /^postgres(ql)?:\/\/[^/]*\/\w/;
const ADVICE =
  "Set DATABASE_URL, in the environment or in .env, to postgres://USER:PASSWORD@HOST:PORT/NAME.";

export async function createDatabaseIfMissing(address: string): Promise<void> {
  if (!ADDRESS.test(address) || !URL.canParse(address)) {
    throw new OperatorError(`The database's address can't be read.\n${ADVICE}`);
  }
  const url = new URL(address);
  const name = url.pathname.slice(1);
  url.pathname = "postgres";

  const sql = connectDatabase(url.href).$client;
  try {
    const found = await sql`select from pg_database where datname = ${name}`;
    if (found.count === 0) await sql`create database ${sql(name)}`;
  } catch (error) {
    const fault =
      error instanceof postgres.PostgresError
        ? `refused: ${error.message}.`
        : "does not answer. Is it running?";
    throw new OperatorError(`PostgreSQL at ${url.host} ${fault}\n${ADVICE}`);
  } finally {
    await sql.end();
  }
}
