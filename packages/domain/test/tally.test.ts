import { expect, test } from "vitest";

import { percentMet, reachesTarget } from "../chart/tally";

test.each([
  [10, 15, 67],
  [1, 8, 13],
  [23, 40, 58],
  [1, 3, 33],
  [0, 4, 0],
])("%i of %i rounds half up to %i percent", (met, marked, percent) => {
  expect(percentMet({ met, marked })).toBe(percent);
});

test("no marks give no percent", () => {
  expect(percentMet({ met: 0, marked: 0 })).toBeNull();
});

test("79.5% reaches an 80% target, because it shows as 80%", () => {
  expect(reachesTarget({ met: 35, marked: 44 }, 80)).toBe(true);
});

test("79% falls short of an 80% target", () => {
  expect(reachesTarget({ met: 15, marked: 19 }, 80)).toBe(false);
});
