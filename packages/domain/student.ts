import { z } from "zod";

import { LIMITS } from "./limits";
import { idSchema, instantSchema, stampField, versionField } from "./record";
import { textUpTo } from "./text";

export const ROLES = ["owner", "recorder", "viewer"] as const;
export type Role = (typeof ROLES)[number];

/** What a person types. */
export const studentContentSchema = z.object({
  displayName: textUpTo(LIMITS.studentName).min(1, "Enter a name."),
});
export type StudentContent = z.infer<typeof studentContentSchema>;

/** The body of `PUT /students/:id`. */
export const studentWriteSchema = studentContentSchema.extend({
  createdAt: instantSchema,
  ...stampField,
});
export type StudentWrite = z.infer<typeof studentWriteSchema>;

/** `role` is the asking user's. `version` counts every change to the student's records. */
export const studentSchema = studentWriteSchema.extend({
  id: idSchema,
  ownerId: idSchema,
  role: z.enum(ROLES),
  ...versionField,
});
export type Student = z.infer<typeof studentSchema>;

export function canRecord(role: Role): boolean {
  return role === "owner" || role === "recorder";
}

export function studentLimitMessage(limit: number): string {
  return `Student limit reached (${limit})`;
}
