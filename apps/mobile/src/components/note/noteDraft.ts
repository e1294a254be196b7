import type { Day } from "@jotwren/domain/days";
import {
  canBeTough,
  type Intensity,
  type NoteContent,
  type NoteKind,
  noteContentSchema,
  TEXT_REQUIRED_MESSAGE,
} from "@jotwren/domain/note";
import { z } from "zod";

/** A note form's values. The tough-moment fields stay in it through a change of kind. */
export type NoteDraft = {
  kind: NoteKind;
  text: string;
  /** Null means today. */
  date: Day | null;
  tough: boolean;
  before: string;
  after: string;
  intensity: Intensity | null;
};

export const BLANK_DRAFT: NoteDraft = {
  kind: "observation",
  text: "",
  date: null,
  tough: false,
  before: "",
  after: "",
  intensity: null,
};

export function draftOf({
  kind,
  text,
  date,
  tough,
  before,
  after,
  intensity,
}: NoteContent): NoteDraft {
  return {
    kind,
    text,
    date,
    tough,
    intensity,
    before: before ?? "",
    after: after ?? "",
  };
}

export function hasWords(draft: NoteDraft): boolean {
  return [draft.text, draft.before, draft.after].some(
    (text) => text.trim() !== "",
  );
}

type Rules = { today(): Day; textOptional: boolean };

/** Turns a draft into a note's content. Only a one-touch Win that is being edited may go without text. */
export function noteDraftSchema({
  today,
  textOptional,
}: Rules): z.ZodType<NoteContent, NoteDraft> {
  function withoutHiddenFields({
    kind,
    text,
    date,
    ...toughFields
  }: NoteDraft): z.input<typeof noteContentSchema> {
    const note = { kind, text, date: date ?? today() };
    return toughFields.tough && canBeTough(kind)
      ? { ...note, ...toughFields }
      : note;
  }

  return z
    .transform(withoutHiddenFields)
    .pipe(noteContentSchema)
    .refine((note) => textOptional || note.text !== "", {
      path: ["text"],
      error: TEXT_REQUIRED_MESSAGE,
    });
}
