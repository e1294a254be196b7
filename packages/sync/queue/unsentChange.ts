import { AWAY_LABELS, markLabel } from "@jotwren/domain/chart/dayRecords";
import { KIND_LABELS } from "@jotwren/domain/note";

import type { UnsentChange } from "../logbookTypes";
import { isNewRecord, type QueueItem } from "./queueItem";

function wordsFor(item: QueueItem): { title: string; text?: string } {
  const { kind, record } = item.change;
  const newOrEdited = isNewRecord(item) ? "New" : "Edited";
  switch (kind) {
    case "settings":
      return { title: "Settings" };
    case "students":
      return { title: `${newOrEdited} student`, text: record.displayName };
    case "deletedStudents":
      return { title: "Deleted student" };
    case "notes": {
      const lines = [
        record.text,
        record.before && `Before: ${record.before}`,
        record.after && `After: ${record.after}`,
      ];
      return {
        title: KIND_LABELS[record.kind],
        text: lines.filter(Boolean).join("\n"),
      };
    }
    case "deletedNotes":
      return { title: "Deleted note" };
    case "charts":
      return { title: `${newOrEdited} chart`, text: record.title };
    case "goals":
      return { title: `${newOrEdited} goal`, text: record.label };
    case "marks":
      return {
        title: `${markLabel(record.value)}: ${item.goalLabel ?? "a goal"}`,
      };
    case "dayComments":
      return { title: "Day comment", text: record.text };
    case "dayStatuses":
      return {
        title: record.status ? AWAY_LABELS[record.status] : "In school",
      };
  }
}

export function describeItem(item: QueueItem): UnsentChange {
  const { title, text = "" } = wordsFor(item);
  const { record } = item.change;
  return {
    id: item.id,
    student: item.student,
    title,
    text,
    date: "date" in record ? record.date : null,
    failure: item.failure?.message ?? null,
  };
}

export function describeUnreadable(id: string): UnsentChange {
  return {
    id,
    student: null,
    title: "Unreadable change",
    text: "",
    date: null,
    failure:
      "This phone can't read a change that it saved earlier. Retry, or discard it and check your recent notes.",
  };
}
