import type { Queryable } from "@jotwren/database/connect";
import { users } from "@jotwren/database/schema/accounts";
import type { SettingStamps } from "@jotwren/domain/settingsMerge";
import type { User } from "@jotwren/domain/user";
import { eq, type SQL } from "drizzle-orm";

import { signedOut } from "../../refusal";

/** Named one by one, so that no secret reaches a reply by being added to the table. */
export const userColumns = {
  id: users.id,
  email: users.email,
  displayName: users.displayName,
  schoolYearStart: users.schoolYearStart,
  schoolYearEnd: users.schoolYearEnd,
  reminderOn: users.reminderOn,
  reminderTime: users.reminderTime,
  studentLimit: users.studentLimit,
  deletionRequestedAt: users.deletionRequestedAt,
  updatedAt: users.updatedAt,
};

export async function findPasswordHash(
  db: Queryable,
  email: string,
): Promise<string | undefined> {
  const [user] = await db
    .select({ passwordHash: users.passwordHash })
    .from(users)
    .where(eq(users.email, email));
  return user?.passwordHash;
}

// A transaction that also locks students locks the user first, or two could deadlock.
async function lockUser(tx: Queryable, where: SQL): Promise<User | undefined> {
  const [user] = await tx
    .select(userColumns)
    .from(users)
    .where(where)
    .for("no key update");
  return user;
}

export function lockUserByEmail(
  tx: Queryable,
  email: string,
): Promise<User | undefined> {
  return lockUser(tx, eq(users.email, email));
}

/** The account may have been deleted since the bearer check. */
export async function lockSignedInUser(
  tx: Queryable,
  userId: string,
): Promise<User> {
  const user = await lockUser(tx, eq(users.id, userId));
  if (!user) throw signedOut();
  return user;
}

export async function findSettingStamps(
  tx: Queryable,
  userId: string,
): Promise<SettingStamps> {
  const [user] = await tx
    .select({ stamps: users.settingStamps })
    .from(users)
    .where(eq(users.id, userId));
  return user?.stamps ?? {};
}

export async function storeUser(
  tx: Queryable,
  user: User & { settingStamps?: SettingStamps },
): Promise<void> {
  await tx.update(users).set(user).where(eq(users.id, user.id));
}
