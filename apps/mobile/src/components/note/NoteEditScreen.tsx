import type { ReactNode } from "react";

import type { NoteContent } from "@jotwren/domain/note";
import Trash from "lucide-react-native/icons/trash";

import type { ScreenProps } from "../../navigation/routes";
import { useDiscardGuard } from "../../navigation/useDiscardGuard";
import { useScreenSubmission } from "../../navigation/useScreenSubmission";
import { useLogbook, usePorts } from "../../state/contexts";
import { Button } from "../common/Button";
import { NoteComposer } from "./NoteComposer";
import { draftOf } from "./noteDraft";
import { useDraftForm } from "./useDraftForm";

export function NoteEditScreen({
  navigation,
  route,
}: ScreenProps<"NoteEdit">): ReactNode {
  const { note } = route.params;
  const logbook = useLogbook();
  const { confirm } = usePorts();
  const submission = useScreenSubmission();
  const form = useDraftForm(draftOf(note), { textOptional: note.text === "" });
  const guard = useDiscardGuard(form.formState.isDirty);

  function leave(): void {
    guard.release();
    navigation.goBack();
  }

  async function save(content: NoteContent): Promise<void> {
    await logbook.editNote(note, content);
    leave();
  }

  async function askThenDelete(): Promise<void> {
    const confirmed = await confirm({
      title: "Delete this note?",
      message: "It goes for your colleagues too. This can't be undone.",
      confirmLabel: "Delete",
      destructive: true,
    });
    if (!confirmed) return;
    await logbook.deleteNote(note.studentId, note.id);
    leave();
  }

  return (
    <NoteComposer
      control={form.control}
      autoFocus={note.text === ""}
      submitLabel="Save"
      onSubmit={() => submission.run(form.handleSubmit(save))}
      failure={submission.failure}
    >
      <Button
        label="Delete note"
        look="destructive"
        icon={Trash}
        onPress={() => submission.run(askThenDelete)}
      />
    </NoteComposer>
  );
}
