import type { Queryable } from "@jotwren/database/connect";
import { users } from "@jotwren/database/schema/accounts";
import {
  dayComments,
  dayStatuses,
  goals,
  marks,
} from "@jotwren/database/schema/charts";
import type {
  DayComment,
  DayStatus,
  Mark,
} from "@jotwren/domain/chart/dayRecords";
import { and, eq, type SQL } from "drizzle-orm";

/** Marks, comments and statuses have no id. Each fills a slot, such as one goal on one day. */
export type Slot<DayRecord> = {
  occupant(tx: Queryable, record: DayRecord): Promise<DayRecord | undefined>;
  fill(tx: Queryable, studentId: string, record: DayRecord): Promise<void>;
};

export function selectMarks(
  db: Queryable,
  where: SQL | undefined,
): Promise<Mark[]> {
  return db
    .select({
      chartId: goals.chartId,
      goalId: marks.goalId,
      date: marks.date,
      value: marks.value,
      authorId: marks.authorId,
      authorName: users.displayName,
      updatedAt: marks.updatedAt,
      version: marks.version,
    })
    .from(marks)
    .innerJoin(goals, eq(goals.id, marks.goalId))
    .leftJoin(users, eq(users.id, marks.authorId))
    .where(where)
    .orderBy(marks.date, goals.order)
    .prepare("select_marks")
    .execute();
}

export const markSlot: Slot<Mark> = {
  async occupant(tx, { goalId, date }) {
    const [mark] = await selectMarks(
      tx,
      and(eq(marks.goalId, goalId), eq(marks.date, date)),
    );
    return mark;
  },
  async fill(tx, studentId, mark) {
    await tx
      .insert(marks)
      .values({ ...mark, studentId })
      .onConflictDoUpdate({ target: [marks.goalId, marks.date], set: mark })
      .prepare("fill_mark")
      .execute();
  },
};

export function selectDayComments(
  db: Queryable,
  where: SQL | undefined,
): Promise<DayComment[]> {
  return db
    .select({
      chartId: dayComments.chartId,
      date: dayComments.date,
      text: dayComments.text,
      authorId: dayComments.authorId,
      authorName: users.displayName,
      updatedAt: dayComments.updatedAt,
      version: dayComments.version,
    })
    .from(dayComments)
    .leftJoin(users, eq(users.id, dayComments.authorId))
    .where(where)
    .orderBy(dayComments.date);
}

export const dayCommentSlot: Slot<DayComment> = {
  async occupant(tx, { chartId, date, authorId }) {
    const [comment] = await selectDayComments(
      tx,
      and(
        eq(dayComments.chartId, chartId),
        eq(dayComments.date, date),
        eq(dayComments.authorId, authorId),
      ),
    );
    return comment;
  },
  async fill(tx, studentId, comment) {
    await tx
      .insert(dayComments)
      .values({ ...comment, studentId })
      .onConflictDoUpdate({
        target: [dayComments.chartId, dayComments.date, dayComments.authorId],
        set: comment,
      });
  },
};

export function selectDayStatuses(
  db: Queryable,
  where: SQL | undefined,
): Promise<DayStatus[]> {
  return db
    .select({
      studentId: dayStatuses.studentId,
      date: dayStatuses.date,
      status: dayStatuses.status,
      authorId: dayStatuses.authorId,
      authorName: users.displayName,
      updatedAt: dayStatuses.updatedAt,
      version: dayStatuses.version,
    })
    .from(dayStatuses)
    .leftJoin(users, eq(users.id, dayStatuses.authorId))
    .where(where)
    .orderBy(dayStatuses.date);
}

export const dayStatusSlot: Slot<DayStatus> = {
  async occupant(tx, { studentId, date }) {
    const [status] = await selectDayStatuses(
      tx,
      and(eq(dayStatuses.studentId, studentId), eq(dayStatuses.date, date)),
    );
    return status;
  },
  async fill(tx, studentId, status) {
    await tx
      .insert(dayStatuses)
      .values({ ...status, studentId })
      .onConflictDoUpdate({
        target: [dayStatuses.studentId, dayStatuses.date],
        set: status,
      });
  },
};
