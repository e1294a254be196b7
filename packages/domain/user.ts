import { z } from "zod";

import { type Day, daySchema } from "./days";
import { idSchema, instantSchema, stampField } from "./record";

const settingsSchema = z.object({
  schoolYearStart: daySchema.nullable(),
  schoolYearEnd: daySchema.nullable(),
  reminderOn: z.boolean(),
  reminderTime: z.iso.time({ precision: -1, error: "Give a time as HH:MM." }),
});
export type Settings = z.infer<typeof settingsSchema>;

/** The body of `PATCH /me`. Without a stamp, it counts as the latest change. */
export const settingsChangeSchema = settingsSchema.extend(stampField).partial();
export type SettingsChange = z.infer<typeof settingsChangeSchema>;

export const userSchema = settingsSchema.extend({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  studentLimit: z.int(),
  deletionRequestedAt: instantSchema.nullable(),
  /** The stamp of the latest change of settings. */
  updatedAt: instantSchema.nullable(),
});
export type User = z.infer<typeof userSchema>;

export type SchoolYear = Pick<Settings, "schoolYearStart" | "schoolYearEnd">;
export type SchoolYearProblem = { field: keyof SchoolYear; message: string };

export function findSchoolYearProblem(
  { schoolYearStart, schoolYearEnd }: SchoolYear,
  today: Day,
): SchoolYearProblem | null {
  if (schoolYearStart === null) return null;
  if (schoolYearStart > today) {
    return {
      field: "schoolYearStart",
      message: "The school year can't start after today.",
    };
  }
  if (schoolYearEnd !== null && schoolYearEnd <= schoolYearStart) {
    return {
      field: "schoolYearEnd",
      message: "The school year must end after it starts.",
    };
  }
  return null;
}
