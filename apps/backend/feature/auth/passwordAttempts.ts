import type { Queryable } from "@jotwren/database/connect";
import { passwordAttempts } from "@jotwren/database/schema/accounts";
import { eq, lte, sql } from "drizzle-orm";

import type { Deps } from "../../context";
import { Refusal } from "../../refusal";
import { sha256 } from "./secrets";

const ATTEMPTS_ALLOWED = 10;
const WINDOW_MS = 15 * 60 * 1000;

/** Called before the password is checked, so that parallel guesses cannot all slip under the limit. */
export async function countAttempt(
  { db, clock }: Deps,
  email: string,
): Promise<void> {
  const now = clock.now();
  await db
    .delete(passwordAttempts)
    .where(lte(passwordAttempts.expiresAt, now.toISOString()));

  const [attempts] = await db
    .insert(passwordAttempts)
    .values({
      emailHash: sha256(email),
      count: 1,
      expiresAt: new Date(now.getTime() + WINDOW_MS).toISOString(),
    })
    .onConflictDoUpdate({
      target: passwordAttempts.emailHash,
      set: { count: sql`${passwordAttempts.count} + 1` },
    })
    .returning();

  if (attempts && attempts.count > ATTEMPTS_ALLOWED) {
    throw tooManyAttempts(Date.parse(attempts.expiresAt) - now.getTime());
  }
}

export async function forgetAttempts(
  db: Queryable,
  email: string,
): Promise<void> {
  await db
    .delete(passwordAttempts)
    .where(eq(passwordAttempts.emailHash, sha256(email)));
}

function tooManyAttempts(waitMs: number): Refusal {
  const seconds = Math.ceil(waitMs / 1000);
  const minutes = Math.ceil(seconds / 60);
  const wait = minutes === 1 ? "a minute" : `${minutes} minutes`;
  return new Refusal(
    "rate_limited",
    `Too many wrong passwords. Try again in ${wait}.`,
    { "Retry-After": String(seconds) },
  );
}
