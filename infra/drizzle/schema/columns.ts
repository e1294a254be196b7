import { customType, integer } from "drizzle-orm/pg-core";

/** Read as the ISO string that the API carries, so that stamps compare as strings. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => "timestamp (3) with time zone",
  fromDriver: (value) => new Date(value).toISOString(),
});

/** The phone's stamp, which settles conflicts, and the student's version when the row was stored. */
export const syncColumns = {
  updatedAt: instant("updated_at").notNull(),
  version: integer("version").notNull(),
};
