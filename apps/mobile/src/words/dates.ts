import {
  type Day,
  fridayOf,
  shiftDay,
  weeksBetween,
} from "@jotwren/domain/days";
import dayjs from "dayjs";

/** "Oct 5" */
export function monthAndDay(day: Day): string {
  return dayjs(day).format("MMM D");
}

/** "Oct 5, 2026" */
export function dateWithYear(day: Day): string {
  return dayjs(day).format("MMM D, YYYY");
}

/** "Mon" */
export function weekdayName(day: Day): string {
  return dayjs(day).format("ddd");
}

/** "5" */
export function dayOfMonth(day: Day): string {
  return dayjs(day).format("D");
}

/** "Monday, October 5" */
export function spokenDay(day: Day): string {
  return dayjs(day).format("dddd, MMMM D");
}

/** "Mon, Oct 5" */
export function shortDay(day: Day): string {
  return dayjs(day).format("ddd, MMM D");
}

/** "Monday, Oct 5", with the year if it is not today's. */
export function dayHeading(day: Day, today: Day): string {
  const sameYear = dayjs(day).isSame(today, "year");
  return dayjs(day).format(sameYear ? "dddd, MMM D" : "dddd, MMM D, YYYY");
}

/** "Today", "Yesterday", or null for any other day. */
export function nearbyDayName(day: Day, today: Day): string | null {
  if (day === today) return "Today";
  return day === shiftDay(today, -1) ? "Yesterday" : null;
}

/** "Oct 5 – 9", or "Sep 28 – Oct 2" across two months. */
export function weekSpan(monday: Day): string {
  const friday = fridayOf(monday);
  const sameMonth = dayjs(monday).isSame(friday, "month");
  return `${monthAndDay(monday)} – ${sameMonth ? dayOfMonth(friday) : monthAndDay(friday)}`;
}

/** "Oct 5 – 9, 2026", or "Dec 28, 2026 – Jan 1, 2027" across New Year. */
export function weekSpanWithYear(monday: Day): string {
  const friday = fridayOf(monday);
  return dayjs(monday).isSame(friday, "year")
    ? `${weekSpan(monday)}, ${dayjs(friday).year()}`
    : `${dateWithYear(monday)} – ${dateWithYear(friday)}`;
}

/** "This week", "Last week", "3 weeks ago" */
export function weekAge(monday: Day, thisMonday: Day): string {
  const weeks = weeksBetween(monday, thisMonday);
  if (weeks === 0) return "This week";
  return weeks === 1 ? "Last week" : `${weeks} weeks ago`;
}

/** When something about `day` was logged: "9:12 AM", or "Oct 6, 9:12 AM" if on another day. */
export function loggedAt(instant: string, day: Day): string {
  const moment = dayjs(instant);
  return moment.format(moment.isSame(day, "day") ? "h:mm A" : "MMM D, h:mm A");
}

/** "3:30 PM" for "15:30". */
export function clockTime(time: string): string {
  return dayjs(`2000-01-01T${time}`).format("h:mm A");
}
