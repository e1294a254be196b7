import type {
  DayComment,
  DayCommentWrite,
  DayStatus,
  DayStatusWrite,
  Mark,
  MarkWrite,
} from "@jotwren/domain/chart/dayRecords";
import type { User } from "@jotwren/domain/user";

import type { Deps } from "../../context";
import { writeForStudent } from "../../records/studentGate";
import {
  checkDate,
  checkStamp,
  type DatedWrite,
  isLater,
} from "../../records/timeRules";
import { studentIdOfChart, studentIdOfGoal } from "./chartQueries";
import {
  dayCommentSlot,
  dayStatusSlot,
  markSlot,
  type Slot,
} from "./dayRecordQueries";

/** An archived goal still takes a mark: it may have been made offline before the archiving. */
export async function saveMark(
  deps: Deps,
  user: User,
  write: MarkWrite,
): Promise<Mark> {
  checkStamp(write, deps.clock);
  const studentId = await studentIdOfGoal(deps.db, write);
  return fillIfLater(deps, user, studentId, markSlot, signed(write, user));
}

export async function saveDayComment(
  deps: Deps,
  user: User,
  write: DayCommentWrite,
): Promise<DayComment> {
  checkStamp(write, deps.clock);
  const studentId = await studentIdOfChart(deps.db, write.chartId);
  const comment = signed(write, user);
  return fillIfLater(deps, user, studentId, dayCommentSlot, comment);
}

export async function saveDayStatus(
  deps: Deps,
  user: User,
  write: DayStatusWrite,
): Promise<DayStatus> {
  checkStamp(write, deps.clock);
  const status = signed(write, user);
  return fillIfLater(deps, user, write.studentId, dayStatusSlot, status);
}

type Signature = { authorId: string; authorName: string; version: number };

/** Version 0 stands for "not stored yet". */
function signed<Write>(write: Write, user: User): Write & Signature {
  return {
    ...write,
    authorId: user.id,
    authorName: user.displayName,
    version: 0,
  };
}

function fillIfLater<DayRecord extends DatedWrite & { version: number }>(
  { db, clock }: Deps,
  user: User,
  studentId: string,
  slot: Slot<DayRecord>,
  write: NoInfer<DayRecord>,
): Promise<DayRecord> {
  const asking = { userId: user.id, studentId };
  return writeForStudent(db, asking, async (tx, version) => {
    const stored = await slot.occupant(tx, write);
    if (stored && !isLater(write, stored)) return stored;
    if (!stored) checkDate(write, user, clock);

    const record = { ...write, version };
    await slot.fill(tx, studentId, record);
    return record;
  });
}
