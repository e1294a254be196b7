import { type Day, loggableDays } from "@jotwren/domain/days";
import { isStampAhead } from "@jotwren/domain/refusal";
import type { User } from "@jotwren/domain/user";

import type { Clock } from "../context";
import { invalid, Refusal } from "../refusal";

const DAY_MS = 24 * 60 * 60 * 1000;

type Stamped = { updatedAt: string };
export type DatedWrite = Stamped & { date: Day };

export function utcDayOf(instant: string | number): Day {
  return new Date(instant).toISOString().slice(0, "YYYY-MM-DD".length);
}

/** The server cannot know a phone's day, only that it is within one of the UTC day. */
export function latestToday(clock: Clock): Day {
  return utcDayOf(clock.now().getTime() + DAY_MS);
}

/** The later stamp wins. An equal one is a retry, and changes nothing. */
export function isLater(write: Stamped, stored: Stamped): boolean {
  return write.updatedAt > stored.updatedAt;
}

export function checkStamp(write: Stamped, clock: Clock): void {
  if (isStampAhead(write.updatedAt, clock.now())) {
    throw new Refusal(
      "clock_ahead",
      "This phone's clock is set too far ahead.",
    );
  }
}

/** Days back are counted from when the write was made, so that time spent offline costs none. */
export function checkDate(write: DatedWrite, user: User, clock: Clock): void {
  if (write.date > latestToday(clock)) {
    throw invalid("date", "Choose today or an earlier day.");
  }
  const dayBeforeWrite = utcDayOf(Date.parse(write.updatedAt) - DAY_MS);
  const earliest =
    user.schoolYearStart ?? loggableDays(null, dayBeforeWrite).from;
  if (write.date < earliest) {
    throw invalid("date", `Choose ${earliest} or a later day.`);
  }
}
