import type { Queryable } from "@jotwren/database/connect";
import {
  charts,
  dayComments,
  dayStatuses,
  goals,
  marks,
} from "@jotwren/database/schema/charts";
import { deletedNotes, notes } from "@jotwren/database/schema/notes";
import type { Changes } from "@jotwren/domain/changes";
import { canRecord } from "@jotwren/domain/student";
import { and, type Column, eq, gt, lte, type SQL } from "drizzle-orm";

import { type Asking, requireReader } from "../../records/studentGate";
import { noAccess } from "../../refusal";
import { selectCharts, selectGoals } from "../chart/chartQueries";
import {
  selectDayComments,
  selectDayStatuses,
  selectMarks,
} from "../chart/dayRecordQueries";
import { selectNotes, selectTombstones } from "../note/noteQueries";

/** Each write but a user's deletion stamps one record, so this bounds a page. A student's busy year fits in one. */
const VERSIONS_PER_PAGE = 2000;

/**
 * The student's version is read first, and everything up to it is committed. A record that
 * changes during the later reads moves past `upTo`, so the next download brings it.
 */
export async function readChanges(
  db: Queryable,
  asking: Asking,
  since: number,
): Promise<Changes> {
  const { role, version } = await requireReader(db, asking);
  // Changes carry the comments that later ones replaced, which are not for viewers.
  if (!canRecord(role)) throw noAccess();

  const upTo = Math.min(version, since + VERSIONS_PER_PAGE);
  const onPage = (
    table: Record<"studentId" | "version", Column>,
  ): SQL | undefined =>
    and(
      eq(table.studentId, asking.studentId),
      gt(table.version, since),
      lte(table.version, upTo),
    );

  return {
    upTo,
    more: upTo < version,
    notes: await selectNotes(db, onPage(notes)),
    deletedNotes: await selectTombstones(db, onPage(deletedNotes)),
    charts: await selectCharts(db, onPage(charts)),
    goals: await selectGoals(db, onPage(goals)),
    marks: await selectMarks(db, onPage(marks)),
    dayComments: await selectDayComments(db, onPage(dayComments)),
    dayStatuses: await selectDayStatuses(db, onPage(dayStatuses)),
  };
}
