import fc from "fast-check";
import { afterEach, describe, expect, test, vi } from "vitest";

import {
  dayOf,
  daySchema,
  isSchoolDay,
  loggableDays,
  mondayOf,
  schoolDaysOf,
  shiftDay,
  weeksBetween,
} from "../days";
import { inEachTimeZone } from "./timeZones";

const SEEDED = { seed: 20261005, numRuns: 1000 };
const DAY_MS = 86_400_000;

const dayNumber = fc.integer({ min: 20_000, max: 21_500 });
const utcDay = (number) => new Date(number * DAY_MS).toISOString().slice(0, 10);
const anyDay = dayNumber.map(utcDay);

describe("a day is the phone's own", () => {
  afterEach(() => vi.unstubAllEnvs());

  test.each([
    ["America/Los_Angeles", "2026-10-08T20:25:00-07:00"],
    ["Australia/Sydney", "2026-10-08T08:30:00+11:00"],
  ])("in %s at %s", (zone, instant) => {
    vi.stubEnv("TZ", zone);

    expect(dayOf(new Date(instant))).toBe("2026-10-08");
  });
});

test.each(["2026-02-31", "2026-1-5", "10/05/2026", "0000-01-01", ""])(
  "%j is not a day",
  (text) => {
    expect(daySchema.safeParse(text).success).toBe(false);
  },
);

test.each([
  ["Saturday", "2026-10-10"],
  ["Sunday", "2026-10-11"],
])("%s belongs to the week just ended", (_, day) => {
  expect(mondayOf(day)).toBe("2026-10-05");
});

test("logging goes back to the school year's start", () => {
  expect(loggableDays("2026-08-24", "2026-10-07")).toEqual({
    from: "2026-08-24",
    to: "2026-10-07",
  });
});

test("without a school year, logging goes back 365 days", () => {
  expect(loggableDays(null, "2026-10-07").from).toBe("2025-10-07");
});

test("a school year that starts on this phone's tomorrow leaves today open", () => {
  expect(loggableDays("2026-10-08", "2026-10-07").from).toBe("2026-10-07");
});

inEachTimeZone(() => {
  test("shifting a day agrees with the calendar", () => {
    fc.assert(
      fc.property(
        dayNumber,
        fc.integer({ min: -400, max: 400 }),
        (number, days) => {
          expect(shiftDay(utcDay(number), days)).toBe(utcDay(number + days));
        },
      ),
      SEEDED,
    );
  });

  test("a school week runs from Monday to Friday", () => {
    fc.assert(
      fc.property(anyDay, (day) => {
        const weekdays = schoolDaysOf(mondayOf(day)).map((each) =>
          new Date(each).getUTCDay(),
        );

        expect(weekdays).toEqual([1, 2, 3, 4, 5]);
      }),
      SEEDED,
    );
  });

  test("a day is in its own school week unless it is on a weekend", () => {
    fc.assert(
      fc.property(anyDay, (day) => {
        expect(schoolDaysOf(mondayOf(day)).includes(day)).toBe(
          isSchoolDay(day),
        );
      }),
      SEEDED,
    );
  });

  test("weeks are counted whole across a change of the clocks", () => {
    fc.assert(
      fc.property(anyDay, fc.integer({ min: 1, max: 60 }), (day, weeks) => {
        const monday = mondayOf(day);

        expect(weeksBetween(monday, shiftDay(monday, 7 * weeks))).toBe(weeks);
      }),
      SEEDED,
    );
  });
});
