import { DrizzleQueryError } from "drizzle-orm";
import postgres from "postgres";

import { describeFailure } from "./failure";

const UNDEFINED_TABLE = "42P01";

/** A mistake by whoever runs the server. Its message says what to put right. */
export class OperatorError extends Error {}

/** A failure that the operator can mend is printed as a sentence, not a stack. */
export async function runEntryPoint(
  command: () => Promise<unknown>,
): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(explain(error));
    process.exitCode = 1;
  }
}

function explain(error: unknown): string {
  if (error instanceof OperatorError) return error.message;
  if (!(error instanceof Error)) throw error;

  const { code } = describeFailure(error);
  if (code === undefined) throw error;
  if (code === UNDEFINED_TABLE) {
    return "The database has no tables yet. Run `npm run db:migrate`.";
  }
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof postgres.PostgresError
    ? `PostgreSQL at DATABASE_URL refused: ${cause.message}`
    : `PostgreSQL did not answer (${code}). Check DATABASE_URL.`;
}
