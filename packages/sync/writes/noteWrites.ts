import type { Note } from "@jotwren/domain/note";

import { deletion } from "../change";
import type { Layers, LogbookWrites } from "../logbookTypes";
import { Problem } from "../problem";
import type { Write } from "./write";
import { requireAuthor, requireFile, requireLoggable } from "./writeRules";

function findNote({ shelves, queued }: Layers, id: string): Note | undefined {
  const change = queued.get(id)?.change;
  if (change) return change.kind === "notes" ? change.record : undefined;
  return [...shelves.values()]
    .flatMap(({ notes }) => notes)
    .find((note) => note.id === id);
}

export function noteWrites(
  write: Write,
  newId: () => string,
): Pick<LogbookWrites, "addNote" | "editNote" | "deleteNote"> {
  return {
    async addNote(studentId, content) {
      const id = newId();
      await write((context) => {
        const { student } = requireFile(context, studentId);
        requireLoggable(content.date, context);
        const stamp = context.stamp();
        const record = {
          ...content,
          ...context.author,
          ...stamp,
          id,
          studentId,
          createdAt: stamp.updatedAt,
        };
        return { student, change: { kind: "notes", record } };
      });
      return id;
    },

    editNote: (note, content) =>
      write((context) => {
        const { student, layers } = requireFile(context, note.studentId);
        const shown = findNote(layers, note.id);
        if (!shown) {
          throw new Problem(
            "not_found",
            "This note has been deleted. To keep your words, copy them into a new note.",
          );
        }
        requireAuthor(shown, context.user);
        // A note from before the school year stays editable.
        if (content.date !== shown.date) {
          requireLoggable(content.date, context);
        }
        const record = { ...shown, ...content, ...context.stamp(shown) };
        return { student, shown, change: { kind: "notes", record } };
      }),

    deleteNote: (studentId, noteId) =>
      write((context) => {
        const { student, layers } = requireFile(context, studentId);
        const shown = findNote(layers, noteId);
        if (!shown) return null;
        requireAuthor(shown, context.user);
        return { student, shown, change: deletion("notes", noteId) };
      }),
  };
}
