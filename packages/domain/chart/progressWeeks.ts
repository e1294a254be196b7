import { type Day, shiftDay, weeksBetween } from "../days";

const WEEKS_SHOWN = 6;

/**
 * The Mondays of the progress strip, oldest first. Weeks are paged in sixes back from this one,
 * so that the strip holds still while the user moves between the weeks on it.
 */
export function progressWeeks(shownMonday: Day, thisMonday: Day): Day[] {
  const page = Math.floor(weeksBetween(shownMonday, thisMonday) / WEEKS_SHOWN);
  const oldestWeeksBack = (page + 1) * WEEKS_SHOWN - 1;
  return Array.from({ length: WEEKS_SHOWN }, (_, index) =>
    shiftDay(thisMonday, 7 * (index - oldestWeeksBack)),
  );
}
