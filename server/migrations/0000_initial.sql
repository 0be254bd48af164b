CREATE TYPE "public"."announcement_type" AS ENUM('published', 'changed', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."attendance_state" AS ENUM('waiting', 'playing', 'resting', 'left');--> statement-breakpoint
CREATE TYPE "public"."feedback_category" AS ENUM('suggestion', 'bug', 'other');--> statement-breakpoint
CREATE TYPE "public"."game_status" AS ENUM('queued', 'onCourt', 'finished', 'void');--> statement-breakpoint
CREATE TYPE "public"."game_type" AS ENUM('doubles', 'singles');--> statement-breakpoint
CREATE TYPE "public"."gender" AS ENUM('M', 'F', 'unspecified');--> statement-breakpoint
CREATE TYPE "public"."grade" AS ENUM('A', 'B', 'C', 'D', 'E');--> statement-breakpoint
CREATE TYPE "public"."membership_status" AS ENUM('active', 'removed');--> statement-breakpoint
CREATE TYPE "public"."pairing_type" AS ENUM('together', 'apart');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('owner', 'coleader', 'member');--> statement-breakpoint
CREATE TYPE "public"."selection_mode" AS ENUM('fewestGamesFirst', 'minimizeRepeats');--> statement-breakpoint
CREATE TYPE "public"."session_format" AS ENUM('single', 'teamLeague', 'individualLeague');--> statement-breakpoint
CREATE TYPE "public"."session_status" AS ENUM('draft', 'published', 'live', 'closed');--> statement-breakpoint
CREATE TYPE "public"."side" AS ENUM('A', 'B');--> statement-breakpoint
CREATE TABLE "game_ratings" (
	"game_id" uuid PRIMARY KEY NOT NULL,
	"ratings_before" double precision[] NOT NULL,
	"rating_delta_a" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "games" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"session_id" uuid NOT NULL,
	"court" integer,
	"side_a" uuid[] NOT NULL,
	"side_b" uuid[] NOT NULL,
	"team_a" uuid,
	"team_b" uuid,
	"score_a" integer NOT NULL,
	"score_b" integer NOT NULL,
	"serving_side" "side",
	"target_points" integer NOT NULL,
	"max_points" integer,
	"status" "game_status" NOT NULL,
	"started_at" timestamp (3) with time zone,
	"finished_at" timestamp (3) with time zone,
	"fixture_round" integer,
	"queue_position" double precision,
	"notified_user_ids" uuid[] NOT NULL,
	"version" integer NOT NULL,
	CONSTRAINT "games_sides_disjoint" CHECK (not "games"."side_a" && "games"."side_b"),
	CONSTRAINT "games_score_range" CHECK ("games"."score_a" >= 0 and "games"."score_b" >= 0)
);
--> statement-breakpoint
CREATE TABLE "player_games" (
	"game_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"finished_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "player_games_game_id_user_id_pk" PRIMARY KEY("game_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "groups" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"invite_code" text,
	"court_count" integer NOT NULL,
	"owner_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "groups_invite_code_unique" UNIQUE("invite_code"),
	CONSTRAINT "groups_court_count_range" CHECK ("groups"."court_count" between 1 and 20)
);
--> statement-breakpoint
CREATE TABLE "guests" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"group_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"group_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" "role" NOT NULL,
	"status" "membership_status" DEFAULT 'active' NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "memberships_group_id_user_id_pk" PRIMARY KEY("group_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "seasons" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"group_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"name" text,
	"started_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "announcements" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"type" "announcement_type" NOT NULL,
	"is_read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "feedback" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"category" "feedback_category" NOT NULL,
	"message" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "feedback_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "attendances" (
	"session_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"signed_up_at" timestamp (3) with time zone NOT NULL,
	"checked_in" boolean NOT NULL,
	"state" "attendance_state" NOT NULL,
	"games_played" integer NOT NULL,
	"game_count_offset" integer NOT NULL,
	"waiting_since" timestamp (3) with time zone NOT NULL,
	"version" integer NOT NULL,
	CONSTRAINT "attendances_session_id_user_id_pk" PRIMARY KEY("session_id","user_id"),
	CONSTRAINT "attendances_games_played_range" CHECK ("attendances"."games_played" >= 0)
);
--> statement-breakpoint
CREATE TABLE "pairing_constraints" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"session_id" uuid NOT NULL,
	"type" "pairing_type" NOT NULL,
	"user_ids" uuid[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"group_id" uuid NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"time_zone" text NOT NULL,
	"venue" text NOT NULL,
	"courts" integer[] NOT NULL,
	"capacity" integer NOT NULL,
	"format" "session_format" NOT NULL,
	"game_type" "game_type" NOT NULL,
	"target_points" integer NOT NULL,
	"max_points" integer,
	"status" "session_status" NOT NULL,
	"is_cancelled" boolean DEFAULT false NOT NULL,
	"is_repeated_weekly" boolean NOT NULL,
	"selection_mode" "selection_mode" NOT NULL,
	"is_auto_fill_enabled" boolean NOT NULL,
	"auto_fill_due_at" timestamp (3) with time zone,
	"league_round_count" integer,
	"games_per_fixture" integer,
	"is_schedule_stale" boolean DEFAULT false NOT NULL,
	"sequence_number" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "sessions_time_order" CHECK ("sessions"."ends_at" > "sessions"."starts_at"),
	CONSTRAINT "sessions_capacity_range" CHECK ("sessions"."capacity" between 4 and 200)
);
--> statement-breakpoint
CREATE TABLE "teams" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"session_id" uuid NOT NULL,
	"name" text NOT NULL,
	"member_ids" uuid[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "auth_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"code_hash" text NOT NULL,
	"is_active" boolean DEFAULT true NOT NULL,
	"failed_attempt_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"store_subscription_id" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_id" uuid,
	"is_guest" boolean DEFAULT false NOT NULL,
	"display_name" text,
	"gender" "gender" DEFAULT 'unspecified' NOT NULL,
	"grade" "grade",
	"rating" double precision DEFAULT 1500 NOT NULL,
	"premium_until" timestamp (3) with time zone,
	"push_token" text,
	"is_session_push_enabled" boolean DEFAULT true NOT NULL,
	"is_turn_push_enabled" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "users_auth_id_unique" UNIQUE("auth_id")
);
--> statement-breakpoint
ALTER TABLE "game_ratings" ADD CONSTRAINT "game_ratings_game_id_games_id_fk" FOREIGN KEY ("game_id") REFERENCES "public"."games"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "games" ADD CONSTRAINT "games_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "player_games" ADD CONSTRAINT "player_games_game_id_game_ratings_game_id_fk" FOREIGN KEY ("game_id") REFERENCES "public"."game_ratings"("game_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "player_games" ADD CONSTRAINT "player_games_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "groups" ADD CONSTRAINT "groups_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "guests" ADD CONSTRAINT "guests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "guests" ADD CONSTRAINT "guests_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seasons" ADD CONSTRAINT "seasons_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "announcements" ADD CONSTRAINT "announcements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "announcements" ADD CONSTRAINT "announcements_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feedback" ADD CONSTRAINT "feedback_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendances" ADD CONSTRAINT "attendances_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendances" ADD CONSTRAINT "attendances_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pairing_constraints" ADD CONSTRAINT "pairing_constraints_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teams" ADD CONSTRAINT "teams_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "auth_tokens" ADD CONSTRAINT "auth_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_auth_id_accounts_id_fk" FOREIGN KEY ("auth_id") REFERENCES "public"."accounts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "games_session_id_index" ON "games" USING btree ("session_id");--> statement-breakpoint
CREATE UNIQUE INDEX "games_one_active_per_court" ON "games" USING btree ("session_id","court") WHERE "games"."status" in ('queued', 'onCourt');--> statement-breakpoint
CREATE INDEX "player_games_user_id_finished_at_index" ON "player_games" USING btree ("user_id","finished_at");--> statement-breakpoint
CREATE INDEX "guests_group_id_index" ON "guests" USING btree ("group_id");--> statement-breakpoint
CREATE INDEX "memberships_user_id_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_one_owner" ON "memberships" USING btree ("group_id") WHERE "memberships"."role" = 'owner';--> statement-breakpoint
CREATE UNIQUE INDEX "seasons_group_id_number_index" ON "seasons" USING btree ("group_id","number");--> statement-breakpoint
CREATE INDEX "announcements_user_id_created_at_index" ON "announcements" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "announcements_session_id_index" ON "announcements" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "attendances_user_id_index" ON "attendances" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "pairing_constraints_session_id_index" ON "pairing_constraints" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "sessions_group_id_starts_at_index" ON "sessions" USING btree ("group_id","starts_at");--> statement-breakpoint
CREATE INDEX "sessions_open_index" ON "sessions" USING btree ("status","starts_at") WHERE "sessions"."status" <> 'closed';--> statement-breakpoint
CREATE INDEX "sessions_auto_fill_due_at_index" ON "sessions" USING btree ("auto_fill_due_at") WHERE "sessions"."auto_fill_due_at" is not null;--> statement-breakpoint
CREATE INDEX "sessions_is_schedule_stale_index" ON "sessions" USING btree ("is_schedule_stale") WHERE "sessions"."is_schedule_stale";--> statement-breakpoint
CREATE INDEX "teams_session_id_index" ON "teams" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "auth_tokens_user_id_index" ON "auth_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_codes_email_created_at_index" ON "sign_in_codes" USING btree ("email","created_at");--> statement-breakpoint
CREATE INDEX "subscriptions_user_id_index" ON "subscriptions" USING btree ("user_id");