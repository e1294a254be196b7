import { screen } from "@testing-library/react-native";

import { tap } from "./actions";
import { openApp, school } from "./openApp";

/** Sam has a chart called Daily goals. */
export function schoolWithChart(
  goals = ["Starts work", "Kind words", "Safe hands"],
  teacherFields = {},
) {
  const place = school(teacherFields);
  const chart = place.api.addChart(place.teacher, place.sam, { goals });
  return { ...place, chart };
}

export async function openChart(place = schoolWithChart()) {
  await openApp(place.phone, place.teacher);
  await tap(/^Sam R\., Daily goals/);
  return place;
}

export const TODAYS_HEADER = /^Thursday, October 8/;

export async function openToday(place = schoolWithChart()) {
  await openChart(place);
  await tap(TODAYS_HEADER);
  return place;
}

/** Matches a cell's spoken name, whatever its state. */
export const cell = (goal: string, weekday: string) =>
  new RegExp(`^${goal}, ${weekday}, `);

/** What a cell says after its goal and day, such as "Met, Waiting to send". */
export function stateOf(goal: string, weekday: string) {
  const { accessibilityLabel } = screen.getByLabelText(
    cell(goal, weekday),
  ).props;
  return accessibilityLabel.split(", ").slice(3).join(", ");
}
