CREATE TYPE "public"."away_reason" AS ENUM('absent', 'noSchool');--> statement-breakpoint
CREATE TYPE "public"."mark_value" AS ENUM('met', 'notMet');--> statement-breakpoint
CREATE TYPE "public"."note_intensity" AS ENUM('low', 'medium', 'high');--> statement-breakpoint
CREATE TYPE "public"."note_kind" AS ENUM('win', 'growth', 'observation', 'concern');--> statement-breakpoint
CREATE TYPE "public"."access_role" AS ENUM('owner', 'recorder', 'viewer');--> statement-breakpoint
CREATE TABLE "password_attempts" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sign_ins_refresh_token_hash_unique" UNIQUE("refresh_token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"password_hash" text NOT NULL,
	"school_year_start" date,
	"school_year_end" date,
	"reminder_on" boolean DEFAULT false NOT NULL,
	"reminder_time" text DEFAULT '15:30' NOT NULL,
	"student_limit" integer DEFAULT 40 NOT NULL,
	"deletion_requested_at" timestamp (3) with time zone,
	"updated_at" timestamp (3) with time zone,
	"setting_stamps" jsonb DEFAULT '{}'::jsonb NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "charts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"student_id" uuid NOT NULL,
	"title" text NOT NULL,
	"target" integer NOT NULL,
	"archived" boolean NOT NULL,
	"created_by" uuid,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"version" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "day_comments" (
	"student_id" uuid NOT NULL,
	"chart_id" uuid NOT NULL,
	"date" date NOT NULL,
	"text" text NOT NULL,
	"author_id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"version" integer NOT NULL,
	CONSTRAINT "day_comments_chart_id_date_author_id_pk" PRIMARY KEY("chart_id","date","author_id")
);
--> statement-breakpoint
CREATE TABLE "day_statuses" (
	"student_id" uuid NOT NULL,
	"date" date NOT NULL,
	"status" "away_reason",
	"author_id" uuid,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"version" integer NOT NULL,
	CONSTRAINT "day_statuses_student_id_date_pk" PRIMARY KEY("student_id","date")
);
--> statement-breakpoint
CREATE TABLE "goals" (
	"id" uuid PRIMARY KEY NOT NULL,
	"student_id" uuid NOT NULL,
	"chart_id" uuid NOT NULL,
	"label" text NOT NULL,
	"sort_order" integer NOT NULL,
	"archived" boolean NOT NULL,
	"added_on" date NOT NULL,
	"archived_on" date,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"version" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "marks" (
	"student_id" uuid NOT NULL,
	"goal_id" uuid NOT NULL,
	"date" date NOT NULL,
	"value" "mark_value",
	"author_id" uuid,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"version" integer NOT NULL,
	CONSTRAINT "marks_goal_id_date_pk" PRIMARY KEY("goal_id","date")
);
--> statement-breakpoint
CREATE TABLE "deleted_notes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"student_id" uuid NOT NULL,
	"version" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"student_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"kind" "note_kind" NOT NULL,
	"text" text NOT NULL,
	"date" date NOT NULL,
	"tough" boolean NOT NULL,
	"before" text,
	"after" text,
	"intensity" "note_intensity",
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"version" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "access" (
	"student_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" "access_role" NOT NULL,
	"granted_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "access_student_id_user_id_pk" PRIMARY KEY("student_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "students" (
	"id" uuid PRIMARY KEY NOT NULL,
	"display_name" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"version" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charts" ADD CONSTRAINT "charts_student_id_students_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."students"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charts" ADD CONSTRAINT "charts_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "day_comments" ADD CONSTRAINT "day_comments_student_id_students_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."students"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "day_comments" ADD CONSTRAINT "day_comments_chart_id_charts_id_fk" FOREIGN KEY ("chart_id") REFERENCES "public"."charts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "day_statuses" ADD CONSTRAINT "day_statuses_student_id_students_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."students"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "day_statuses" ADD CONSTRAINT "day_statuses_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goals" ADD CONSTRAINT "goals_student_id_students_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."students"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goals" ADD CONSTRAINT "goals_chart_id_charts_id_fk" FOREIGN KEY ("chart_id") REFERENCES "public"."charts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "marks" ADD CONSTRAINT "marks_student_id_students_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."students"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "marks" ADD CONSTRAINT "marks_goal_id_goals_id_fk" FOREIGN KEY ("goal_id") REFERENCES "public"."goals"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "marks" ADD CONSTRAINT "marks_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deleted_notes" ADD CONSTRAINT "deleted_notes_student_id_students_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."students"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_student_id_students_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."students"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access" ADD CONSTRAINT "access_student_id_students_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."students"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access" ADD CONSTRAINT "access_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "students" ADD CONSTRAINT "students_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "password_attempts_expires_at_index" ON "password_attempts" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sign_ins_user_id_index" ON "sign_ins" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "charts_student_id_version_index" ON "charts" USING btree ("student_id","version");--> statement-breakpoint
CREATE INDEX "charts_created_by_index" ON "charts" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "day_comments_student_id_version_index" ON "day_comments" USING btree ("student_id","version");--> statement-breakpoint
CREATE INDEX "day_comments_author_id_index" ON "day_comments" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "day_statuses_student_id_version_index" ON "day_statuses" USING btree ("student_id","version");--> statement-breakpoint
CREATE INDEX "day_statuses_author_id_index" ON "day_statuses" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "goals_student_id_version_index" ON "goals" USING btree ("student_id","version");--> statement-breakpoint
CREATE INDEX "goals_chart_id_index" ON "goals" USING btree ("chart_id");--> statement-breakpoint
CREATE INDEX "marks_student_id_version_index" ON "marks" USING btree ("student_id","version");--> statement-breakpoint
CREATE INDEX "marks_author_id_index" ON "marks" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "deleted_notes_student_id_version_index" ON "deleted_notes" USING btree ("student_id","version");--> statement-breakpoint
CREATE INDEX "notes_student_id_version_index" ON "notes" USING btree ("student_id","version");--> statement-breakpoint
CREATE INDEX "notes_student_id_date_created_at_id_index" ON "notes" USING btree ("student_id","date","created_at","id");--> statement-breakpoint
CREATE INDEX "notes_author_id_index" ON "notes" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "access_user_id_index" ON "access" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "students_owner_id_index" ON "students" USING btree ("owner_id");