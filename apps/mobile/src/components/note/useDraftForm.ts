import { zodResolver } from "@hookform/resolvers/zod";
import { dayOf } from "@jotwren/domain/days";
import type { NoteContent } from "@jotwren/domain/note";
import { type UseFormReturn, useForm } from "react-hook-form";

import { usePorts } from "../../state/contexts";
import { type NoteDraft, noteDraftSchema } from "./noteDraft";

export type DraftForm = UseFormReturn<NoteDraft, unknown, NoteContent>;

export function useDraftForm(
  draft: NoteDraft,
  { textOptional }: { textOptional: boolean },
): DraftForm {
  const { now } = usePorts();
  return useForm({
    defaultValues: draft,
    resolver: zodResolver(
      noteDraftSchema({ today: () => dayOf(now()), textOptional }),
    ),
  });
}
