import type { Chart, Goal } from "@jotwren/domain/chart/chart";
import type {
  DayCommentWrite,
  DayStatusWrite,
  MarkWrite,
} from "@jotwren/domain/chart/dayRecords";
import type { Day } from "@jotwren/domain/days";
import type { Note, NoteContent } from "@jotwren/domain/note";
import type { Student } from "@jotwren/domain/student";
import type { SettingsChange, User } from "@jotwren/domain/user";
import type { StoreApi } from "zustand/vanilla";

import type { Shelves } from "./cache/shelves";
import type { ItemsByKey } from "./queue/queueItem";

export type SyncState = "queued" | "synced" | "failed";

/** A record as screens show it: the queue laid over the cache. */
export type Shown<Stored> = Omit<Stored, "version"> & { syncState: SyncState };

/** Its goals are in order, archived ones included. */
export type ShownChart = Shown<Chart> & { goals: Shown<Goal>[] };

/** One student's share of the cache and of the queue. */
export type Layers = { shelves: Shelves; queued: ItemsByKey };

/**
 * All that the phone holds on one student. It is a new object only when that student's
 * records change. `studentFile.ts` reads the dated records out of it.
 */
export type StudentFile = {
  student: Shown<Student>;
  /** By title, archived ones last. */
  charts: ShownChart[];
  /** False until the student's records have been downloaded once. True for a student added here. */
  downloaded: boolean;
  /** Today is always in memory. Earlier days come with `openStudent`. */
  history: "closed" | "open" | "unreadable";
  /** Not for screens, which read records through `studentFile.ts`. */
  layers: Layers;
};

/** A change that has not reached the server, in words for the sync list. */
export type UnsentChange = {
  id: string;
  /** Null for a change of settings. */
  student: { id: string; displayName: string } | null;
  /** What kind of change it is: "Concern", "Day comment", "New student". */
  title: string;
  /** All that the user wrote in it, or "". */
  text: string;
  date: Day | null;
  /** Why it failed, or null while it waits. */
  failure: string | null;
};

export type LogbookState = {
  user: User;
  /** The recordable students, A to Z. */
  files: StudentFile[];
  /** False until the list of students has been downloaded once. */
  rosterKnown: boolean;
  /** In the order in which they will be sent. */
  unsent: UnsentChange[];
  /** "unreachable": the phone has a network, but the last request got a 5xx or no reply of ours. */
  connection: "online" | "offline" | "unreachable";
  /** Why the last download stopped short, or null. */
  downloadFailure: string | null;
};

type Unstamped<Write> = Omit<Write, "updatedAt">;
export type Cell = Pick<MarkWrite, "chartId" | "goalId" | "date">;
export type ChartContent = Pick<Chart, "id" | "title" | "target" | "archived">;
export type GoalContent = Omit<Goal, "updatedAt" | "version">;

/**
 * Each write resolves once it is stored on the phone and shown, and never waits for the
 * network. Writes apply in the order of their calls. One that cannot be stored changes nothing
 * and rejects with a `Problem`, whose message is for the user.
 */
export type LogbookWrites = {
  /** Resolves to the new student's id. Rejects at the student limit. */
  addStudent(displayName: string): Promise<string>;
  renameStudent(studentId: string, displayName: string): Promise<void>;
  deleteStudent(studentId: string): Promise<void>;
  /** Resolves to the new note's id. */
  addNote(studentId: string, content: NoteContent): Promise<string>;
  editNote(note: Shown<Note>, content: NoteContent): Promise<void>;
  /** Also serves Undo: a note that was never attempted is simply cancelled. */
  deleteNote(studentId: string, noteId: string): Promise<void>;
  saveChart(studentId: string, chart: ChartContent): Promise<void>;
  saveGoal(studentId: string, goal: GoalContent): Promise<void>;
  /** Steps on from the value that the previous tap left, however fast the taps come. */
  cycleMark(studentId: string, cell: Cell): Promise<void>;
  setMark(studentId: string, mark: Unstamped<MarkWrite>): Promise<void>;
  setDayComment(
    studentId: string,
    comment: Unstamped<DayCommentWrite>,
  ): Promise<void>;
  setDayStatus(status: Unstamped<DayStatusWrite>): Promise<void>;
  changeSettings(change: SettingsChange): Promise<void>;
};

/** One user's records on this phone. */
export type Logbook = LogbookWrites & {
  store: StoreApi<LogbookState>;
  /** Brings the student's earlier records into memory. Never rejects: see `history`. */
  openStudent(studentId: string): Promise<void>;
  /** Sends what is ready, then downloads. Never rejects: see `connection` and `unsent`. */
  sync(): Promise<void>;
  retry(changeId: string): Promise<void>;
  /** How many other unsent changes would go if this one were discarded. */
  countDependents(changeId: string): number;
  discard(changeId: string): Promise<void>;
};
