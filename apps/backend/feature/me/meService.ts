import {
  findSchoolYearProblem,
  type SettingsChange,
  type User,
} from "@jotwren/domain/user";

import type { Deps } from "../../context";
import { latestToday } from "../../records/timeRules";
import { invalid } from "../../refusal";
import { lockSignedInUser, storeUser } from "./userQueries";

export function changeSettings(
  { db, clock }: Deps,
  userId: string,
  change: SettingsChange,
): Promise<User> {
  return db.transaction(async (tx) => {
    const user = { ...(await lockSignedInUser(tx, userId)), ...change };
    const problem = findSchoolYearProblem(user, latestToday(clock));
    if (problem) throw invalid(problem.field, problem.message);

    await storeUser(tx, user);
    return user;
  });
}

/** Asking again keeps the date of the first request. */
export function requestDeletion(
  { db, clock }: Deps,
  userId: string,
): Promise<User> {
  return db.transaction(async (tx) => {
    const user = await lockSignedInUser(tx, userId);
    user.deletionRequestedAt ??= clock.now().toISOString();
    await storeUser(tx, user);
    return user;
  });
}
