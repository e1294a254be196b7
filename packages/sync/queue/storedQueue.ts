import { createStore, type StoreApi } from "zustand/vanilla";

import type { UnsentChange } from "../logbookTypes";
import { type JsonStorage, queuePrefix } from "../storage";
import { type ItemsByKey, type QueueItem, queueItemSchema } from "./queueItem";
import { describeItem, describeUnreadable } from "./unsentChange";

export type QueueState = {
  unsent: UnsentChange[];
  /** A student's items are a new map only when they change. Changes of settings are under null. */
  byStudent: ReadonlyMap<string | null, ItemsByKey>;
};

/** The items in memory and in storage, one key each. A change is stored before it is shown. */
export type StoredQueue = {
  store: StoreApi<QueueState>;
  items: ItemsByKey;
  nextPosition(): number;
  put(item: QueueItem): Promise<void>;
  remove(items: QueueItem[]): Promise<void>;
  /** Changes nothing that screens show, so they are not told. */
  markAttempted(item: QueueItem): Promise<void>;
  /** The ids under which the items that could not be read are reported. */
  unreadable: ReadonlySet<string>;
  readAgain(id: string): Promise<void>;
  removeUnreadable(id: string): Promise<void>;
};

export async function openStoredQueue(
  storage: JsonStorage,
  userId: string,
): Promise<StoredQueue> {
  const prefix = queuePrefix(userId);
  const items = new Map<string, QueueItem>();
  const described = new Map<string, UnsentChange>();
  const unreadable = new Set<string>();
  const store = createStore<QueueState>(() => ({
    unsent: [],
    byStudent: new Map(),
  }));

  function show(changed: QueueItem[]): void {
    const { byStudent } = store.getState();
    const touched = new Map<string | null, Map<string, QueueItem>>();
    for (const { key, student } of changed) {
      const studentId = student?.id ?? null;
      const own = touched.get(studentId) ?? new Map(byStudent.get(studentId));
      touched.set(studentId, own);
      const item = items.get(key);
      if (item) {
        own.set(key, item);
        described.set(key, describeItem(item));
      } else {
        own.delete(key);
        described.delete(key);
      }
    }
    store.setState({
      byStudent: new Map([...byStudent, ...touched]),
      unsent: [
        ...described.values(),
        ...[...unreadable].map(describeUnreadable),
      ],
    });
  }

  async function readItem(storageKey: string): Promise<QueueItem[]> {
    const item = await storage
      .read(storageKey, queueItemSchema)
      .catch(() => null);
    if (item) unreadable.delete(storageKey);
    else unreadable.add(storageKey);
    return item ? [item] : [];
  }

  async function read(storageKeys: string[]): Promise<void> {
    const found = (await Promise.all(storageKeys.map(readItem))).flat();
    // The record may have been edited again while its item was unreadable.
    const fresh = found.filter(({ key }) => !items.has(key));
    for (const item of fresh) items.set(item.key, item);
    show(fresh);
  }

  async function write(item: QueueItem): Promise<void> {
    await storage.write(prefix + item.position, item);
    items.set(item.key, item);
  }

  const positions = (await storage.keysUnder(prefix))
    .map((key) => Number(key.slice(prefix.length)))
    .sort((a, b) => a - b);
  let lastPosition = positions.at(-1) ?? 0;
  await read(positions.map((position) => prefix + position));

  return {
    store,
    items,
    nextPosition: () => ++lastPosition,
    async put(item) {
      await write(item);
      show([item]);
    },
    async remove(gone) {
      if (gone.length === 0) return;
      await storage.remove(gone.map(({ position }) => prefix + position));
      for (const { key } of gone) items.delete(key);
      show(gone);
    },
    markAttempted: (item) => write({ ...item, attempted: true }),
    unreadable,
    readAgain: (id) => read([id]),
    async removeUnreadable(id) {
      await storage.remove([id]);
      unreadable.delete(id);
      show([]);
    },
  };
}
