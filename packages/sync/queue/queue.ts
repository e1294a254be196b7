import pLimit from "p-limit";
import type { StoreApi } from "zustand/vanilla";

import { deletion, leavesNothing } from "../change";
import { nextBatch } from "./nextBatch";
import {
  type Edit,
  isNewRecord,
  keyOf,
  parentKeys,
  type QueueItem,
} from "./queueItem";
import type { QueueState, StoredQueue } from "./storedQueue";

export type Queue = {
  store: StoreApi<QueueState>;
  add(edit: Edit): Promise<void>;
  retry(itemId: string): Promise<void>;
  countDependents(itemId: string): number;
  discard(
    itemId: string,
    canRecordFor: (studentId: string) => boolean,
  ): Promise<void>;
  /** The items for the next request, each stored as attempted. */
  takeBatch(): Promise<QueueItem[]>;
  /** Removes the items that the server took, but not an edit made since they were sent. */
  confirm(sent: QueueItem[]): Promise<void>;
  /** Changes an item that was sent, unless an edit has taken its place. */
  revise(sent: QueueItem, fields: Partial<QueueItem>): Promise<void>;
  /** Gives each item that ran out of attempts one more. */
  revive(): Promise<void>;
};

export function createQueue(stored: StoredQueue, newId: () => string): Queue {
  const { items } = stored;
  // No turn waits for the network or the cache, so neither can hold up a save.
  const inTurn = pLimit(1);

  function find(itemId: string): QueueItem | undefined {
    return [...items.values()].find(({ id }) => id === itemId);
  }

  function childrenOf({ key, student }: QueueItem): QueueItem[] {
    const siblings = stored.store.getState().byStudent.get(student?.id ?? null);
    return [...(siblings?.values() ?? [])].filter((item) =>
      parentKeys(item).includes(key),
    );
  }

  function dependentsOf(item: QueueItem | undefined): QueueItem[] {
    return item && isNewRecord(item) ? childrenOf(item) : [];
  }

  function cancel(item: QueueItem): Promise<void> {
    return stored.remove([...dependentsOf(item), item]);
  }

  async function add(edit: Edit): Promise<void> {
    const { student, goalLabel, change, replaces } = edit;
    const id = newId();
    const key = keyOf(change) ?? id;
    const waiting = items.get(key);
    // Once attempted, a request that seemed to fail may still have reached the server.
    const neverLeft = waiting && isNewRecord(waiting) && !waiting.attempted;
    // Sending a blank instead would erase what a colleague has entered meanwhile.
    if (neverLeft && leavesNothing(change)) return cancel(waiting);

    const place = waiting ?? {
      position: stored.nextPosition(),
      attempted: false,
      replaces,
    };
    const item = {
      ...place,
      id,
      key,
      student,
      goalLabel,
      change,
      attempts: 0,
      failure: null,
    };
    await stored.put(item);
    if (change.kind === "deletedStudents") {
      await stored.remove(childrenOf(item));
    }
  }

  async function discard(
    itemId: string,
    canRecordFor: (studentId: string) => boolean,
  ): Promise<void> {
    if (stored.unreadable.has(itemId)) return stored.removeUnreadable(itemId);
    const item = find(itemId);
    if (!item) return;

    const { student, change } = item;
    const hasDeleteRoute =
      change.kind === "notes" || change.kind === "students";
    // Without access, the delete would only be refused in its turn.
    if (
      hasDeleteRoute &&
      isNewRecord(item) &&
      student &&
      canRecordFor(student.id)
    ) {
      return add({ ...item, change: deletion(change.kind, change.record.id) });
    }
    return cancel(item);
  }

  async function retry(itemId: string): Promise<void> {
    if (stored.unreadable.has(itemId)) return stored.readAgain(itemId);
    const item = find(itemId);
    if (item) await stored.put({ ...item, attempts: 0, failure: null });
  }

  async function confirm(sent: QueueItem[]): Promise<void> {
    const done: QueueItem[] = [];
    for (const item of sent) {
      const latest = items.get(item.key);
      const { record } = item.change;
      if (latest?.id === item.id) {
        done.push(latest);
      } else if (latest && "updatedAt" in record) {
        await stored.put({ ...latest, replaces: record.updatedAt });
      }
    }
    await stored.remove(done);
  }

  function revise(sent: QueueItem, fields: Partial<QueueItem>): Promise<void> {
    return inTurn(async () => {
      const latest = items.get(sent.key);
      if (latest?.id === sent.id) await stored.put({ ...latest, ...fields });
    });
  }

  async function take(key: string): Promise<QueueItem | undefined> {
    const item = items.get(key);
    if (item && !item.attempted) await stored.markAttempted(item);
    return item;
  }

  return {
    store: stored.store,
    add: (edit) => inTurn(add, edit),
    retry: (itemId) => inTurn(retry, itemId),
    countDependents: (itemId) => dependentsOf(find(itemId)).length,
    discard: (itemId, canRecordFor) => inTurn(discard, itemId, canRecordFor),
    async takeBatch() {
      const batch: QueueItem[] = [];
      for (const key of nextBatch(items)) {
        const item = await inTurn(take, key);
        if (item) batch.push(item);
      }
      return batch;
    },
    confirm: (sent) => inTurn(confirm, sent),
    revise,
    async revive() {
      for (const item of [...items.values()]) {
        const ranOutOfAttempts = item.failure?.refused === false;
        if (ranOutOfAttempts) await revise(item, { failure: null });
      }
    },
  };
}
