import { z } from "zod";

/** PostgreSQL gives uuids back in lower case, so they are compared that way. */
export const idSchema = z.uuid("Give a uuid.").toLowerCase();

/** An instant, rewritten in UTC with milliseconds so that instants compare as strings. */
export const instantSchema = z.iso
  .datetime({ offset: true, error: "Give an ISO 8601 date and time." })
  .transform((instant) => new Date(instant).toISOString())
  .refine((instant) => instant >= "1970", "Give a time from 1970 to 9999.");

/** When the user made the change. The later write wins. */
export const stampField = { updatedAt: instantSchema };

/** The student's version at the moment the server stored the record. */
export const versionField = { version: z.int().nonnegative() };

/** Both are null once the author's account has been deleted. */
export const authorFields = {
  authorId: idSchema.nullable(),
  authorName: z.string().nullable(),
};

export const tombstoneSchema = z.object({
  id: idSchema,
  deleted: z.literal(true),
  ...versionField,
});
export type Tombstone = z.infer<typeof tombstoneSchema>;
