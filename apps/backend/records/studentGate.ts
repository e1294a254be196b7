import type { Queryable } from "@jotwren/database/connect";
import { access, students } from "@jotwren/database/schema/students";
import { canRecord, type Role } from "@jotwren/domain/student";
import { eq, type SQL, sql } from "drizzle-orm";

import { noAccess } from "../refusal";

export type Asking = { userId: string; studentId: string };
type Standing = { role: Role; version: number };

function openTo({ userId, studentId }: Asking): SQL {
  return sql`students.id = ${studentId} and access.user_id = ${userId} and not students.deleted`;
}

/** Any role may read. Gives that role and the student's version. */
export async function requireReader(
  db: Queryable,
  asking: Asking,
): Promise<Standing> {
  const [standing] = await db
    .select({ role: access.role, version: students.version })
    .from(students)
    .innerJoin(access, eq(access.studentId, students.id))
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
    const standing = await lockAndRaiseVersion(tx, asking);
    if (!standing || !canRecord(standing.role)) throw noAccess();

    const { version } = standing;
    const record = await apply(tx, version);
    const storedNothing = record.version !== version;
    if (storedNothing) {
      await tx
        .update(students)
        .set({ version: version - 1 })
        .where(eq(students.id, asking.studentId));
    }
    return record;
  });
}

/** The access row is locked too, so that a role taken away during the wait is seen. */
async function lockAndRaiseVersion(
  tx: Queryable,
  asking: Asking,
): Promise<Standing | undefined> {
  const lockedAccess = sql`(
    select student_id, role from students join access on student_id = students.id
    where ${openTo(asking)}
    for no key update
  ) as locked`;
  const [standing] = await tx
    .update(students)
    .set({ version: sql`version + 1` })
    .from(lockedAccess)
    .where(sql`students.id = locked.student_id`)
    .returning({ role: sql<Role>`locked.role`, version: students.version })
    .prepare("lock_and_raise_version")
    .execute();
  return standing;
}
