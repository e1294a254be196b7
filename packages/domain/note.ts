import { z } from "zod";

import { daySchema } from "./days";
import { LIMITS } from "./limits";
import { idSchema, instantSchema, stampField, versionField } from "./record";
import { textUpTo } from "./text";

export const NOTE_KINDS = ["win", "growth", "observation", "concern"] as const;
export type NoteKind = (typeof NOTE_KINDS)[number];

export const KIND_LABELS: Record<NoteKind, string> = {
  win: "Win",
  growth: "Growth",
  observation: "Observation",
  concern: "Concern",
};

export const INTENSITIES = ["low", "medium", "high"] as const;
export type Intensity = (typeof INTENSITIES)[number];

export const TEXT_REQUIRED_MESSAGE = "Write a few words about what happened.";

export function canBeTough(kind: NoteKind): boolean {
  return kind === "concern" || kind === "observation";
}

const toughDetailSchema = textUpTo(LIMITS.noteText)
  .nullish()
  .transform((text) => text || null);

/** What a person types and picks, with the rules that tie those fields together. */
export const noteContentSchema = z
  .object({
    kind: z.enum(NOTE_KINDS),
    text: textUpTo(LIMITS.noteText),
    date: daySchema,
    tough: z.boolean().default(false),
    before: toughDetailSchema,
    after: toughDetailSchema,
    intensity: z.enum(INTENSITIES).nullable().default(null),
  })
  .superRefine((note, context) => {
    const refuse = (field: keyof typeof note, message: string): void =>
      context.addIssue({ code: "custom", path: [field], message });

    // A one-touch Win has no text.
    if (note.text === "" && note.kind !== "win") {
      refuse("text", TEXT_REQUIRED_MESSAGE);
    }
    if (note.tough && !canBeTough(note.kind)) {
      refuse(
        "tough",
        "Only a Concern or an Observation can be a tough moment.",
      );
    }
    if (note.tough && note.intensity === null) {
      refuse("intensity", "Choose an intensity.");
    }
    for (const field of ["before", "after", "intensity"] as const) {
      if (!note.tough && note[field] !== null) {
        refuse(field, "Only a tough moment has this.");
      }
    }
  });
export type NoteContent = z.infer<typeof noteContentSchema>;

/** The body of `PUT /notes/:id`. */
export const noteWriteSchema = noteContentSchema.safeExtend({
  studentId: idSchema,
  createdAt: instantSchema,
  ...stampField,
});
export type NoteWrite = z.infer<typeof noteWriteSchema>;

export const noteSchema = noteWriteSchema.safeExtend({
  id: idSchema,
  authorId: idSchema,
  authorName: z.string(),
  ...versionField,
});
export type Note = z.infer<typeof noteSchema>;
