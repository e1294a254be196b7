import { isStampAhead, NO_ACCESS_MESSAGE } from "@jotwren/domain/refusal";
import type { UnsentChange } from "@jotwren/sync/logbookTypes";
import type { Phone } from "@jotwren/sync/test/phone";
import { expect } from "vitest";

import {
  type Fields,
  identityOf,
  phoneSnapshot,
  type Snapshot,
} from "./snapshots";

/** The server stores a save under a stamp from `earliest` to `latest`. */
type StampRange = { earliest: number; latest: number };

type Save = StampRange & {
  fields: Fields;
  /** Missing for a delete that only cancelled a waiting change. */
  change: UnsentChange | undefined;
  /** The user edited over it or discarded it while it waited, so it need not arrive. */
  withdrawn: boolean;
};

const FINAL: StampRange = { earliest: Infinity, latest: Infinity };

export function wordsIn({ text, title, label, displayName }: Fields) {
  return text ?? title ?? label ?? displayName ?? "";
}

function isBlank({ value, status }: Fields) {
  return value === null || status === null;
}

function stampRange(shown: Fields | undefined, now: Date): StampRange {
  const stamp = String(shown?.updatedAt);
  // It is stamped again, whenever it is sent.
  if (isStampAhead(stamp, now))
    return { earliest: now.getTime(), latest: Infinity };
  return { earliest: Date.parse(stamp), latest: Date.parse(stamp) };
}

function without(changes: UnsentChange[], others: UnsentChange[]) {
  return changes.filter(({ id }) => others.every((other) => other.id !== id));
}

function isAmong(changes: UnsentChange[], { change }: Save) {
  return changes.some(({ id }) => id === change?.id);
}

function matches(stored: Fields | undefined, { fields }: Save) {
  if (!stored) return fields.deleted === true;
  return Object.entries(fields).every(
    ([name, value]) => stored[name] === value,
  );
}

/** Keeps every save that a phone confirmed, to hold the server to them at the end. */
export function createLedger(now: () => Date) {
  const saves: Save[] = [];

  function savesOf(identity: string) {
    return saves.filter(({ fields }) => identityOf(fields) === identity);
  }

  return {
    async recordEdit(phone: Phone, edit: () => Promise<Fields | null>) {
      const before = phone.unsent();
      const fields = await edit();
      if (!fields) return;

      const gone = without(before, phone.unsent());
      for (const save of savesOf(identityOf(fields)))
        save.withdrawn ||= isAmong(gone, save);
      const shown = phoneSnapshot(phone).get(identityOf(fields));
      // Clearing what was never sent only cancels it.
      if (!shown && isBlank(fields)) return;
      const range = fields.deleted ? FINAL : stampRange(shown, now());
      const [change] = without(phone.unsent(), before);
      saves.push({ ...range, fields, change, withdrawn: false });
    },

    async recordDiscard(phone: Phone, discarded: UnsentChange) {
      const before = phone.unsent();
      await phone.logbook().discard(discarded.id);

      const gone = without(before, phone.unsent());
      for (const save of saves) save.withdrawn ||= isAmong(gone, save);
      // Discarding a new record that may have arrived queues its delete.
      const [change] = without(phone.unsent(), before);
      if (!change) return;
      const id = saves.find((save) => isAmong([discarded], save))?.fields.id;
      saves.push({
        ...FINAL,
        fields: { id, deleted: true },
        change,
        withdrawn: false,
      });
    },

    /** Each record on the server is a save that no other save of it beats. */
    expectNothingLost(server: Snapshot, unsent: UnsentChange[]) {
      const deletedIds = saves
        .filter(({ fields }) => fields.deleted)
        .map(({ fields }) => fields.id);
      const wentWithItsStudent = ({ fields, change }: Save) =>
        change?.student?.id !== fields.id &&
        deletedIds.includes(change?.student?.id);

      for (const identity of new Set(
        saves.map(({ fields }) => identityOf(fields)),
      )) {
        const stored = server.get(identity);
        const all = savesOf(identity);
        const due = all.filter(
          (save) =>
            !save.withdrawn &&
            !isAmong(unsent, save) &&
            !wentWithItsStudent(save),
        );
        if (due.length === 0) continue;

        const toBeat = Math.max(...due.map(({ earliest }) => earliest));
        const winners = all.filter(
          (save) => save.latest >= toBeat && matches(stored, save),
        );
        expect(
          winners,
          JSON.stringify({ stored, saves: all }, null, 2),
        ).not.toEqual([]);
      }
    },

    /** What is still unsent keeps its words, and was refused or waits for a change that was. */
    expectExplained(unsent: UnsentChange[]) {
      for (const change of unsent) {
        const save = saves.find((each) => isAmong([change], each));
        const firstForStudent = unsent.find(
          ({ student }) => student?.id === change.student?.id,
        );
        expect(change.text).toBe(save && wordsIn(save.fields));
        expect(change.failure ?? firstForStudent?.failure).toBe(
          NO_ACCESS_MESSAGE,
        );
      }
    },
  };
}
