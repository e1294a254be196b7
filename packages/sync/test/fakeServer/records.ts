import type { ChartWrite, GoalWrite } from "@jotwren/domain/chart/chart";
import type {
  DayCommentWrite,
  DayStatusWrite,
  MarkWrite,
} from "@jotwren/domain/chart/dayRecords";
import { type Day, loggableDays, shiftDay } from "@jotwren/domain/days";
import type { NoteWrite } from "@jotwren/domain/note";
import type { Tombstone } from "@jotwren/domain/record";
import type { User } from "@jotwren/domain/user";

import {
  type RecordKind,
  type RecordOf,
  recordKey,
  recordsByKind,
} from "../../recordKinds";
import { refuse, refuseAccess } from "./refusals";
import type { Roster } from "./roster";

export const VERSIONS_PER_PAGE = 2000;

type Table<Stored> = Map<string, { studentId: string; record: Stored }>;

export function utcDay(instant: string): Day {
  return instant.slice(0, "YYYY-MM-DD".length);
}

function signed<Write>(write: Write, user: User) {
  return {
    ...write,
    authorId: user.id,
    authorName: user.displayName,
    version: 0,
  };
}

export function createRecordStore(roster: Roster, now: () => Date) {
  const tombstones: Table<Tombstone> = new Map();
  const tables: { [Kind in RecordKind]: Table<RecordOf[Kind]> } = {
    notes: new Map(),
    charts: new Map(),
    goals: new Map(),
    marks: new Map(),
    dayComments: new Map(),
    dayStatuses: new Map(),
  };

  function checkDate(user: User, date: Day, updatedAt: string) {
    if (date > shiftDay(utcDay(now().toISOString()), 1)) {
      refuse("invalid", "date: Choose today or an earlier day.");
    }
    const earliest =
      user.schoolYearStart ??
      loggableDays(null, shiftDay(utcDay(updatedAt), -1)).from;
    if (date < earliest)
      refuse("invalid", `date: Choose ${earliest} or a later day.`);
  }

  function dateOf(record: RecordOf[RecordKind] | undefined) {
    return record && "date" in record ? record.date : null;
  }

  function putIfLater<Kind extends RecordKind>(
    user: User,
    studentId: string,
    kind: Kind,
    write: RecordOf[Kind],
  ): RecordOf[Kind] {
    const student = roster.recordable(user, studentId);
    const held = tables[kind].get(recordKey(kind, write));
    if (held && held.studentId !== studentId) refuseAccess();
    if (held && held.record.updatedAt >= write.updatedAt) return held.record;

    const date = dateOf(write);
    if (date && date !== dateOf(held?.record))
      checkDate(user, date, write.updatedAt);
    const record = { ...write, version: ++student.version };
    tables[kind].set(recordKey(kind, write), { studentId, record });
    return record;
  }

  function studentOfChart(chartId: string) {
    return (tables.charts.get(chartId) ?? refuseAccess()).studentId;
  }

  function findOwnNote(user: User, studentId: string, id: string) {
    roster.recordable(user, studentId);
    const note = tables.notes.get(id)?.record;
    if (note && note.authorId !== user.id) refuseAccess();
    return note;
  }

  function select(studentId: string, since = 0, upTo = Infinity) {
    const from = <Stored extends { version: number }>(table: Table<Stored>) =>
      [...table.values()]
        .filter((row) => row.studentId === studentId)
        .map((row) => row.record)
        .filter(({ version }) => since < version && version <= upTo);
    return {
      ...recordsByKind((kind) => from(tables[kind])),
      deletedNotes: from(tombstones),
    };
  }

  return {
    select,

    changes(user: User, studentId: string, since: number) {
      const { version } = roster.recordable(user, studentId);
      const upTo = Math.min(version, since + VERSIONS_PER_PAGE);
      return { upTo, more: upTo < version, ...select(studentId, since, upTo) };
    },

    putNote(user: User, id: string, write: NoteWrite) {
      const { createdAt } = findOwnNote(user, write.studentId, id) ?? write;
      const note = signed({ ...write, id, createdAt }, user);
      return (
        tombstones.get(id)?.record ??
        putIfLater(user, write.studentId, "notes", note)
      );
    },

    deleteNote(user: User, id: string, claimedStudentId: string) {
      const known = tables.notes.get(id) ?? tombstones.get(id);
      const studentId = known?.studentId ?? claimedStudentId;
      findOwnNote(user, studentId, id);
      const record = tombstones.get(id)?.record ?? {
        id,
        deleted: true,
        version: ++roster.recordable(user, studentId).version,
      };
      tables.notes.delete(id);
      tombstones.set(id, { studentId, record });
      return record;
    },

    putChart(user: User, id: string, write: ChartWrite) {
      const createdBy = tables.charts.get(id)?.record.createdBy ?? user.id;
      return putIfLater(user, write.studentId, "charts", {
        ...write,
        id,
        createdBy,
        version: 0,
      });
    },

    putGoal(user: User, id: string, write: GoalWrite) {
      const held = tables.goals.get(id)?.record;
      const day = utcDay(write.updatedAt);
      return putIfLater(user, studentOfChart(write.chartId), "goals", {
        ...write,
        id,
        addedOn: write.addedOn ?? held?.addedOn ?? day,
        archivedOn: write.archived
          ? (write.archivedOn ?? held?.archivedOn ?? day)
          : null,
        version: 0,
      });
    },

    putMark(user: User, write: MarkWrite) {
      if (tables.goals.get(write.goalId)?.record.chartId !== write.chartId)
        refuseAccess();
      return putIfLater(
        user,
        studentOfChart(write.chartId),
        "marks",
        signed(write, user),
      );
    },

    putDayComment: (user: User, write: DayCommentWrite) =>
      putIfLater(
        user,
        studentOfChart(write.chartId),
        "dayComments",
        signed(write, user),
      ),

    putDayStatus: (user: User, write: DayStatusWrite) =>
      putIfLater(user, write.studentId, "dayStatuses", signed(write, user)),
  };
}
