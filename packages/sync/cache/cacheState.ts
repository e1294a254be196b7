import type { Student } from "@jotwren/domain/student";
import type { User } from "@jotwren/domain/user";

import type { Shelves } from "./shelves";

/** Without its version, which moves with every note and would have the roster stored each time. */
export type RosterEntry = Omit<Student, "version">;

export type CachedStudent = {
  student: RosterEntry;
  /** The student's version up to which every record has been downloaded. */
  cursor: number;
  downloaded: boolean;
  /** The shelves that are in memory. */
  shelves: Shelves;
  /** The names of stored shelves that have not been asked for yet. */
  unread: string[];
  /** The names of stored shelves that could not be read. */
  unreadable: string[];
};

/** What the server has said, as far as it is in memory. */
export type CacheState = {
  user: User;
  rosterKnown: boolean;
  students: ReadonlyMap<string, CachedStudent>;
};

export function withoutRecords(student: RosterEntry): CachedStudent {
  return {
    student,
    cursor: 0,
    downloaded: false,
    shelves: new Map(),
    unread: [],
    unreadable: [],
  };
}

export function byStudentId(students: CachedStudent[]): CacheState["students"] {
  return new Map(students.map((cached) => [cached.student.id, cached]));
}
