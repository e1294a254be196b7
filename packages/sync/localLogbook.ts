import type { StudentRecords } from "@jotwren/domain/changes";
import type { Student } from "@jotwren/domain/student";
import type { User } from "@jotwren/domain/user";
import { createStore } from "zustand/vanilla";

import {
  byStudentId,
  type CachedStudent,
  type CacheState,
  withoutRecords,
} from "./cache/cacheState";
import { changedShelves, type Incoming, incomingFrom } from "./cache/shelves";
import { changeSchema } from "./change";
import type { Logbook } from "./logbookTypes";
import type { Edit } from "./queue/queueItem";
import type { QueueState } from "./queue/storedQueue";
import { createView } from "./view/view";
import { logbookWrites } from "./writes/logbookWrites";

type LocalLogbookOptions = {
  user: User;
  students: { student: Student; records: StudentRecords }[];
  now(): Date;
  newId(): string;
};

function newcomer(student: Student): CachedStudent {
  return { ...withoutRecords(student), downloaded: true };
}

function withRecords(cached: CachedStudent, incoming: Incoming): CachedStudent {
  const changed = changedShelves(cached.shelves, incoming);
  return { ...cached, shelves: new Map([...cached.shelves, ...changed]) };
}

async function nothingToDo(): Promise<void> {}

/** A logbook that lives only in memory. Each edit is final at once, so nothing is ever queued. */
export function openLocalLogbook(options: LocalLogbookOptions): Logbook {
  const { now, newId } = options;
  const cache = createStore<CacheState>(() => ({
    user: options.user,
    rosterKnown: true,
    students: byStudentId(
      options.students.map(({ student, records }) =>
        withRecords(newcomer(student), { records, deletedNotes: [] }),
      ),
    ),
  }));
  const emptyQueue = createStore<QueueState>(() => ({
    unsent: [],
    byStudent: new Map(),
  }));
  const store = createView(cache, emptyQueue);

  let version = options.students
    .flatMap(({ records }) => Object.values(records).flat())
    .reduce((highest, record) => Math.max(highest, record.version), 0);

  function save({ student, change: { kind, record } }: Edit): void {
    const { user, students: before } = cache.getState();
    const students = new Map(before);
    const held = student && students.get(student.id);
    if (kind === "settings") {
      cache.setState({ user: { ...user, ...record } });
    } else if (kind === "students") {
      students.set(record.id, {
        ...(held ?? newcomer(record)),
        student: record,
      });
    } else if (kind === "deletedStudents") {
      students.delete(record.id);
    } else if (held) {
      version += 1;
      const stored = changeSchema.parse({
        kind,
        record: { ...record, version },
      });
      students.set(held.student.id, withRecords(held, incomingFrom([stored])));
    }
    cache.setState({ students });
  }

  return {
    ...logbookWrites({ store, now, stampTime: now, newId, save }),
    store,
    openStudent: nothingToDo,
    sync: nothingToDo,
    retry: nothingToDo,
    countDependents: () => 0,
    discard: nothingToDo,
  };
}
