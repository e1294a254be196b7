import { expect, test } from "vitest";

import { noteContentSchema } from "../note";

const concern = { kind: "concern", text: "Left the room.", date: "2026-10-07" };
const tough = { ...concern, tough: true, intensity: "low" };

function refusedFields(note) {
  return (
    noteContentSchema
      .safeParse(note)
      .error?.issues.map((issue) => issue.path[0]) ?? []
  );
}

test.each(["growth", "observation", "concern"])(
  "text is required for %s",
  (kind) => {
    expect(refusedFields({ ...concern, kind, text: "  " })).toEqual(["text"]);
  },
);

test("a one-touch Win needs no text", () => {
  expect(refusedFields({ ...concern, kind: "win", text: "" })).toEqual([]);
});

test("a tough moment needs an intensity", () => {
  expect(refusedFields({ ...tough, intensity: null })).toEqual(["intensity"]);
});

test.each(["concern", "observation"])("%s can be a tough moment", (kind) => {
  expect(refusedFields({ ...tough, kind })).toEqual([]);
});

test.each(["win", "growth"])("%s cannot be a tough moment", (kind) => {
  expect(refusedFields({ ...tough, kind })).toEqual(["tough"]);
});

test.each(["text", "before", "after"])("%s takes 500 characters", (field) => {
  expect(refusedFields({ ...tough, [field]: "a".repeat(500) })).toEqual([]);
});

test.each(["text", "before", "after"])("%s refuses 501 characters", (field) => {
  expect(refusedFields({ ...tough, [field]: "a".repeat(501) })).toEqual([
    field,
  ]);
});

test("a note that is not tough has no tough-moment details", () => {
  expect(refusedFields({ ...concern, before: "A fire drill" })).toEqual([
    "before",
  ]);
});

test("a detail left blank is stored as null", () => {
  expect(noteContentSchema.parse({ ...tough, before: " " }).before).toBeNull();
});
