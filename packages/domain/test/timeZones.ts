import { afterAll, beforeAll, describe, vi } from "vitest";

// Santiago moves its clocks at midnight, so on one day a year it has no 00:00.
const TIME_ZONES = [
  "UTC",
  "America/Los_Angeles",
  "Australia/Sydney",
  "America/Santiago",
];

export function inEachTimeZone(tests) {
  describe.each(TIME_ZONES)("in %s", (zone) => {
    beforeAll(() => {
      vi.stubEnv("TZ", zone);
    });
    afterAll(() => vi.unstubAllEnvs());
    tests();
  });
}
