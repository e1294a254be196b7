import type { Queryable } from "@jotwren/database/connect";
import { access, students } from "@jotwren/database/schema/students";
import type { Student } from "@jotwren/domain/student";
import { and, eq, not } from "drizzle-orm";

export type StudentRow = typeof students.$inferSelect;

/** Every student that the user has a role for, viewer included. */
export function listStudents(
  db: Queryable,
  userId: string,
): Promise<Student[]> {
  return db
    .select({
      id: students.id,
      displayName: students.displayName,
      ownerId: students.ownerId,
      createdAt: students.createdAt,
      updatedAt: students.updatedAt,
      version: students.version,
      role: access.role,
    })
    .from(access)
    .innerJoin(students, eq(students.id, access.studentId))
    .where(and(eq(access.userId, userId), not(students.deleted)))
    .orderBy(students.displayName, students.id);
}

export async function findStudent(
  db: Queryable,
  id: string,
): Promise<StudentRow | undefined> {
  const [row] = await db.select().from(students).where(eq(students.id, id));
  return row;
}

export function countOwnStudents(
  db: Queryable,
  ownerId: string,
): Promise<number> {
  return db.$count(
    students,
    and(eq(students.ownerId, ownerId), not(students.deleted)),
  );
}

/** False when someone else has just taken the id. */
export async function insertStudent(
  tx: Queryable,
  row: StudentRow,
): Promise<boolean> {
  const { count } = await tx.insert(students).values(row).onConflictDoNothing();
  if (count === 0) return false;

  await tx
    .insert(access)
    .values({ studentId: row.id, userId: row.ownerId, role: "owner" });
  return true;
}

export async function updateStudent(
  tx: Queryable,
  id: string,
  change: Partial<StudentRow>,
): Promise<void> {
  await tx.update(students).set(change).where(eq(students.id, id));
}
