import { expect, test } from "vitest";

import { progressWeeks } from "../chart/progressWeeks";

const THIS_MONDAY = "2027-01-04";
const LATEST_SIX = [
  "2026-11-30",
  "2026-12-07",
  "2026-12-14",
  "2026-12-21",
  "2026-12-28",
  "2027-01-04",
];

test.each(LATEST_SIX)(
  "the strip holds the latest six weeks while %s is shown",
  (monday) => {
    expect(progressWeeks(monday, THIS_MONDAY)).toEqual(LATEST_SIX);
  },
);

test("going back past the strip turns it to the six weeks before", () => {
  expect(progressWeeks("2026-11-23", THIS_MONDAY).at(-1)).toBe("2026-11-23");
});
