import { describe, expect, test } from "vitest";

import { goalWriteSchema } from "../chart/chart";
import { dayCommentWriteSchema } from "../chart/dayRecords";
import { studentWriteSchema } from "../student";

describe.each([
  ["a student's name", studentWriteSchema.shape.displayName, 40],
  ["a goal", goalWriteSchema.shape.label, 80],
  ["a day comment", dayCommentWriteSchema.shape.text, 300],
])("%s", (_, schema, limit) => {
  test(`takes ${limit} characters`, () => {
    expect(schema.safeParse("a".repeat(limit)).success).toBe(true);
  });

  test("refuses one more", () => {
    expect(schema.safeParse("a".repeat(limit + 1)).success).toBe(false);
  });
});
