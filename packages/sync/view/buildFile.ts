import type { Student } from "@jotwren/domain/student";
import { shallow } from "zustand/vanilla/shallow";

import type { CachedStudent } from "../cache/cacheState";
import { keepIfSame } from "../keepIfSame";
import type { Layers, Shown, ShownChart, StudentFile } from "../logbookTypes";
import {
  type ItemsByKey,
  isNewRecord,
  type QueueItem,
} from "../queue/queueItem";
import { overlay, shown, syncStateOf } from "./overlay";

const NONE = new Map<string, never>();

export const aToZ = new Intl.Collator(undefined, { numeric: true });

function studentIn(
  cached: CachedStudent | undefined,
  item: QueueItem | undefined,
): Shown<Student> | null {
  if (!item) return cached ? { ...cached.student, syncState: "synced" } : null;
  // A waiting rename does not bring back a student who has left the roster.
  const isOnRoster = cached !== undefined || isNewRecord(item);
  return item.change.kind === "students" && isOnRoster
    ? shown(item.change.record, syncStateOf(item))
    : null;
}

function chartsIn(layers: Layers): ShownChart[] {
  const goals = overlay(layers, "goals").sort(
    (a, b) => a.order - b.order || aToZ.compare(a.id, b.id),
  );
  return overlay(layers, "charts")
    .map((chart) => ({
      ...chart,
      goals: goals.filter((goal) => goal.chartId === chart.id),
    }))
    .sort(
      (a, b) =>
        Number(a.archived) - Number(b.archived) ||
        aToZ.compare(a.title, b.title) ||
        aToZ.compare(a.id, b.id),
    );
}

function historyOf(cached: CachedStudent | undefined): StudentFile["history"] {
  if (cached?.unreadable.length) return "unreadable";
  return cached?.unread.length ? "closed" : "open";
}

type Sources = {
  studentId: string;
  cached: CachedStudent | undefined;
  queued: ItemsByKey | undefined;
};

/** Keeps each part of `held` that has not changed. Null for a student who is not to be shown. */
export function buildFile(
  { studentId, cached, queued = NONE }: Sources,
  held: StudentFile | undefined,
): StudentFile | null {
  const ownItem = queued.get(studentId);
  const student = studentIn(cached, ownItem);
  if (!student) return null;

  const layers = { shelves: cached?.shelves ?? NONE, queued };
  const file = {
    student: keepIfSame(held?.student, student),
    charts: keepIfSame(held?.charts, chartsIn(layers)),
    downloaded: cached?.downloaded || isNewRecord(ownItem),
    history: historyOf(cached),
    layers: held && shallow(held.layers, layers) ? held.layers : layers,
  };
  return held && shallow(held, file) ? held : file;
}
