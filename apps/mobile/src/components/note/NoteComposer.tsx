import type { PropsWithChildren, ReactNode } from "react";

import { LIMITS } from "@jotwren/domain/limits";
import { canBeTough } from "@jotwren/domain/note";
import { useController } from "react-hook-form";

import { Button } from "../common/Button";
import { FormField } from "../common/FormField";
import { FormScreen } from "../common/FormScreen";
import { DateChip } from "../dateChip/DateChip";
import { KindPicker } from "./KindPicker";
import { ToughMomentFields } from "./ToughMomentFields";
import type { DraftForm } from "./useDraftForm";

type Props = PropsWithChildren<{
  control: DraftForm["control"];
  autoFocus: boolean;
  submitLabel: string;
  onSubmit(): void;
  failure: string | null;
}>;

/** The form that Quick Note and Note Edit share. */
export function NoteComposer({
  control,
  autoFocus,
  submitLabel,
  onSubmit,
  failure,
  children,
}: Props): ReactNode {
  const kind = useController({ control, name: "kind" }).field;
  const date = useController({ control, name: "date" }).field;

  const actions = (
    <>
      <DateChip day={date.value} onChange={date.onChange} />
      <Button label={submitLabel} onPress={onSubmit} className="grow" />
    </>
  );

  return (
    <FormScreen actions={actions} failure={failure}>
      <KindPicker value={kind.value} onChange={kind.onChange} />
      <FormField
        control={control}
        name="text"
        label="Note"
        hideLabel
        placeholder="What happened? Type or dictate."
        multiline
        autoFocus={autoFocus}
        limit={LIMITS.noteText}
        style={{ minHeight: 96 }}
      />
      {canBeTough(kind.value) && <ToughMomentFields control={control} />}
      {children}
    </FormScreen>
  );
}
