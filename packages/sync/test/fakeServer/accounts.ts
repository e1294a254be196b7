import { DEFAULTS } from "@jotwren/domain/limits";
import type { Credentials, PasswordChange } from "@jotwren/domain/signIn";
import type { User } from "@jotwren/domain/user";

import { nextId } from "../fakeIds";
import { refuse } from "./refusals";

const ACCESS_TOKEN_MS = 15 * 60 * 1000;

export function createAccounts(now: () => Date) {
  const passwords = new Map<User, string>();
  const signIns = new Map<string, User>();
  const accessTokens = new Map<
    string,
    { refreshToken: string; issuedAt: number }
  >();

  function signedInAs(refreshToken: string) {
    return (
      signIns.get(refreshToken) ?? refuse("unauthorized", "Sign in again.")
    );
  }

  function refresh(refreshToken: string) {
    signedInAs(refreshToken);
    const accessToken = `access-${nextId()}`;
    accessTokens.set(accessToken, { refreshToken, issuedAt: now().getTime() });
    return { accessToken };
  }

  function startSignIn(user: User) {
    const refreshToken = `refresh-${nextId()}`;
    signIns.set(refreshToken, user);
    return { ...refresh(refreshToken), refreshToken, user };
  }

  function endSignIns({ id }: { id: string }) {
    for (const [refreshToken, user] of signIns) {
      if (user.id === id) signIns.delete(refreshToken);
    }
  }

  return {
    refresh,
    endSignIns,
    expireAccessTokens: () => accessTokens.clear(),

    add(
      fields: Partial<User> & Pick<User, "email" | "displayName">,
      password: string,
    ) {
      const user: User = {
        id: nextId(),
        schoolYearStart: null,
        schoolYearEnd: null,
        reminderOn: false,
        reminderTime: DEFAULTS.reminderTime,
        studentLimit: DEFAULTS.studentLimit,
        deletionRequestedAt: null,
        updatedAt: null,
        ...fields,
      };
      passwords.set(user, password);
      return user;
    },

    find({ id }: { id: string }) {
      const user = [...passwords.keys()].find((each) => each.id === id);
      if (!user) throw new Error(`No user has the id ${id}.`);
      return user;
    },

    userOf(accessToken: string) {
      const token = accessTokens.get(accessToken);
      const isFresh =
        token && now().getTime() < token.issuedAt + ACCESS_TOKEN_MS;
      return signedInAs(isFresh ? token.refreshToken : "");
    },

    logIn({ email, password }: Credentials) {
      const user = [...passwords.keys()].find((each) => each.email === email);
      if (!user || passwords.get(user) !== password) {
        refuse("unauthorized", "That e-mail or password isn't right.");
      }
      return startSignIn(user);
    },

    logOut(refreshToken: string) {
      signIns.delete(refreshToken);
      return { ok: true };
    },

    changePassword(
      user: User,
      { currentPassword, newPassword }: PasswordChange,
    ) {
      if (passwords.get(user) !== currentPassword) {
        refuse("invalid", "currentPassword: That isn't your current password.");
      }
      passwords.set(user, newPassword);
      endSignIns(user);
      return startSignIn(user);
    },
  };
}
