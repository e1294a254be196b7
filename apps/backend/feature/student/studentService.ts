import type { Queryable } from "@jotwren/database/connect";
import type { Tombstone } from "@jotwren/domain/record";
import {
  type Student,
  type StudentWrite,
  studentLimitMessage,
} from "@jotwren/domain/student";
import type { User } from "@jotwren/domain/user";

import type { Deps } from "../../context";
import { writeForStudent } from "../../records/studentGate";
import { checkStamp, isLater } from "../../records/timeRules";
import { tombstoneOf } from "../../records/tombstone";
import { noAccess, Refusal } from "../../refusal";
import { lockSignedInUser } from "../me/userQueries";
import {
  countOwnStudents,
  findStudent,
  insertStudent,
  type StudentRow,
  updateStudent,
} from "./studentQueries";

export async function saveStudent(
  { db, clock }: Deps,
  user: User,
  id: string,
  write: StudentWrite,
): Promise<Student | Tombstone> {
  checkStamp(write, clock);

  return db.transaction(async (tx) => {
    const stored = await findAsOwner(tx, user, id);
    if (!stored) return addWithinLimit(tx, user, id, write);
    if (stored.deleted) return tombstoneOf(stored);
    if (!isLater(write, stored)) return ownStudent(stored);

    const asking = { userId: user.id, studentId: id };
    return writeForStudent(tx, asking, async (tx, version) => {
      const { displayName, updatedAt } = write;
      await updateStudent(tx, id, { displayName, updatedAt });
      return ownStudent({ ...stored, displayName, updatedAt, version });
    });
  });
}

export function deleteStudent(
  { db, clock }: Deps,
  user: User,
  id: string,
): Promise<Tombstone> {
  return db.transaction(async (tx) => {
    const stored = await findAsOwner(tx, user, id);
    if (!stored) return addAsDeleted(tx, user, id, clock.now().toISOString());
    if (stored.deleted) return tombstoneOf(stored);

    const asking = { userId: user.id, studentId: id };
    return writeForStudent(tx, asking, async (tx, version) => {
      await updateStudent(tx, id, { deleted: true });
      return tombstoneOf({ id, version });
    });
  });
}

/** Locking the user makes changes to their roster take turns, so that two cannot both fill the last slot. */
async function findAsOwner(
  tx: Queryable,
  user: User,
  id: string,
): Promise<StudentRow | undefined> {
  await lockSignedInUser(tx, user.id);
  const stored = await findStudent(tx, id);
  if (stored && stored.ownerId !== user.id) throw noAccess();
  return stored;
}

async function addWithinLimit(
  tx: Queryable,
  user: User,
  id: string,
  write: StudentWrite,
): Promise<Student> {
  if ((await countOwnStudents(tx, user.id)) >= user.studentLimit) {
    throw new Refusal("student_limit", studentLimitMessage(user.studentLimit));
  }
  const row = { ...write, id, ownerId: user.id, deleted: false, version: 1 };
  if (!(await insertStudent(tx, row))) throw noAccess();
  return ownStudent(row);
}

/** The PUT that adds this student may yet arrive. */
async function addAsDeleted(
  tx: Queryable,
  user: User,
  id: string,
  now: string,
): Promise<Tombstone> {
  const blank = { displayName: "", createdAt: now, updatedAt: now };
  const row = { ...blank, id, ownerId: user.id, deleted: true, version: 1 };
  if (!(await insertStudent(tx, row))) throw noAccess();
  return tombstoneOf(row);
}

function ownStudent({ deleted: _, ...student }: StudentRow): Student {
  return { ...student, role: "owner" };
}
