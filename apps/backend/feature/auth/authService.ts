import { randomBytes, randomUUID } from "node:crypto";

import type { Queryable } from "@jotwren/database/connect";
import type {
  Credentials,
  PasswordChange,
  SignInReply,
} from "@jotwren/domain/signIn";
import type { User } from "@jotwren/domain/user";

import type { Deps } from "../../context";
import { invalid, Refusal } from "../../refusal";
import { findPasswordHash, lockUserByEmail } from "../me/userQueries";
import type { AccessTokens } from "./accessTokens";
import { countAttempt, forgetAttempts } from "./passwordAttempts";
import { hashPassword, passwordMatches } from "./secrets";
import { insertSignIn, replacePassword } from "./signInQueries";

export type AuthDeps = Deps & { accessTokens: AccessTokens };

export async function logIn(
  deps: AuthDeps,
  credentials: Credentials,
): Promise<SignInReply> {
  const reply = await ifPasswordMatches(deps, credentials, (tx, user) =>
    startSignIn(deps, tx, user),
  );
  if (!reply) {
    throw new Refusal("unauthorized", "That e-mail or password isn't right.");
  }
  return reply;
}

export async function changePassword(
  deps: AuthDeps,
  { email }: User,
  { currentPassword, newPassword }: PasswordChange,
): Promise<SignInReply> {
  const credentials = { email, password: currentPassword };
  const reply = await ifPasswordMatches(deps, credentials, async (tx, user) => {
    await replacePassword(tx, user.id, await hashPassword(newPassword));
    return startSignIn(deps, tx, user);
  });
  // A 401 would make the phone sign the user out.
  if (!reply) {
    throw invalid("currentPassword", "That isn't your current password.");
  }
  return reply;
}

async function ifPasswordMatches(
  deps: Deps,
  { email, password }: Credentials,
  signIn: (tx: Queryable, user: User) => Promise<SignInReply>,
): Promise<SignInReply | null> {
  await countAttempt(deps, email);
  const checkedHash = await findPasswordHash(deps.db, email);
  if (!(await passwordMatches(password, checkedHash))) return null;

  return deps.db.transaction(async (tx) => {
    // The check is slow, and the password may have been reset meanwhile.
    const user = await lockUserByEmail(tx, email);
    const currentHash = await findPasswordHash(tx, email);
    if (!user || currentHash !== checkedHash) return null;

    await forgetAttempts(tx, email);
    return signIn(tx, user);
  });
}

async function startSignIn(
  { clock, accessTokens }: AuthDeps,
  tx: Queryable,
  user: User,
): Promise<SignInReply> {
  const id = randomUUID();
  const refreshToken = randomBytes(32).toString("base64url");
  await insertSignIn(tx, { id, userId: user.id, refreshToken }, clock.now());
  return { accessToken: accessTokens.issue(id), refreshToken, user };
}
