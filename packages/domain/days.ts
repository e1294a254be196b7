import dayjs from "dayjs";
import { z } from "zod";

/** A calendar day, `YYYY-MM-DD`, in the phone's own zone. Days compare as strings. */
export type Day = string;

/** Both ends are included. */
export type DayRange = { from: Day; to: Day };

const DAY_FORMAT = "YYYY-MM-DD";
const DAYS_BACK_WITHOUT_SCHOOL_YEAR = 365;

export const daySchema = z.iso
  .date("Give a real date as YYYY-MM-DD.")
  .refine((day) => day >= "1970-01-01", "Give a date in 1970 or later.");

export function dayOf(instant: Date): Day {
  return dayjs(instant).format(DAY_FORMAT);
}

export function shiftDay(day: Day, days: number): Day {
  return dayjs(day).add(days, "day").format(DAY_FORMAT);
}

export function onlyDay(day: Day): DayRange {
  return { from: day, to: day };
}

export function isWithin(day: Day, range: DayRange): boolean {
  return range.from <= day && day <= range.to;
}

/** A school week is known by its Monday. A weekend belongs to the week just ended. */
export function mondayOf(day: Day): Day {
  const daysSinceMonday = (dayjs(day).day() + 6) % 7;
  return shiftDay(day, -daysSinceMonday);
}

export function fridayOf(monday: Day): Day {
  return shiftDay(monday, 4);
}

export function weeksBetween(earlierMonday: Day, laterMonday: Day): number {
  return Math.round(dayjs(laterMonday).diff(earlierMonday, "week", true));
}

export function schoolDaysOf(monday: Day): Day[] {
  return [0, 1, 2, 3, 4].map((offset) => shiftDay(monday, offset));
}

export function isSchoolDay(day: Day): boolean {
  const weekday = dayjs(day).day();
  return weekday >= 1 && weekday <= 5;
}

/** The days that take notes and marks. The school year's end never blocks logging. */
export function loggableDays(
  schoolYearStart: Day | null,
  today: Day,
): DayRange {
  const from =
    schoolYearStart ?? shiftDay(today, -DAYS_BACK_WITHOUT_SCHOOL_YEAR);
  // A start set on a phone further east can be this phone's tomorrow.
  return { from: from < today ? from : today, to: today };
}
