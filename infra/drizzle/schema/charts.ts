import { AWAY_REASONS, MARK_VALUES } from "@jotwren/domain/chart/dayRecords";
import {
  boolean,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { users } from "./accounts";
import { syncColumns } from "./columns";
import { studentColumn } from "./students";

export const charts = pgTable(
  "charts",
  {
    id: uuid("id").primaryKey(),
    ...studentColumn,
    title: text("title").notNull(),
    target: integer("target").notNull(),
    archived: boolean("archived").notNull(),
    createdBy: uuid("created_by").references(() => users.id),
    ...syncColumns,
  },
  (table) => [
    index().on(table.studentId, table.version),
    index().on(table.createdBy),
  ],
);

const chartColumn = {
  chartId: uuid("chart_id")
    .notNull()
    .references(() => charts.id, { onDelete: "cascade" }),
};

export const goals = pgTable(
  "goals",
  {
    id: uuid("id").primaryKey(),
    ...studentColumn,
    ...chartColumn,
    label: text("label").notNull(),
    order: integer("sort_order").notNull(),
    archived: boolean("archived").notNull(),
    addedOn: date("added_on").notNull(),
    archivedOn: date("archived_on"),
    ...syncColumns,
  },
  (table) => [
    index().on(table.studentId, table.version),
    index().on(table.chartId),
  ],
);

export const markValue = pgEnum("mark_value", MARK_VALUES);

export const marks = pgTable(
  "marks",
  {
    ...studentColumn,
    goalId: uuid("goal_id")
      .notNull()
      .references(() => goals.id, { onDelete: "cascade" }),
    date: date("date").notNull(),
    value: markValue("value"),
    authorId: uuid("author_id").references(() => users.id),
    ...syncColumns,
  },
  (table) => [
    primaryKey({ columns: [table.goalId, table.date] }),
    index().on(table.studentId, table.version),
    index().on(table.authorId),
  ],
);

export const dayComments = pgTable(
  "day_comments",
  {
    ...studentColumn,
    ...chartColumn,
    date: date("date").notNull(),
    text: text("text").notNull(),
    // No foreign key: after an account is deleted, phones find the comment to blank by this id.
    authorId: uuid("author_id").notNull(),
    ...syncColumns,
  },
  (table) => [
    primaryKey({ columns: [table.chartId, table.date, table.authorId] }),
    index().on(table.studentId, table.version),
    index().on(table.authorId),
  ],
);

export const awayReason = pgEnum("away_reason", AWAY_REASONS);

export const dayStatuses = pgTable(
  "day_statuses",
  {
    ...studentColumn,
    date: date("date").notNull(),
    status: awayReason("status"),
    authorId: uuid("author_id").references(() => users.id),
    ...syncColumns,
  },
  (table) => [
    primaryKey({ columns: [table.studentId, table.date] }),
    index().on(table.studentId, table.version),
    index().on(table.authorId),
  ],
);
