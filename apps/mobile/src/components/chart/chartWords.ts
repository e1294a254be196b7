import { AWAY_LABELS, markLabel } from "@jotwren/domain/chart/dayRecords";
import { percentMet, type Tally } from "@jotwren/domain/chart/tally";
import type { Week, WeekCell } from "@jotwren/domain/chart/week";

import { countOf, joinParts } from "../../words/phrases";

export function cellLabel(cell: WeekCell): string {
  return cell.away ? AWAY_LABELS[cell.away] : markLabel(cell.value);
}

/** "2 of 4" */
export function tallyLabel({ met, marked }: Tally): string {
  return `${met} of ${marked}`;
}

/** "10 of 15 met · 67%" */
export function weekHeadline(week: Week): string {
  const percent = percentMet(week.tally);
  if (week.days.every((day) => day.away)) return "Away all week";
  if (percent === null) return "No marks yet";
  return `${tallyLabel(week.tally)} met${week.underway ? " so far" : ""} · ${percent}%`;
}

/** "1 unmarked · 1 day absent", or "" when the totals leave nothing out. */
export function weekGaps(week: Week): string {
  const absent = week.days.filter((day) => day.away === "absent").length;
  const noSchool = week.days.filter((day) => day.away === "noSchool").length;
  return joinParts([
    week.unmarked > 0 && `${week.unmarked} unmarked`,
    absent > 0 && `${countOf(absent, "day")} absent`,
    noSchool > 0 && `${countOf(noSchool, "day")} without school`,
  ]);
}
