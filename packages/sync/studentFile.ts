import type {
  DayComment,
  DayStatus,
  Mark,
} from "@jotwren/domain/chart/dayRecords";
import type { DayRange } from "@jotwren/domain/days";
import type { Note } from "@jotwren/domain/note";

import type { Shown, StudentFile } from "./logbookTypes";
import { overlay } from "./view/overlay";

function laterFirst(a: string, b: string): number {
  if (a === b) return 0;
  return a > b ? -1 : 1;
}

/** Newest first. Without a range, every note that is in memory. */
export function notesIn(file: StudentFile, range?: DayRange): Shown<Note>[] {
  return overlay(file.layers, "notes", range).sort(
    (a, b) =>
      laterFirst(a.date, b.date) ||
      laterFirst(a.createdAt, b.createdAt) ||
      laterFirst(a.id, b.id),
  );
}

/** Cleared marks are included. */
export function marksIn(file: StudentFile, range: DayRange): Shown<Mark>[] {
  return overlay(file.layers, "marks", range);
}

/** Every author's comment, cleared ones included. */
export function dayCommentsIn(
  file: StudentFile,
  range: DayRange,
): Shown<DayComment>[] {
  return overlay(file.layers, "dayComments", range);
}

/** Days set back to in school are included. */
export function dayStatusesIn(
  file: StudentFile,
  range: DayRange,
): Shown<DayStatus>[] {
  return overlay(file.layers, "dayStatuses", range);
}
