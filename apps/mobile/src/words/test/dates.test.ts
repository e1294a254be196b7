import { clockTime, loggedAt, weekSpanWithYear } from "../dates";

test.each([
  ["2026-10-05", "Oct 5 – 9, 2026"],
  ["2026-09-28", "Sep 28 – Oct 2, 2026"],
  ["2026-12-28", "Dec 28, 2026 – Jan 1, 2027"],
])("the week of %s is shared as %s", (monday, span) => {
  expect(weekSpanWithYear(monday)).toBe(span);
});

test("a back-dated record shows the day on which it was really logged", () => {
  const instant = new Date("2026-10-08T09:12").toISOString();

  expect(loggedAt(instant, "2026-10-05")).toBe("Oct 8, 9:12 AM");
});

test("a reminder's time reads as on a clock", () => {
  expect(clockTime("15:30")).toBe("3:30 PM");
});
