import { expect, test } from "vitest";

import { emailSchema } from "../signIn";
import { cleanText, foldName, textLength, textUpTo } from "../text";

test.each([
  ["outer spaces", " \n Sam R.\u00a0"],
  ["NUL", "Sam\u0000 R."],
  ["a lone surrogate", "Sam R.\ud83d"],
  ["dictation's placeholder", "Sam R. \ufffc"],
])("cleaning drops %s", (_, typed) => {
  expect(cleanText(typed)).toBe("Sam R.");
});

test.each([
  "Élodie Ñ.",
  "李小龙",
  "نور",
  "Great day 👩🏽‍🏫",
  "One\nTwo",
  "<b>=1+1</b>",
])("cleaning keeps %j", (text) => {
  expect(cleanText(text)).toBe(text);
});

test("an emoji counts as one character on the counter", () => {
  expect(textLength("😀😀😀")).toBe(3);
});

test("an emoji counts as one character against a limit", () => {
  expect(textUpTo(3).parse("😀😀😀")).toBe("😀😀😀");
});

test("text over its limit is refused, not cut", () => {
  expect(textUpTo(3).safeParse("four").error.issues[0].message).toBe(
    "Shorten this to 3 characters or fewer.",
  );
});

test.each([
  ["Élodie Ñ.", "elodie n."],
  ["Liam  O’B.", "liam o'b."],
])("%j is found by %j", (name, typed) => {
  expect(foldName(name)).toBe(foldName(typed));
});

test("an e-mail address is read however it is cased or padded", () => {
  expect(emailSchema.parse(" Teacher@School.example ")).toBe(
    "teacher@school.example",
  );
});
