import { ROLES } from "@jotwren/domain/student";
import {
  boolean,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";

import { users } from "./accounts";
import { instant, syncColumns } from "./columns";

/** `version` counts every change to the student or to their records. */
export const students = pgTable(
  "students",
  {
    id: uuid("id").primaryKey(),
    displayName: text("display_name").notNull(),
    ownerId: uuid("owner_id")
      .notNull()
      .references(() => users.id),
    deleted: boolean("deleted").notNull().default(false),
    createdAt: instant("created_at").notNull(),
    ...syncColumns,
  },
  (table) => [index().on(table.ownerId)],
);

export const studentColumn = {
  studentId: uuid("student_id")
    .notNull()
    .references(() => students.id, { onDelete: "cascade" }),
};

export const accessRole = pgEnum("access_role", ROLES);

export const access = pgTable(
  "access",
  {
    ...studentColumn,
    userId: uuid("user_id")
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    role: accessRole("role").notNull(),
    grantedAt: timestamp("granted_at", { withTimezone: true })
      .notNull()
      .defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.studentId, table.userId] }),
    index().on(table.userId),
  ],
);
