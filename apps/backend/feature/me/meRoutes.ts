import { Hono } from "hono";

import { zValidator } from "@hono/zod-validator";
import { passwordChangeSchema } from "@jotwren/domain/signIn";
import { settingsChangeSchema } from "@jotwren/domain/user";

import type { SignedIn } from "../../context";
import { refuseInvalid } from "../../middleware/validation";
import { type AuthDeps, changePassword } from "../auth/authService";
import { changeSettings, requestDeletion } from "./meService";

export function meRoutes(deps: AuthDeps): Hono<SignedIn> {
  return new Hono<SignedIn>()
    .get("/me", (c) => c.json(c.get("user")))
    .patch(
      "/me",
      zValidator("json", settingsChangeSchema, refuseInvalid),
      async (c) => {
        const change = c.req.valid("json");
        return c.json(await changeSettings(deps, c.get("user").id, change));
      },
    )
    .post("/me/deletion-request", async (c) =>
      c.json(await requestDeletion(deps, c.get("user").id)),
    )
    .post(
      "/me/password",
      zValidator("json", passwordChangeSchema, refuseInvalid),
      async (c) =>
        c.json(await changePassword(deps, c.get("user"), c.req.valid("json"))),
    );
}
