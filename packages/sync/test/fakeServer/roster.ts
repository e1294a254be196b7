import {
  canRecord,
  type Role,
  type Student,
  type StudentWrite,
  studentLimitMessage,
} from "@jotwren/domain/student";
import type { User } from "@jotwren/domain/user";

import { refuse, refuseAccess } from "./refusals";

type Row = {
  student: Omit<Student, "role">;
  roles: Map<string, Role>;
  deleted: boolean;
};

export type Roster = ReturnType<typeof createRoster>;

export function createRoster() {
  const rows = new Map<string, Row>();

  function listFor(userId: string): Student[] {
    return [...rows.values()].flatMap(({ student, roles, deleted }) => {
      const role = roles.get(userId);
      return role && canRecord(role) && !deleted ? [{ ...student, role }] : [];
    });
  }

  function findOwn(user: User, id: string) {
    const row = rows.get(id);
    if (row && row.student.ownerId !== user.id) refuseAccess();
    return row;
  }

  function insert(user: User, id: string, write: StudentWrite) {
    const row: Row = {
      student: { ...write, id, ownerId: user.id, version: 1 },
      roles: new Map([[user.id, "owner"]]),
      deleted: false,
    };
    rows.set(id, row);
    return row;
  }

  function insertWithinLimit(user: User, id: string, write: StudentWrite) {
    const owned = listFor(user.id).filter(({ role }) => role === "owner");
    if (owned.length >= user.studentLimit) {
      refuse("student_limit", studentLimitMessage(user.studentLimit));
    }
    return insert(user, id, write);
  }

  function replyFor({ student, deleted }: Row) {
    const { id, version } = student;
    return deleted ? { id, deleted, version } : { ...student, role: "owner" };
  }

  return {
    listFor,

    rolesOf: (id: string) => (rows.get(id) ?? refuseAccess()).roles,

    /** The stored student, whose version a write may raise. */
    recordable(user: User, id: string) {
      const row = rows.get(id);
      const role = row?.roles.get(user.id);
      if (!row || !role || row.deleted || !canRecord(role)) refuseAccess();
      return row.student;
    },

    put(user: User, id: string, write: StudentWrite) {
      const row = findOwn(user, id) ?? insertWithinLimit(user, id, write);
      const { createdAt, updatedAt, version } = row.student;
      if (!row.deleted && write.updatedAt > updatedAt) {
        Object.assign(row.student, write, { createdAt, version: version + 1 });
      }
      return replyFor(row);
    },

    remove(user: User, id: string) {
      const blank = { displayName: "", createdAt: "", updatedAt: "" };
      const row = findOwn(user, id) ?? insert(user, id, blank);
      row.deleted = true;
      return replyFor(row);
    },
  };
}
