import { z } from "zod";

// With the u flag the range matches only surrogates that have lost their pair.
// U+FFFC is the placeholder that iOS dictation leaves behind.
const DEBRIS = /[\uD800-\uDFFF\uFFFC]/gu;

/** Drops outer spaces, dictation debris and what PostgreSQL cannot store. */
export function cleanText(text: string): string {
  return text.replace(DEBRIS, "").replaceAll("\0", "").trim();
}

/** The length that a limit is held against. */
export function textLength(text: string): number {
  return [...cleanText(text)].length;
}

export function tooLongMessage(limit: number): string {
  return `Shorten this to ${limit} characters or fewer.`;
}

export function textUpTo(limit: number): z.ZodString {
  return z.string().overwrite(cleanText).max(limit, tooLongMessage(limit));
}

/** The form in which names are compared: blind to case, accents and extra spaces. */
export function foldName(name: string): string {
  return cleanText(name)
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, " ")
    .toLowerCase();
}
