import { createHash } from "node:crypto";

import { hash, verify } from "@node-rs/argon2";

// Keyboards differ in how they encode an accented letter.
const PASSWORD_FORM = "NFKC";

export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize(PASSWORD_FORM));
}

/** Takes as long without a hash, so that timing does not tell which addresses have accounts. */
export async function passwordMatches(
  password: string,
  passwordHash: string | undefined,
): Promise<boolean> {
  if (passwordHash === undefined) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, password.normalize(PASSWORD_FORM));
}

export function sha256(text: string): string {
  return createHash("sha256").update(text).digest("hex");
}
