import type { Goal } from "@jotwren/domain/chart/chart";
import { type Day, dayOf } from "@jotwren/domain/days";
import type { NoteContent } from "@jotwren/domain/note";
import type { Credentials } from "@jotwren/domain/signIn";

import { createClient } from "../client";
import { marksIn, notesIn } from "../studentFile";
import type { FakeDevice } from "./fakeDevice";

type Ref = { id: string };

export const ALL_DAYS = { from: "1970-01-01", to: "9999-12-31" };

export type Phone = ReturnType<typeof createPhone>;

/** The real client on a fake device, with a user's actions as one call each. */
export function createPhone(device: FakeDevice) {
  let client = createClient(device.ports);

  function logbook() {
    const account = client.account.getState();
    if (account.status !== "signedIn")
      throw new Error(`The phone is ${account.status}.`);
    return account.logbook;
  }

  const state = () => logbook().store.getState();
  const today = () => dayOf(device.ports.now());

  function file({ id }: Ref) {
    const found = state().files.find(({ student }) => student.id === id);
    if (!found) throw new Error("That student is not on the phone.");
    return found;
  }

  function logNote(student: Ref, fields: Partial<NoteContent>) {
    return logbook().addNote(student.id, {
      kind: "observation",
      text: "",
      date: today(),
      tough: false,
      before: null,
      after: null,
      intensity: null,
      ...fields,
    });
  }

  function firstUnsentId() {
    const [change] = state().unsent;
    if (!change) throw new Error("Nothing is unsent.");
    return change.id;
  }

  return {
    ...device,
    client: () => client,
    account: () => client.account.getState(),
    logbook,
    state,
    file,
    firstUnsentId,
    names: () => state().files.map(({ student }) => student.displayName),
    unsent: () => state().unsent,
    notes: (student: Ref) => notesIn(file(student)),
    marks: (student: Ref) => marksIn(file(student), ALL_DAYS),

    async signIn(credentials: Credentials) {
      await client.signIn(credentials);
      await logbook().sync();
    },
    /** Kills the app and launches it again. */
    async restart() {
      client.stop();
      client = createClient(device.ports);
      await client.start();
    },
    sync: () => logbook().sync(),
    reconnect() {
      device.goOnline();
      return logbook().sync();
    },

    addStudent: async (name: string) => ({
      id: await logbook().addStudent(name),
    }),
    openStudent: (student: Ref) => logbook().openStudent(student.id),
    logNote,
    logWin: (student: Ref) => logNote(student, { kind: "win" }),
    editNote(student: Ref, noteId: string, fields: Partial<NoteContent>) {
      const note = notesIn(file(student)).find(({ id }) => id === noteId);
      if (!note) throw new Error("That note is not on the phone.");
      return logbook().editNote(note, { ...note, ...fields });
    },
    deleteNote: (student: Ref, noteId: string) =>
      logbook().deleteNote(student.id, noteId),
    /** Adds a chart with one goal, and gives the goal. */
    async addChart(student: Ref) {
      const chart = {
        id: device.ports.newId(),
        title: "Daily goals",
        target: 80,
        archived: false,
      };
      const goal = {
        id: device.ports.newId(),
        chartId: chart.id,
        label: "Raises a hand",
        order: 0,
        archived: false,
        addedOn: today(),
        archivedOn: null,
      };
      await logbook().saveChart(student.id, chart);
      await logbook().saveGoal(student.id, goal);
      return goal;
    },
    tap: (
      student: Ref,
      goal: Pick<Goal, "id" | "chartId">,
      date: Day = today(),
    ) =>
      logbook().cycleMark(student.id, {
        chartId: goal.chartId,
        goalId: goal.id,
        date,
      }),
  };
}
