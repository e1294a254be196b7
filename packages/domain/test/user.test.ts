import { expect, test } from "vitest";

import { findSchoolYearProblem } from "../user";

const TODAY = "2026-10-07";

test.each([
  ["starts tomorrow", "2026-10-08", null, "schoolYearStart"],
  ["ends on the day it starts", "2026-08-24", "2026-08-24", "schoolYearEnd"],
  ["ends before it starts", "2026-08-24", "2026-06-10", "schoolYearEnd"],
])(
  "a school year that %s is refused",
  (_, schoolYearStart, schoolYearEnd, field) => {
    expect(
      findSchoolYearProblem({ schoolYearStart, schoolYearEnd }, TODAY).field,
    ).toBe(field);
  },
);

test.each([
  ["starts today", TODAY, null],
  ["has ended", "2025-08-24", "2026-06-10"],
  ["has only an end", null, "2027-06-10"],
])("a school year that %s is allowed", (_, schoolYearStart, schoolYearEnd) => {
  expect(
    findSchoolYearProblem({ schoolYearStart, schoolYearEnd }, TODAY),
  ).toBeNull();
});
