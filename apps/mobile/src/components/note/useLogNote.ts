import { useCallback } from "react";

import { dayOf } from "@jotwren/domain/days";
import type { NoteContent } from "@jotwren/domain/note";

import type { NamedStudent } from "../../navigation/routes";
import { useLogbook, usePorts } from "../../state/contexts";
import { useShowToast } from "../../state/toasts";
import { shortDay } from "../../words/dates";
import { KIND_LOOKS } from "./kinds";

/** Saves a new note, then offers to undo it. */
export function useLogNote(): (
  student: NamedStudent,
  content: NoteContent,
) => Promise<void> {
  const logbook = useLogbook();
  const { now } = usePorts();
  const showToast = useShowToast();

  return useCallback(
    async (student, content) => {
      const noteId = await logbook.addNote(student.id, content);
      const { icon, label } = KIND_LOOKS[content.kind];
      const when =
        content.date === dayOf(now()) ? "" : ` on ${shortDay(content.date)}`;
      showToast({
        icon,
        message: `${label} for ${student.displayName}${when}`,
        undo: () => logbook.deleteNote(student.id, noteId),
      });
    },
    [logbook, now, showToast],
  );
}
