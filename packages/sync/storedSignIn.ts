import type { SignInReply, Tokens } from "@jotwren/domain/signIn";
import { type User, userSchema } from "@jotwren/domain/user";

import type { SyncPorts } from "./ports";
import {
  cachePrefix,
  openJsonStorage,
  queuePrefix,
  throwStorageProblem,
  USER_KEY,
} from "./storage";

type SignIn =
  | { status: "signedIn"; user: User; tokens: Tokens }
  | { status: "signedOut"; expired: { email: string; unsent: number } | null };

/**
 * A stored user with tokens is signed in, and one without them has expired. Every change
 * clears the tokens first and writes them last, so a kill never pairs them with the wrong data.
 */
type StoredSignIn = {
  read(): Promise<SignIn>;
  /** Drops that user's cache and keeps their queue. */
  begin(reply: SignInReply): Promise<void>;
  expire(): Promise<void>;
  erase(userId: string): Promise<void>;
};

export function storedSignIn(
  ports: Pick<SyncPorts, "storage" | "tokens">,
): StoredSignIn {
  const storage = openJsonStorage(ports.storage);

  function clearTokens(): Promise<void> {
    return ports.tokens.clear().catch(throwStorageProblem);
  }

  async function removeUnder(prefix: string): Promise<void> {
    const keys = await storage.keysUnder(prefix);
    if (keys.length > 0) await storage.remove(keys);
  }

  return {
    async read() {
      // On iOS, tokens outlive a reinstall. Without a stored user they mean nothing.
      const user = await storage.read(USER_KEY, userSchema);
      if (!user) return { status: "signedOut", expired: null };

      const tokens = await ports.tokens.read().catch(throwStorageProblem);
      if (tokens) return { status: "signedIn", user, tokens };

      await removeUnder(cachePrefix(user.id));
      const { length: unsent } = await storage.keysUnder(queuePrefix(user.id));
      return { status: "signedOut", expired: { email: user.email, unsent } };
    },

    async begin({ user, ...tokens }) {
      await clearTokens();
      await removeUnder(cachePrefix(user.id));
      await storage.write(USER_KEY, user);
      await ports.tokens.write(tokens).catch(throwStorageProblem);
    },

    expire: clearTokens,

    async erase(userId) {
      await clearTokens();
      await removeUnder(queuePrefix(userId));
      await removeUnder(cachePrefix(userId));
      await storage.remove([USER_KEY]);
    },
  };
}
