import { idSchema } from "@jotwren/domain/record";
import { createSigner, createVerifier } from "fast-jwt";
import { z } from "zod";

import type { Clock } from "../../context";

const LIFETIME_SECONDS = 15 * 60;

const claimsSchema = z.object({ sid: idSchema, exp: z.number() });

export type AccessTokens = {
  issue(signInId: string): string;
  /** Null when the token is malformed, forged or out of date. */
  signInIdOf(token: string): string | null;
};

export function createAccessTokens(key: string, clock: Clock): AccessTokens {
  // The library would read the system's time, so expiry is set and checked here.
  const sign = createSigner({ key, algorithm: "HS256", noTimestamp: true });
  const verify = createVerifier({
    key,
    algorithms: ["HS256"],
    ignoreExpiration: true,
  });
  const nowInSeconds = (): number => Math.floor(clock.now().getTime() / 1000);

  return {
    issue(signInId) {
      return sign({ sid: signInId, exp: nowInSeconds() + LIFETIME_SECONDS });
    },
    signInIdOf(token) {
      try {
        const { sid, exp } = claimsSchema.parse(verify(token));
        return exp > nowInSeconds() ? sid : null;
      } catch {
        return null;
      }
    },
  };
}
