import { z } from "zod";

import { LIMITS } from "./limits";
import { textUpTo } from "./text";
import { userSchema } from "./user";

export const emailSchema = textUpTo(LIMITS.email)
  .toLowerCase()
  .regex(z.regexes.unicodeEmail, "Enter a full e-mail address.");

const passwordSchema = z
  .string()
  .max(
    LIMITS.longestPassword,
    `Use ${LIMITS.longestPassword} characters or fewer.`,
  );

export const credentialsSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, "Enter your password."),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const passwordChangeSchema = z.object({
  currentPassword: passwordSchema.min(1, "Enter your current password."),
  newPassword: passwordSchema.min(
    LIMITS.shortestPassword,
    `Use at least ${LIMITS.shortestPassword} characters.`,
  ),
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const tokensSchema = z.object({
  accessToken: z.string().min(1),
  refreshToken: z.string().min(1),
});
export type Tokens = z.infer<typeof tokensSchema>;

export const signInReplySchema = tokensSchema.extend({ user: userSchema });
export type SignInReply = z.infer<typeof signInReplySchema>;
