import type { Queryable } from "@jotwren/database/connect";
import { signIns, users } from "@jotwren/database/schema/accounts";
import type { User } from "@jotwren/domain/user";
import { isNotNull } from "drizzle-orm";

import { OperatorError } from "../command";
import { forgetAttempts } from "../feature/auth/passwordAttempts";
import { hashPassword } from "../feature/auth/secrets";
import { replacePassword } from "../feature/auth/signInQueries";
import { lockUserByEmail, userColumns } from "../feature/me/userQueries";

type NewUser = { email: string; displayName: string; password: string };

export async function addUser(
  db: Queryable,
  { email, displayName, password }: NewUser,
): Promise<User> {
  const [user] = await db
    .insert(users)
    .values({ email, displayName, passwordHash: await hashPassword(password) })
    .onConflictDoNothing()
    .returning(userColumns);
  if (!user) throw new OperatorError(`${email} already has an account.`);

  // They may have tried to sign in before the account was there.
  await forgetAttempts(db, email);
  return user;
}

export async function lockAccount(tx: Queryable, email: string): Promise<User> {
  const user = await lockUserByEmail(tx, email);
  if (!user) throw new OperatorError(`${email} has no account.`);
  return user;
}

export async function resetPassword(
  db: Queryable,
  email: string,
  password: string,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await db.transaction(async (tx) => {
    const user = await lockAccount(tx, email);
    await replacePassword(tx, user.id, passwordHash);
    await forgetAttempts(tx, email);
  });
}

export function listDeletionRequests(db: Queryable): Promise<User[]> {
  return db
    .select(userColumns)
    .from(users)
    .where(isNotNull(users.deletionRequestedAt))
    .orderBy(users.deletionRequestedAt);
}

/** Gives the number of sign-ins that it ended. */
export async function signOutAll(db: Queryable): Promise<number> {
  const { count } = await db.delete(signIns);
  return count;
}
