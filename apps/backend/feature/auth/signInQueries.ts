import type { Queryable } from "@jotwren/database/connect";
import { signIns, users } from "@jotwren/database/schema/accounts";
import { and, eq, gt, lte } from "drizzle-orm";

import { sha256 } from "./secrets";

const IDLE_LIFETIME_MS = 90 * 24 * 60 * 60 * 1000;

type NewSignIn = { id: string; userId: string; refreshToken: string };

function expiryFrom(now: Date): string {
  return new Date(now.getTime() + IDLE_LIFETIME_MS).toISOString();
}

/** Also clears away the user's expired sign-ins, since nothing else would. */
export async function insertSignIn(
  db: Queryable,
  { id, userId, refreshToken }: NewSignIn,
  now: Date,
): Promise<void> {
  const expired = lte(signIns.expiresAt, now.toISOString());
  await db.delete(signIns).where(and(eq(signIns.userId, userId), expired));
  await db.insert(signIns).values({
    id,
    userId,
    refreshTokenHash: sha256(refreshToken),
    expiresAt: expiryFrom(now),
  });
}

/** Gives the sign-in's id, unless it has ended. */
export async function extendSignIn(
  db: Queryable,
  refreshToken: string,
  now: Date,
): Promise<string | undefined> {
  const [signIn] = await db
    .update(signIns)
    .set({ expiresAt: expiryFrom(now) })
    .where(
      and(
        eq(signIns.refreshTokenHash, sha256(refreshToken)),
        gt(signIns.expiresAt, now.toISOString()),
      ),
    )
    .returning({ id: signIns.id });
  return signIn?.id;
}

export async function endSignIn(
  db: Queryable,
  refreshToken: string,
): Promise<void> {
  await db
    .delete(signIns)
    .where(eq(signIns.refreshTokenHash, sha256(refreshToken)));
}

/** Ends every sign-in that was made with the old password. */
export async function replacePassword(
  tx: Queryable,
  userId: string,
  passwordHash: string,
): Promise<void> {
  await tx.update(users).set({ passwordHash }).where(eq(users.id, userId));
  await tx.delete(signIns).where(eq(signIns.userId, userId));
}
