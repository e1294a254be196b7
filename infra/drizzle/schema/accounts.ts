import { DEFAULTS } from "@jotwren/domain/limits";
import type { SettingStamps } from "@jotwren/domain/settingsMerge";
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { instant } from "./columns";

export const users = pgTable("users", {
  id: uuid("id").primaryKey().defaultRandom(),
  email: text("email").notNull().unique(),
  displayName: text("display_name").notNull(),
  passwordHash: text("password_hash").notNull(),
  schoolYearStart: date("school_year_start"),
  schoolYearEnd: date("school_year_end"),
  reminderOn: boolean("reminder_on").notNull().default(false),
  reminderTime: text("reminder_time").notNull().default(DEFAULTS.reminderTime),
  studentLimit: integer("student_limit")
    .notNull()
    .default(DEFAULTS.studentLimit),
  deletionRequestedAt: instant("deletion_requested_at"),
  updatedAt: instant("updated_at"),
  settingStamps: jsonb("setting_stamps")
    .$type<SettingStamps>()
    .notNull()
    .default({}),
});

/** One row per signed-in phone. Deleting it ends its refresh token and its access tokens. */
export const signIns = pgTable(
  "sign_ins",
  {
    id: uuid("id").primaryKey(),
    userId: uuid("user_id")
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    refreshTokenHash: text("refresh_token_hash").notNull().unique(),
    expiresAt: instant("expires_at").notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** Keyed by address, not by user, so that an address without an account is limited alike. */
export const passwordAttempts = pgTable(
  "password_attempts",
  {
    emailHash: text("email_hash").primaryKey(),
    count: integer("count").notNull(),
    expiresAt: instant("expires_at").notNull(),
  },
  (table) => [index().on(table.expiresAt)],
);
