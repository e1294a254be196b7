import type {
  Chart,
  ChartWrite,
  Goal,
  GoalWrite,
} from "@jotwren/domain/chart/chart";
import type { User } from "@jotwren/domain/user";

import type { Deps } from "../../context";
import { writeForStudent } from "../../records/studentGate";
import { checkStamp, isLater, utcDayOf } from "../../records/timeRules";
import { noAccess } from "../../refusal";
import {
  findChart,
  findGoal,
  storeChart,
  storeGoal,
  studentIdOfChart,
} from "./chartQueries";

export async function saveChart(
  { db, clock }: Deps,
  user: User,
  id: string,
  write: ChartWrite,
): Promise<Chart> {
  checkStamp(write, clock);

  const asking = { userId: user.id, studentId: write.studentId };
  return writeForStudent(db, asking, async (tx, version) => {
    const stored = await findChart(tx, id);
    if (stored && stored.studentId !== write.studentId) throw noAccess();
    if (stored && !isLater(write, stored)) return stored;

    const createdBy = stored ? stored.createdBy : user.id;
    const chart = { ...write, id, createdBy, version };
    if (!(await storeChart(tx, chart))) throw noAccess();
    return chart;
  });
}

export async function saveGoal(
  { db, clock }: Deps,
  user: User,
  id: string,
  write: GoalWrite,
): Promise<Goal> {
  checkStamp(write, clock);

  const studentId = await studentIdOfChart(db, write.chartId);
  const asking = { userId: user.id, studentId };
  return writeForStudent(db, asking, async (tx, version) => {
    const stored = await findGoal(tx, id);
    if (stored && stored.chartId !== write.chartId) throw noAccess();
    if (stored && !isLater(write, stored)) return stored;

    const goal = { ...write, ...goalDays(write, stored), id, version };
    if (!(await storeGoal(tx, studentId, goal))) throw noAccess();
    return goal;
  });
}

function goalDays(
  write: GoalWrite,
  stored: Goal | undefined,
): Pick<Goal, "addedOn" | "archivedOn"> {
  const dayOfWrite = utcDayOf(write.updatedAt);
  const addedOn = write.addedOn ?? stored?.addedOn ?? dayOfWrite;
  const archivedOn = write.archivedOn ?? stored?.archivedOn ?? dayOfWrite;
  return { addedOn, archivedOn: write.archived ? archivedOn : null };
}
