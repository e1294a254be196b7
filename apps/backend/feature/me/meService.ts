import { mergeSettings } from "@jotwren/domain/settingsMerge";
import {
  findSchoolYearProblem,
  type SettingsChange,
  type User,
} from "@jotwren/domain/user";

import type { Deps } from "../../context";
import { checkStamp, latestToday } from "../../records/timeRules";
import { invalid } from "../../refusal";
import { findSettingStamps, lockSignedInUser, storeUser } from "./userQueries";

export function changeSettings(
  { db, clock }: Deps,
  userId: string,
  change: SettingsChange,
): Promise<User> {
  if (change.updatedAt) checkStamp({ updatedAt: change.updatedAt }, clock);

  return db.transaction(async (tx) => {
    const stored = {
      user: await lockSignedInUser(tx, userId),
      stamps: await findSettingStamps(tx, userId),
    };
    const { user, stamps } = mergeSettings(stored, change, clock.now());
    const problem = findSchoolYearProblem(user, latestToday(clock));
    if (problem) throw invalid(problem.field, problem.message);

    await storeUser(tx, { ...user, settingStamps: stamps });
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
