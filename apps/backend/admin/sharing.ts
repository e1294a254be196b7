import type { Queryable } from "@jotwren/database/connect";
import { access, students } from "@jotwren/database/schema/students";
import type { Role } from "@jotwren/domain/student";
import { and, eq, ne, not, sql } from "drizzle-orm";

import { OperatorError } from "../command";
import { lockAccount } from "./accounts";

export type SharedRole = Exclude<Role, "owner">;
type Colleague = { studentId: string; email: string };

export function shareStudent(
  db: Queryable,
  { studentId, email, role }: Colleague & { role: SharedRole },
): Promise<void> {
  return db.transaction(async (tx) => {
    const userId = await lockColleague(tx, { studentId, email });
    await tx
      .insert(access)
      .values({ studentId, userId, role })
      .onConflictDoUpdate({
        target: [access.studentId, access.userId],
        set: { role, grantedAt: sql`now()` },
        // Repeating a share keeps the recorder's place in line to inherit the student.
        setWhere: ne(access.role, role),
      });
  });
}

export function unshareStudent(
  db: Queryable,
  { studentId, email }: Colleague,
): Promise<void> {
  return db.transaction(async (tx) => {
    const userId = await lockColleague(tx, { studentId, email });
    const { count } = await tx
      .delete(access)
      .where(and(eq(access.studentId, studentId), eq(access.userId, userId)));
    if (count === 0) {
      throw new OperatorError(`That student is not shared with ${email}.`);
    }
  });
}

/** Gives the user's id. The student is locked too, so that the user cannot inherit them meanwhile. */
async function lockColleague(
  tx: Queryable,
  { studentId, email }: Colleague,
): Promise<string> {
  const user = await lockAccount(tx, email);
  const [student] = await tx
    .select({ ownerId: students.ownerId })
    .from(students)
    .where(and(eq(students.id, studentId), not(students.deleted)))
    .for("no key update");
  if (!student) throw new OperatorError(`No student has the id ${studentId}.`);
  if (student.ownerId === user.id) {
    throw new OperatorError(
      `${email} owns that student, and an owner's access can't be changed.`,
    );
  }
  return user.id;
}
