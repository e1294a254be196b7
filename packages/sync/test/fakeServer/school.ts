import type { Chart, Goal } from "@jotwren/domain/chart/chart";
import type { AwayReason, MarkValue } from "@jotwren/domain/chart/dayRecords";
import { type Day, dayOf, shiftDay } from "@jotwren/domain/days";
import { DEFAULTS } from "@jotwren/domain/limits";
import {
  type NoteWrite,
  noteSchema,
  noteWriteSchema,
} from "@jotwren/domain/note";
import { type Role, studentSchema } from "@jotwren/domain/student";
import type { User } from "@jotwren/domain/user";

import { stampAfter } from "../../clock";
import { nextId } from "../fakeIds";
import type { FakeServer } from "./routes";

type Ref = { id: string };

type NewChart = Partial<Pick<Chart, "title" | "target" | "archived">> & {
  /** A label, or a label with other fields. Goals date from 60 days ago unless told otherwise. */
  goals?: (string | (Partial<Goal> & Pick<Goal, "label">))[];
};

/** Sets the fake server's data up, and reads what has arrived, without any request. */
export function schoolOn(
  { accounts, roster, records }: FakeServer,
  now: () => Date,
) {
  // A minute old, so that what a phone does next is later, even while time stands still.
  let lastStamp: string | null = null;
  function stamp() {
    lastStamp = stampAfter(lastStamp, new Date(now().getTime() - 60_000));
    return lastStamp;
  }

  return {
    /** The result can be passed to `signIn` as it is. */
    addUser(fields: Partial<User> = {}, password = "correct horse") {
      const names = {
        email: `${nextId()}@school.example`,
        displayName: "Ms. Rivera",
      };
      return { ...accounts.add({ ...names, ...fields }, password), password };
    },

    addStudent(owner: Ref, displayName: string) {
      const createdAt = stamp();
      const write = { displayName, createdAt, updatedAt: createdAt };
      return studentSchema.parse(
        roster.put(accounts.find(owner), nextId(), write),
      );
    },

    share(student: Ref, user: Ref, role: Role = "recorder") {
      roster.rolesOf(student.id).set(user.id, role);
    },

    unshare(student: Ref, user: Ref) {
      roster.rolesOf(student.id).delete(user.id);
    },

    /** Today's one-touch Win, unless told otherwise. */
    addNote(author: Ref, student: Ref, fields: Partial<NoteWrite> = {}) {
      const createdAt = fields.createdAt ?? stamp();
      const write = noteWriteSchema.parse({
        studentId: student.id,
        kind: "win",
        text: "",
        date: dayOf(now()),
        createdAt,
        updatedAt: createdAt,
        ...fields,
      });
      return noteSchema.parse(
        records.putNote(accounts.find(author), nextId(), write),
      );
    },

    addChart(
      author: Ref,
      student: Ref,
      { goals = [], ...fields }: NewChart = {},
    ) {
      const user = accounts.find(author);
      const chart = records.putChart(user, nextId(), {
        studentId: student.id,
        title: "Daily goals",
        target: DEFAULTS.weeklyTarget,
        archived: false,
        updatedAt: stamp(),
        ...fields,
      });
      return {
        ...chart,
        goals: goals.map((goal, order) =>
          records.putGoal(user, nextId(), {
            chartId: chart.id,
            order,
            archived: false,
            addedOn: shiftDay(dayOf(now()), -60),
            updatedAt: stamp(),
            ...(typeof goal === "string" ? { label: goal } : goal),
          }),
        ),
      };
    },

    setMark: (author: Ref, goal: Goal, date: Day, value: MarkValue | null) =>
      records.putMark(accounts.find(author), {
        chartId: goal.chartId,
        goalId: goal.id,
        date,
        value,
        updatedAt: stamp(),
      }),

    setDayComment: (author: Ref, chart: Ref, date: Day, text: string) =>
      records.putDayComment(accounts.find(author), {
        chartId: chart.id,
        date,
        text,
        updatedAt: stamp(),
      }),

    setDayStatus: (
      author: Ref,
      student: Ref,
      date: Day,
      status: AwayReason | null,
    ) =>
      records.putDayStatus(accounts.find(author), {
        studentId: student.id,
        date,
        status,
        updatedAt: stamp(),
      }),

    expireAccessTokens: accounts.expireAccessTokens,
    endSignIns: accounts.endSignIns,

    userFor: accounts.find,
    studentsFor: (user: Ref) => roster.listFor(user.id),
    /** Each kind is in the order of arrival. */
    recordsFor: (student: Ref) => records.select(student.id),
    notesFor: (student: Ref) => records.select(student.id).notes,
  };
}
