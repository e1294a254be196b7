import type { Day } from "@jotwren/domain/days";
import type { Tombstone } from "@jotwren/domain/record";
import { shallow } from "zustand/vanilla/shallow";

import { type Change, isOfKind } from "../change";
import {
  type RecordKind,
  type RecordOf,
  type Records,
  recordKey,
  recordsByKind,
} from "../recordKinds";

/** A student's records: a shelf for each half of a month, named by its first day, and one for those with no date. */
export type Shelves = ReadonlyMap<string, Records>;

export const UNDATED = "undated";

/** What the server has said about one student's records. */
export type Incoming = { records: Records; deletedNotes: Tombstone[] };

const EMPTY_SHELF = recordsByKind(() => []);

/** Home reads today's shelf and each sync writes it whole, so a shelf is kept short. */
export function shelfForDay(day: Day): string {
  const month = day.slice(0, "YYYY-MM".length);
  return day < `${month}-16` ? `${month}-01` : `${month}-16`;
}

function shelfOf(record: RecordOf[RecordKind]): string {
  return "date" in record ? shelfForDay(record.date) : UNDATED;
}

export function incomingFrom(changes: Change[]): Incoming {
  return {
    records: recordsByKind((kind) =>
      changes.flatMap((change) =>
        isOfKind(change, kind) ? [change.record] : [],
      ),
    ),
    deletedNotes: changes.flatMap((change) =>
      change.kind === "deletedNotes" ? [change.record] : [],
    ),
  };
}

/** An edited or deleted note does not say which shelf it was on, so it may touch any of them. */
export function shelvesTouchedBy(
  { records, deletedNotes }: Incoming,
  existing: Iterable<string>,
): Set<string> {
  const mayLeaveAShelf =
    deletedNotes.length > 0 ||
    records.notes.some((note) => note.updatedAt !== note.createdAt);
  return new Set([
    ...Object.values(records).flat().map(shelfOf),
    ...(mayLeaveAShelf ? existing : []),
  ]);
}

/** Per record the higher version wins. Gives `held` itself back when nothing is new. */
function withNewer<Kind extends RecordKind>(
  kind: Kind,
  held: RecordOf[Kind][],
  arriving: RecordOf[Kind][],
): RecordOf[Kind][] {
  if (arriving.length === 0) return held;
  const byKey = new Map(held.map((each) => [recordKey(kind, each), each]));
  let changed = false;
  for (const record of arriving) {
    const key = recordKey(kind, record);
    const rival = byKey.get(key);
    if (rival && rival.version >= record.version) continue;
    byKey.set(key, record);
    changed = true;
  }
  return changed ? [...byKey.values()] : held;
}

function withoutOlderNotes(
  shelf: Records,
  versions: ReadonlyMap<string, number>,
): Records {
  const notes = shelf.notes.filter(
    (note) => note.version >= (versions.get(note.id) ?? 0),
  );
  return notes.length === shelf.notes.length ? shelf : { ...shelf, notes };
}

/** Merges the incoming records in, and gives only the shelves that this changes. */
export function changedShelves(shelves: Shelves, incoming: Incoming): Shelves {
  const noteVersions = new Map(
    [...incoming.records.notes, ...incoming.deletedNotes].map((note) => [
      note.id,
      note.version,
    ]),
  );
  const changed = new Map<string, Records>();
  for (const name of shelvesTouchedBy(incoming, shelves.keys())) {
    const held = shelves.get(name) ?? EMPTY_SHELF;
    const kept = withoutOlderNotes(held, noteVersions);
    const merged = recordsByKind((kind) =>
      withNewer(
        kind,
        kept[kind],
        incoming.records[kind].filter((record) => shelfOf(record) === name),
      ),
    );
    if (!shallow(merged, held)) changed.set(name, merged);
  }
  return changed;
}
