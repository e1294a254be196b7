import { nextMarkValue } from "@jotwren/domain/chart/dayRecords";
import type { Day } from "@jotwren/domain/days";
import type { StudentFile } from "@jotwren/sync/logbookTypes";
import { nextId } from "@jotwren/sync/test/fakeIds";
import type { Phone } from "@jotwren/sync/test/phone";

import type { Fields } from "./snapshots";

/** `words` are used in no other edit. `pick` chooses among whatever the phone shows. */
type Choices = {
  phone: Phone;
  file: StudentFile;
  date: Day;
  words: string;
  pick: number;
};

/** Gives the fields that the user expects to have saved, or null when there was nothing to edit. */
type Edit = (choices: Choices) => Promise<Fields | null>;

export function pickFrom<Item>(items: Item[], pick: number): Item | undefined {
  return items[pick % items.length];
}

/** Ids rise, so the first is the note that Undo would remove. */
function ownNotes({ phone, file }: Choices) {
  return phone
    .notes(file.student)
    .filter(({ authorId }) => authorId === phone.state().user.id)
    .sort((a, b) => b.id.localeCompare(a.id));
}

export const EDITS = {
  async addNote({ phone, file, date, words: text }) {
    return {
      id: await phone.logNote(file.student, { text, date }),
      text,
      date,
    };
  },

  async editNote(choices) {
    const { phone, file, date, words: text, pick } = choices;
    const note = pickFrom(ownNotes(choices), pick);
    if (!note) return null;
    await phone.editNote(file.student, note.id, { text, date });
    return { id: note.id, text, date };
  },

  async deleteNote(choices) {
    const note = pickFrom(ownNotes(choices), choices.pick);
    if (!note) return null;
    await choices.phone.deleteNote(choices.file.student, note.id);
    return { id: note.id, deleted: true };
  },

  async addStudent({ phone, words: displayName }) {
    return { ...(await phone.addStudent(displayName)), displayName };
  },

  async renameStudent({ phone, file: { student }, words: displayName }) {
    if (student.role !== "owner") return null;
    await phone.logbook().renameStudent(student.id, displayName);
    return { id: student.id, displayName };
  },

  async deleteStudent({ phone, file: { student }, pick }) {
    // The first is the one that all three phones share.
    const isFirst = pick % phone.state().files.length === 0;
    if (student.role !== "owner" || isFirst) return null;
    await phone.logbook().deleteStudent(student.id);
    return { id: student.id, deleted: true };
  },

  async saveChart({ phone, file, words: title, pick }) {
    const chart = {
      id: file.charts[pick]?.id ?? nextId(),
      title,
      target: 80,
      archived: false,
    };
    await phone.logbook().saveChart(file.student.id, chart);
    return chart;
  },

  async saveGoal({ phone, file, date, words: label, pick }) {
    const chart = pickFrom(file.charts, pick);
    if (!chart) return null;
    const goal = {
      id: chart.goals[pick]?.id ?? nextId(),
      chartId: chart.id,
      label,
      order: pick,
      archived: false,
      addedOn: date,
      archivedOn: null,
    };
    await phone.logbook().saveGoal(file.student.id, goal);
    return goal;
  },

  async tap({ phone, file, date, pick }) {
    const goal = pickFrom(
      file.charts.flatMap(({ goals }) => goals),
      pick,
    );
    if (!goal) return null;
    const before = phone
      .marks(file.student)
      .find((mark) => mark.goalId === goal.id && mark.date === date);
    await phone.tap(file.student, goal, date);
    return {
      goalId: goal.id,
      date,
      value: nextMarkValue(before?.value ?? null),
    };
  },

  async clearMark({ phone, file, date, pick }) {
    const goal = pickFrom(
      file.charts.flatMap(({ goals }) => goals),
      pick,
    );
    if (!goal) return null;
    const mark = { chartId: goal.chartId, goalId: goal.id, date, value: null };
    await phone.logbook().setMark(file.student.id, mark);
    return mark;
  },

  async comment({ phone, file, date, words: text, pick }) {
    const chart = pickFrom(file.charts, pick);
    if (!chart) return null;
    const comment = { chartId: chart.id, date, text };
    await phone.logbook().setDayComment(file.student.id, comment);
    return { ...comment, authorId: phone.state().user.id };
  },

  async setDayStatus({ phone, file, date, pick }) {
    const status = pick === 0 ? "absent" : null;
    const write = { studentId: file.student.id, date, status } as const;
    await phone.logbook().setDayStatus(write);
    return write;
  },

  async changeSettings({ phone, pick }) {
    const reminderTime = `16:0${pick}`;
    await phone.logbook().changeSettings({ reminderTime });
    return { id: phone.state().user.id, reminderTime };
  },
} satisfies Record<string, Edit>;
