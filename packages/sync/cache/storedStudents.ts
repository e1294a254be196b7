import { changesSchema } from "@jotwren/domain/changes";
import { z } from "zod";

import { cachePrefix, type JsonStorage } from "../storage";
import {
  type CachedStudent,
  type RosterEntry,
  withoutRecords,
} from "./cacheState";
import {
  changedShelves,
  type Incoming,
  shelvesTouchedBy,
  UNDATED,
} from "./shelves";

const PROGRESS = "progress";

const shelfSchema = changesSchema.omit({
  upTo: true,
  more: true,
  deletedNotes: true,
});
const progressSchema = z.object({ cursor: z.int(), downloaded: z.boolean() });
type Progress = z.infer<typeof progressSchema>;

/** Each student has a storage key per shelf, and one for how far the download has come. */
type StoredStudents = {
  /** Leaves the shelves before `firstShelf` unread. */
  readFrom(firstShelf: string, roster: RosterEntry[]): Promise<CachedStudent[]>;
  readHistory(cached: CachedStudent): Promise<CachedStudent>;
  /** Reads the shelves that the records touch. Any unreadable one is given up, to be downloaded again. */
  readFor(cached: CachedStudent, incoming: Incoming): Promise<CachedStudent>;
  writeRecords(
    cached: CachedStudent,
    incoming: Incoming,
  ): Promise<CachedStudent>;
  writeProgress(
    cached: CachedStudent,
    progress: Progress,
  ): Promise<CachedStudent>;
  removeAllBut(studentIds: string[]): Promise<void>;
};

export function storedStudents(
  storage: JsonStorage,
  userId: string,
): StoredStudents {
  const prefix = `${cachePrefix(userId)}of/`;

  function keyFor(studentId: string, name: string): string {
    return `${prefix}${studentId}/${name}`;
  }

  async function storedNames(): Promise<Map<string, string[]>> {
    const names = new Map<string, string[]>();
    for (const key of await storage.keysUnder(prefix)) {
      const [studentId = "", name = ""] = key.slice(prefix.length).split("/");
      names.set(studentId, [...(names.get(studentId) ?? []), name]);
    }
    return names;
  }

  async function readShelves(
    cached: CachedStudent,
    isWanted: (name: string) => boolean,
  ): Promise<CachedStudent> {
    const names = [...cached.unread.filter(isWanted), ...cached.unreadable];
    if (names.length === 0) return cached;

    const shelves = new Map(cached.shelves);
    await Promise.all(
      names.map(async (name) => {
        const key = keyFor(cached.student.id, name);
        const shelf = await storage.read(key, shelfSchema).catch(() => null);
        if (shelf) shelves.set(name, shelf);
      }),
    );
    return {
      ...cached,
      shelves,
      unread: cached.unread.filter((name) => !isWanted(name)),
      unreadable: names.filter((name) => !shelves.has(name)),
    };
  }

  async function readStudent(
    student: RosterEntry,
    names: string[],
    firstShelf: string,
  ): Promise<CachedStudent> {
    const unread = names.filter((name) => name !== PROGRESS);
    const [cached, progress] = await Promise.all([
      readShelves(
        { ...withoutRecords(student), unread },
        (name) => name === UNDATED || name >= firstShelf,
      ),
      storage
        .read(keyFor(student.id, PROGRESS), progressSchema)
        .catch(() => null),
    ]);
    return cached.unreadable.length > 0 ? cached : { ...cached, ...progress };
  }

  // The cursor goes first: it must never vouch for a shelf that is gone.
  async function removeShelves(id: string, names: string[]): Promise<void> {
    await storage.remove([keyFor(id, PROGRESS)]);
    await storage.remove(names.map((name) => keyFor(id, name)));
  }

  return {
    async readFrom(firstShelf, roster) {
      const names = await storedNames();
      return Promise.all(
        roster.map((student) =>
          readStudent(student, names.get(student.id) ?? [], firstShelf),
        ),
      );
    },

    readHistory: (cached) => readShelves(cached, () => true),

    async readFor(before, incoming) {
      const touched = shelvesTouchedBy(incoming, before.unread);
      const cached = await readShelves(before, (name) => touched.has(name));
      if (cached.unreadable.length === 0) return cached;

      await removeShelves(cached.student.id, cached.unreadable);
      return { ...cached, cursor: 0, downloaded: false, unreadable: [] };
    },

    async writeRecords(cached, incoming) {
      const changed = changedShelves(cached.shelves, incoming);
      if (changed.size === 0) return cached;

      for (const [name, shelf] of changed) {
        await storage.write(keyFor(cached.student.id, name), shelf);
      }
      return { ...cached, shelves: new Map([...cached.shelves, ...changed]) };
    },

    async writeProgress(cached, progress) {
      await storage.write(keyFor(cached.student.id, PROGRESS), progress);
      return { ...cached, ...progress };
    },

    async removeAllBut(studentIds) {
      for (const [id, names] of await storedNames()) {
        if (!studentIds.includes(id)) await removeShelves(id, names);
      }
    },
  };
}
