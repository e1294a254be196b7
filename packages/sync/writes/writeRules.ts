import { type Day, loggableDays } from "@jotwren/domain/days";
import { NO_ACCESS_MESSAGE } from "@jotwren/domain/refusal";
import { studentLimitMessage } from "@jotwren/domain/student";
import {
  findSchoolYearProblem,
  type SettingsChange,
  type User,
} from "@jotwren/domain/user";

import type { LogbookState, StudentFile } from "../logbookTypes";
import { Problem } from "../problem";
import type { WriteContext } from "./write";

export function requireFile(
  { files }: LogbookState,
  studentId: string,
): StudentFile {
  const file = files.find(({ student }) => student.id === studentId);
  if (!file) throw new Problem("no_access", NO_ACCESS_MESSAGE);
  return file;
}

export function requireFreeSlot({ user, files }: LogbookState): void {
  const owned = files.filter(({ student }) => student.ownerId === user.id);
  if (owned.length >= user.studentLimit) {
    throw new Problem("student_limit", studentLimitMessage(user.studentLimit));
  }
}

export function requireOwner({ student }: StudentFile): void {
  if (student.role !== "owner") {
    throw new Problem(
      "no_access",
      "Only the person who added this student can rename or delete them.",
    );
  }
}

export function requireAuthor(note: { authorId: string }, user: User): void {
  if (note.authorId !== user.id) {
    throw new Problem(
      "no_access",
      "Only the person who wrote this note can change it.",
    );
  }
}

export function requireLoggable(
  date: Day,
  { user, today }: WriteContext,
): void {
  const { from, to } = loggableDays(user.schoolYearStart, today);
  if (date > to)
    throw new Problem("invalid", "Choose today or an earlier day.");
  if (date < from) {
    throw new Problem(
      "invalid",
      "That day is before your school year. Choose a later day, or change the year in Settings.",
    );
  }
}

export function requireSoundSchoolYear(
  change: SettingsChange,
  { user, today }: WriteContext,
): void {
  if (!("schoolYearStart" in change || "schoolYearEnd" in change)) return;
  const problem = findSchoolYearProblem({ ...user, ...change }, today);
  if (problem) throw new Problem("invalid", problem.message);
}
