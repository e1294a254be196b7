import { useState } from "react";

import { zodResolver } from "@hookform/resolvers/zod";
import {
  type StudentContent,
  studentContentSchema,
} from "@jotwren/domain/student";
import { foldName } from "@jotwren/domain/text";
import { StackActions, useNavigation } from "@react-navigation/native";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { type Control, useForm } from "react-hook-form";

import type { NamedStudent } from "../../navigation/routes";
import { useDiscardGuard } from "../../navigation/useDiscardGuard";
import { useScreenSubmission } from "../../navigation/useScreenSubmission";
import { useLogbook, usePorts } from "../../state/contexts";
import { useShowToast } from "../../state/toasts";
import { countOf } from "../../words/phrases";

type StudentForm = {
  control: Control<StudentContent>;
  failure: string | null;
  saveAndLeave(): Promise<void>;
  saveAndAddAnother(): Promise<void>;
  remove(student: NamedStudent): Promise<void>;
};

export function useStudentForm(
  existing: NamedStudent | undefined,
): StudentForm {
  const navigation = useNavigation();
  const logbook = useLogbook();
  const { confirm } = usePorts();
  const showToast = useShowToast();
  const submission = useScreenSubmission();
  const form = useForm({
    resolver: zodResolver(studentContentSchema),
    defaultValues: { displayName: existing?.displayName ?? "" },
  });
  const guard = useDiscardGuard(form.formState.isDirty);
  const [hasAdded, setHasAdded] = useState(false);

  async function acceptsName(name: string): Promise<boolean> {
    const taken = logbook.store
      .getState()
      .files.some(
        ({ student }) =>
          student.id !== existing?.id &&
          foldName(student.displayName) === foldName(name),
      );
    if (!taken) return true;
    return confirm({
      title: `You already have a “${name}”`,
      message:
        "Two students with one name are easy to mix up. A last initial would tell them apart.",
      confirmLabel: "Use it anyway",
      cancelLabel: "Change name",
    });
  }

  function saveThen(next: (name: string) => void): Promise<void> {
    return submission.run(
      form.handleSubmit(async ({ displayName }) => {
        if (!(await acceptsName(displayName))) return;
        if (existing) await logbook.renameStudent(existing.id, displayName);
        else await logbook.addStudent(displayName);
        next(displayName);
      }),
    );
  }

  function leave(): void {
    guard.release();
    navigation.goBack();
  }

  function startAnother(added: string): void {
    showToast({ icon: CircleCheck, message: `Added ${added}` });
    setHasAdded(true);
    form.resetField("displayName");
    form.setFocus("displayName");
  }

  async function askThenDelete(student: NamedStudent): Promise<void> {
    const unsent = logbook.store
      .getState()
      .unsent.filter((change) => change.student?.id === student.id).length;
    const unsentToo =
      unsent > 0 ? `, including ${countOf(unsent, "change")} not sent yet` : "";
    const confirmed = await confirm({
      title: `Delete ${student.displayName}?`,
      message: `Their notes and charts go too${unsentToo}. Colleagues lose this student as well. This can't be undone.`,
      confirmLabel: "Delete",
      destructive: true,
    });
    if (!confirmed) return;
    await logbook.deleteStudent(student.id);
    guard.release();
    navigation.dispatch(StackActions.popToTop());
  }

  return {
    control: form.control,
    failure: submission.failure,
    async saveAndLeave() {
      // After the last of several students, there is nothing left to save.
      if (hasAdded && !form.formState.isDirty)
        await submission.run(async () => leave());
      else await saveThen(leave);
    },
    saveAndAddAnother: () => saveThen(startAnother),
    remove: (student) => submission.run(() => askThenDelete(student)),
  };
}
