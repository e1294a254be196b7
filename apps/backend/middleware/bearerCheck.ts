import type { MiddlewareHandler } from "hono";

import type { Queryable } from "@jotwren/database/connect";
import { signIns, users } from "@jotwren/database/schema/accounts";
import { eq, sql } from "drizzle-orm";

import type { SignedIn } from "../context";
import type { AccessTokens } from "../feature/auth/accessTokens";
import { userColumns } from "../feature/me/userQueries";
import { signedOut } from "../refusal";

/** Looks the sign-in up on every request, so that ending it ends its access tokens at once. */
export function bearerCheck(
  db: Queryable,
  accessTokens: AccessTokens,
): MiddlewareHandler<SignedIn> {
  const signedInUser = db
    .select(userColumns)
    .from(signIns)
    .innerJoin(users, eq(users.id, signIns.userId))
    .where(eq(signIns.id, sql.placeholder("signInId")))
    .prepare("signed_in_user");

  return async (c, next) => {
    const token = c.req.header("Authorization")?.match(/^Bearer +(\S+)$/i)?.[1];
    const signInId = token && accessTokens.signInIdOf(token);
    if (!signInId) throw signedOut();

    const [user] = await signedInUser.execute({ signInId });
    if (!user) throw signedOut();

    c.set("user", user);
    await next();
  };
}
