import { connectDatabase, type Database } from "@jotwren/database/connect";
import { z } from "zod";

import { OperatorError } from "./command";

const SHORTEST_SECRET = 32;
const SECRET_MESSAGE = `must be ${SHORTEST_SECRET} characters or more. Make one with: openssl rand -hex 32`;
const URL_MESSAGE = "must look like postgres://USER:PASSWORD@HOST:5432/NAME";
const PORT_MESSAGE = "must be a port number, such as 3000";

const databaseConfigSchema = z.object({
  DATABASE_URL: z
    .string(URL_MESSAGE)
    .trim()
    .regex(/^postgres(ql)?:\/\/./, URL_MESSAGE),
});

export const serverConfigSchema = databaseConfigSchema.extend({
  JWT_SECRET: z
    .string(SECRET_MESSAGE)
    .trim()
    .min(SHORTEST_SECRET, SECRET_MESSAGE),
  PORT: z
    .string()
    .trim()
    .regex(/^\d+$/, PORT_MESSAGE)
    .transform(Number)
    .pipe(z.int(PORT_MESSAGE).max(65_535, PORT_MESSAGE))
    .default(3000),
});

/** Names every setting at fault, and never prints a value. */
export function readConfig<Config>(
  schema: z.ZodType<Config>,
  env: NodeJS.ProcessEnv,
): Config {
  const result = schema.safeParse(env);
  if (result.success) return result.data;

  const faults = result.error.issues.map(
    ({ path, message }) => `${path.join(".")} ${message}`,
  );
  throw new OperatorError(faults.join("\n"));
}

/** For a command that does one job and exits. */
export async function withConfiguredDatabase<Result>(
  job: (db: Database) => Promise<Result>,
): Promise<Result> {
  const { DATABASE_URL } = readConfig(databaseConfigSchema, process.env);
  const db = connectDatabase(DATABASE_URL);
  try {
    return await job(db);
  } finally {
    await db.$client.end();
  }
}
