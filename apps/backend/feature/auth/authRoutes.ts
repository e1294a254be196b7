import { Hono } from "hono";

import { zValidator } from "@hono/zod-validator";
import { credentialsSchema, tokensSchema } from "@jotwren/domain/signIn";

import { refuseInvalid } from "../../middleware/validation";
import { signedOut } from "../../refusal";
import { type AuthDeps, logIn } from "./authService";
import { endSignIn, extendSignIn } from "./signInQueries";

const refreshTokenInBody = zValidator(
  "json",
  tokensSchema.pick({ refreshToken: true }),
  refuseInvalid,
);

export function authRoutes(deps: AuthDeps): Hono {
  const { db, clock, accessTokens } = deps;

  return new Hono()
    .post(
      "/auth/login",
      zValidator("json", credentialsSchema, refuseInvalid),
      async (c) => c.json(await logIn(deps, c.req.valid("json"))),
    )
    .post("/auth/refresh", refreshTokenInBody, async (c) => {
      // The refresh token is not rotated: a lost reply would sign the user out.
      const { refreshToken } = c.req.valid("json");
      const signInId = await extendSignIn(db, refreshToken, clock.now());
      if (!signInId) throw signedOut();
      return c.json({ accessToken: accessTokens.issue(signInId) });
    })
    .post("/auth/logout", refreshTokenInBody, async (c) => {
      await endSignIn(db, c.req.valid("json").refreshToken);
      return c.json({ ok: true });
    });
}
