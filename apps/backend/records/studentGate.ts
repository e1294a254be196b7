import type { Queryable } from "@jotwren/database/connect";
import { access, students } from "@jotwren/database/schema/students";
import { canRecord, type Role } from "@jotwren/domain/student";
import { and, eq, not, type SQL } from "drizzle-orm";

import { noAccess } from "../refusal";

export type Asking = { userId: string; studentId: string };
type Standing = { role: Role; version: number };

const standingColumns = { role: access.role, version: students.version };
const accessToStudent = eq(access.studentId, students.id);

function openTo({ userId, studentId }: Asking): SQL | undefined {
  return and(
    eq(students.id, studentId),
    eq(access.userId, userId),
    not(students.deleted),
  );
}

/** Any role may read. Gives that role and the student's version. */
export async function requireReader(
  db: Queryable,
  asking: Asking,
): Promise<Standing> {
  const [standing] = await db
    .select(standingColumns)
    .from(students)
    .innerJoin(access, accessToStudent)
    .where(openTo(asking));
  if (!standing) throw noAccess();
  return standing;
}

/**
 * Every write to a student's records comes through here. The student stays locked until commit,
 * so version order is commit order and a download by version can skip nothing.
 *
 * `apply` either stores a record stamped with `version`, or gives back the one that stands.
 */
export function writeForStudent<Result extends { version: number }>(
  db: Queryable,
  asking: Asking,
  apply: (tx: Queryable, version: number) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    // The access row is locked too, so that a role taken away during the wait is seen.
    const [standing] = await tx
      .select(standingColumns)
      .from(students)
      .innerJoin(access, accessToStudent)
      .where(openTo(asking))
      .for("no key update")
      .prepare("lock_student")
      .execute();
    if (!standing || !canRecord(standing.role)) throw noAccess();

    const version = standing.version + 1;
    const record = await apply(tx, version);
    if (record.version === version) {
      await tx
        .update(students)
        .set({ version })
        .where(eq(students.id, asking.studentId))
        .prepare("set_student_version")
        .execute();
    }
    return record;
  });
}
