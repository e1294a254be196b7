import { type ReactNode, useEffect, useLayoutEffect } from "react";

import type { NoteContent } from "@jotwren/domain/note";

import { HeaderTitle } from "../../navigation/HeaderTitle";
import type { ScreenProps } from "../../navigation/routes";
import { useScreenSubmission } from "../../navigation/useScreenSubmission";
import { useStudentFile } from "../../state/contexts";
import { useDrafts } from "../../state/Drafts";
import { Button } from "../common/Button";
import { NoteComposer } from "./NoteComposer";
import { BLANK_DRAFT, hasWords } from "./noteDraft";
import { useDraftForm } from "./useDraftForm";
import { useLogNote } from "./useLogNote";

export function QuickNoteScreen({
  navigation,
  route,
}: ScreenProps<"QuickNote">): ReactNode {
  const { day } = route.params;
  // The form stays open with its text even if access is withdrawn meanwhile.
  const student =
    useStudentFile(route.params.student.id)?.student ?? route.params.student;
  const drafts = useDrafts().notes;
  const logNote = useLogNote();
  const submission = useScreenSubmission();
  const draft = drafts.get(student.id) ?? BLANK_DRAFT;
  const form = useDraftForm(
    { ...draft, date: day ?? draft.date },
    { textOptional: false },
  );

  useLayoutEffect(() => {
    navigation.setOptions({
      headerTitle: () => (
        <HeaderTitle
          title={student.displayName}
          subtitle="New note"
          buttonsWidth={230}
        />
      ),
      headerRight: () => (
        <Button
          label="Notes and charts"
          look="link"
          onPress={() =>
            navigation.navigate("StudentDetail", { studentId: student.id })
          }
        />
      ),
    });
  }, [navigation, student]);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values }) {
          if (hasWords(values)) drafts.set(student.id, { ...values });
          else drafts.delete(student.id);
        },
      }),
    [form, drafts, student.id],
  );

  async function send(content: NoteContent): Promise<void> {
    await logNote(student, content);
    drafts.delete(student.id);
    navigation.popTo("Home");
  }

  return (
    <NoteComposer
      control={form.control}
      autoFocus
      submitLabel="Send"
      onSubmit={() => submission.run(form.handleSubmit(send))}
      failure={submission.failure}
    />
  );
}
