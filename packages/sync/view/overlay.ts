import { type DayRange, isWithin } from "@jotwren/domain/days";

import { shelfForDay } from "../cache/shelves";
import { isOfKind } from "../change";
import type { Layers, Shown, SyncState } from "../logbookTypes";
import type { QueueItem } from "../queue/queueItem";
import { type RecordKind, type RecordOf, recordKey } from "../recordKinds";

export function syncStateOf({ failure }: QueueItem): SyncState {
  return failure ? "failed" : "queued";
}

export function shown<Stored extends { version: number }>(
  { version, ...record }: Stored,
  syncState: SyncState,
): Shown<Stored> {
  return { ...record, syncState };
}

/** One kind of a student's records: the queue laid over the cache. */
export function overlay<Kind extends RecordKind>(
  { shelves, queued }: Layers,
  kind: Kind,
  range?: DayRange,
): Shown<RecordOf[Kind]>[] {
  const names = range && { from: shelfForDay(range.from), to: range.to };
  const isWanted = (record: RecordOf[RecordKind]): boolean =>
    !range || ("date" in record && isWithin(record.date, range));

  // By key, since a kill while a note changes shelf leaves it on both until the next sync.
  const byKey = new Map<string, Shown<RecordOf[Kind]>>();
  for (const [name, shelf] of shelves) {
    if (names && !isWithin(name, names)) continue;
    for (const record of shelf[kind].filter(isWanted)) {
      const key = recordKey(kind, record);
      if (!queued.has(key)) byKey.set(key, shown(record, "synced"));
    }
  }
  for (const item of queued.values()) {
    const { key, change } = item;
    if (isOfKind(change, kind) && isWanted(change.record)) {
      byKey.set(key, shown<RecordOf[Kind]>(change.record, syncStateOf(item)));
    }
  }
  return [...byKey.values()];
}
