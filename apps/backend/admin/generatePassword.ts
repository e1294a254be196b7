import { randomInt } from "node:crypto";

// It is read off paper and typed on a phone, so no capitals and no look-alikes.
const ALPHABET = "abcdefghjkmnpqrstuvwxyz23456789";

function fourOf(make: () => string): string[] {
  return Array.from({ length: 4 }, make);
}

/** Such as "k7mp-x2vd-9qhn-r4tw": 79 bits. */
export function generatePassword(): string {
  const character = (): string => ALPHABET.charAt(randomInt(ALPHABET.length));
  return fourOf(() => fourOf(character).join("")).join("-");
}
