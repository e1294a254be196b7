import type { Changes } from "@jotwren/domain/changes";
import type { Day } from "@jotwren/domain/days";
import { studentSchema } from "@jotwren/domain/student";
import type { User } from "@jotwren/domain/user";
import pLimit from "p-limit";
import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import { keepIfSame } from "../keepIfSame";
import { cachePrefix, type JsonStorage, USER_KEY } from "../storage";
import {
  byStudentId,
  type CachedStudent,
  type CacheState,
  type RosterEntry,
  withoutRecords,
} from "./cacheState";
import { type Incoming, shelfForDay } from "./shelves";
import { storedStudents } from "./storedStudents";

const rosterEntrySchema = studentSchema.omit({ version: true });
const rosterSchema = z.object({
  known: z.boolean(),
  students: z.array(rosterEntrySchema),
});

/** Each change is stored before it is shown, and one that changes nothing stores nothing. */
export type Cache = {
  store: StoreApi<CacheState>;
  updateUser(fields: Partial<User>): Promise<void>;
  /** Drops the students who are not listed, with their records. */
  setRoster(students: RosterEntry[]): Promise<void>;
  putStudent(student: RosterEntry): Promise<void>;
  removeStudent(studentId: string): Promise<void>;
  /** Leaves the cursor alone: a colleague's earlier change may not have been downloaded. */
  putRecords(studentId: string, incoming: Incoming): Promise<void>;
  putPage(studentId: string, since: number, page: Changes): Promise<void>;
  /** The version from which the student's next download starts. */
  cursorOf(studentId: string): number;
  readHistory(studentId: string): Promise<void>;
};

export async function openCache(
  storage: JsonStorage,
  user: User,
  today: Day,
): Promise<Cache> {
  const rosterKey = `${cachePrefix(user.id)}roster`;
  const stored = storedStudents(storage, user.id);
  const inTurn = pLimit(1);

  const roster = await storage.read(rosterKey, rosterSchema).catch(() => null);
  const opened = await stored.readFrom(
    shelfForDay(today),
    roster?.students ?? [],
  );
  const store = createStore<CacheState>(() => ({
    user,
    rosterKnown: roster?.known ?? false,
    students: byStudentId(opened),
  }));

  function withEntry(entry: RosterEntry): CachedStudent {
    const held = store.getState().students.get(entry.id);
    const student = keepIfSame(held?.student, rosterEntrySchema.parse(entry));
    if (!held) return withoutRecords(student);
    return student === held.student ? held : { ...held, student };
  }

  function othersThan(studentId: string): CachedStudent[] {
    const all = [...store.getState().students.values()];
    return all.filter(({ student }) => student.id !== studentId);
  }

  async function writeRoster(
    list: CachedStudent[],
    known = store.getState().rosterKnown,
  ): Promise<void> {
    const held = store.getState();
    const students = byStudentId(list);
    if (known === held.rosterKnown && shallow(students, held.students)) return;

    // A student who is new to the roster starts clean, whatever an unreadable one left behind.
    await stored.removeAllBut(
      [...students.keys()].filter((id) => held.students.has(id)),
    );
    await storage.write(rosterKey, {
      known,
      students: list.map(({ student }) => student),
    });
    store.setState({ rosterKnown: known, students });
  }

  function updateStudent(
    studentId: string,
    update: (cached: CachedStudent) => Promise<CachedStudent>,
  ): Promise<void> {
    return inTurn(async () => {
      const { students } = store.getState();
      const held = students.get(studentId);
      if (!held) return;
      const updated = await update(held);
      store.setState({ students: new Map(students).set(studentId, updated) });
    });
  }

  async function putRecords(id: string, incoming: Incoming): Promise<void> {
    await updateStudent(id, (held) => stored.readFor(held, incoming));
    await updateStudent(id, (held) => stored.writeRecords(held, incoming));
  }

  return {
    store,

    async updateUser(fields) {
      const held = store.getState().user;
      const updated = { ...held, ...fields };
      if (shallow(updated, held)) return;
      await storage.write(USER_KEY, updated);
      store.setState({ user: updated });
    },

    setRoster: (students) =>
      inTurn(() => writeRoster(students.map(withEntry), true)),

    async putStudent(student) {
      const { rosterKnown, students } = store.getState();
      const wasAddedHere = rosterKnown && !students.has(student.id);
      await inTurn(() =>
        writeRoster([...othersThan(student.id), withEntry(student)]),
      );
      if (!wasAddedHere) return;
      await updateStudent(student.id, (cached) =>
        stored.writeProgress(cached, { cursor: 0, downloaded: true }),
      );
    },

    removeStudent: (studentId) =>
      inTurn(() => writeRoster(othersThan(studentId))),

    putRecords,

    async putPage(studentId, since, { upTo, more, deletedNotes, ...records }) {
      await putRecords(studentId, { records, deletedNotes });
      // The cursor goes last, so that a kill can only have a page fetched twice.
      await updateStudent(studentId, async (held) => {
        const wasReset = held.cursor < since;
        const downloaded = held.downloaded || !more;
        return wasReset
          ? held
          : stored.writeProgress(held, { cursor: upTo, downloaded });
      });
    },

    cursorOf(studentId) {
      const cached = store.getState().students.get(studentId);
      return cached?.unreadable.length === 0 ? cached.cursor : 0;
    },

    readHistory: (studentId) => updateStudent(studentId, stored.readHistory),
  };
}
