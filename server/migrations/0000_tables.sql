CREATE TYPE "public"."member_role" AS ENUM('owner', 'manager', 'worker', 'viewer');--> statement-breakpoint
CREATE TABLE "identities" (
	"issuer" text NOT NULL,
	"subject" text NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "identities_issuer_subject_pk" PRIMARY KEY("issuer","subject")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"display_name" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "applied_changes" (
	"farm_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"outcome" jsonb,
	CONSTRAINT "applied_changes_id_farm_id_user_id_pk" PRIMARY KEY("id","farm_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "commits" (
	"farm_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"token" text NOT NULL,
	"row_counts" jsonb NOT NULL,
	CONSTRAINT "commits_farm_id_version_pk" PRIMARY KEY("farm_id","version")
);
--> statement-breakpoint
CREATE TABLE "departures" (
	"farm_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"reason" text NOT NULL,
	CONSTRAINT "departures_user_id_farm_id_pk" PRIMARY KEY("user_id","farm_id")
);
--> statement-breakpoint
CREATE TABLE "farms" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"season_start_month" integer NOT NULL,
	"currency" text NOT NULL,
	"time_zone" text NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"code" text PRIMARY KEY NOT NULL,
	"farm_id" uuid NOT NULL,
	"role" "member_role" NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"used_by" uuid
);
--> statement-breakpoint
CREATE TABLE "media" (
	"farm_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"content_type" text NOT NULL,
	"bytes" "bytea" NOT NULL,
	CONSTRAINT "media_farm_id_id_pk" PRIMARY KEY("farm_id","id")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"farm_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" "member_role" NOT NULL,
	"joined_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "memberships_farm_id_user_id_pk" PRIMARY KEY("farm_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "activities" (
	"farm_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_by" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"ordinal" integer NOT NULL,
	"version" integer NOT NULL,
	"stamps" jsonb NOT NULL,
	"type_id" uuid NOT NULL,
	"custom_type_id" uuid GENERATED ALWAYS AS (case when type_id::text not like '00000000-0000-4000-8000-0000000000%' then type_id end) STORED,
	"plot_id" uuid,
	"occurred_at" timestamp (3) with time zone NOT NULL,
	"values" jsonb NOT NULL,
	"notes" text,
	CONSTRAINT "activities_id_farm_id_pk" PRIMARY KEY("id","farm_id")
);
--> statement-breakpoint
CREATE TABLE "activity_types" (
	"farm_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_by" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"ordinal" integer NOT NULL,
	"version" integer NOT NULL,
	"stamps" jsonb NOT NULL,
	"key" text NOT NULL,
	"name" text NOT NULL,
	"icon" text NOT NULL,
	"fields" jsonb NOT NULL,
	"archived" boolean NOT NULL,
	CONSTRAINT "activity_types_id_farm_id_pk" PRIMARY KEY("id","farm_id")
);
--> statement-breakpoint
CREATE TABLE "care_events" (
	"farm_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_by" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"ordinal" integer NOT NULL,
	"version" integer NOT NULL,
	"stamps" jsonb NOT NULL,
	"dog_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"date" date NOT NULL,
	"product" text,
	"notes" text,
	"next_due_date" date,
	CONSTRAINT "care_events_id_farm_id_pk" PRIMARY KEY("id","farm_id")
);
--> statement-breakpoint
CREATE TABLE "dogs" (
	"farm_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_by" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"ordinal" integer NOT NULL,
	"version" integer NOT NULL,
	"stamps" jsonb NOT NULL,
	"name" text NOT NULL,
	"birth_date" date,
	"breed" text,
	"chip_id" text,
	"active" boolean NOT NULL,
	"photo_url" text,
	CONSTRAINT "dogs_id_farm_id_pk" PRIMARY KEY("id","farm_id")
);
--> statement-breakpoint
CREATE TABLE "harvests" (
	"farm_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_by" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"ordinal" integer NOT NULL,
	"version" integer NOT NULL,
	"stamps" jsonb NOT NULL,
	"occurred_at" timestamp (3) with time zone NOT NULL,
	"weight_g" integer NOT NULL,
	"grade" text NOT NULL,
	"species" text NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"accuracy_m" double precision,
	"plot_id" uuid,
	"dog_id" uuid,
	"tree" text,
	"notes" text,
	CONSTRAINT "harvests_id_farm_id_pk" PRIMARY KEY("id","farm_id")
);
--> statement-breakpoint
CREATE TABLE "hoses" (
	"farm_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_by" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"ordinal" integer NOT NULL,
	"version" integer NOT NULL,
	"stamps" jsonb NOT NULL,
	"plot_id" uuid NOT NULL,
	"label" text NOT NULL,
	"path" jsonb NOT NULL,
	"length_m" double precision NOT NULL,
	"dripper_spacing_cm" integer,
	CONSTRAINT "hoses_id_farm_id_pk" PRIMARY KEY("id","farm_id")
);
--> statement-breakpoint
CREATE TABLE "plots" (
	"farm_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_by" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"ordinal" integer NOT NULL,
	"version" integer NOT NULL,
	"stamps" jsonb NOT NULL,
	"name" text NOT NULL,
	"polygon" jsonb NOT NULL,
	"area_m2" double precision NOT NULL,
	"tree_count" integer,
	"planting_year" integer,
	CONSTRAINT "plots_id_farm_id_pk" PRIMARY KEY("id","farm_id")
);
--> statement-breakpoint
CREATE TABLE "transactions" (
	"farm_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_by" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"ordinal" integer NOT NULL,
	"version" integer NOT NULL,
	"stamps" jsonb NOT NULL,
	"date" date NOT NULL,
	"kind" text NOT NULL,
	"category" text NOT NULL,
	"amount_cents" integer NOT NULL,
	"description" text,
	"plot_id" uuid,
	"harvest_ids" uuid[],
	CONSTRAINT "transactions_id_farm_id_pk" PRIMARY KEY("id","farm_id")
);
--> statement-breakpoint
ALTER TABLE "identities" ADD CONSTRAINT "identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "commits" ADD CONSTRAINT "commits_farm_id_farms_id_fk" FOREIGN KEY ("farm_id") REFERENCES "public"."farms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "departures" ADD CONSTRAINT "departures_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_farm_id_farms_id_fk" FOREIGN KEY ("farm_id") REFERENCES "public"."farms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_farm_id_farms_id_fk" FOREIGN KEY ("farm_id") REFERENCES "public"."farms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_farm_id_farms_id_fk" FOREIGN KEY ("farm_id") REFERENCES "public"."farms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activities" ADD CONSTRAINT "activities_plot" FOREIGN KEY ("farm_id","plot_id") REFERENCES "public"."plots"("farm_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activities" ADD CONSTRAINT "activities_type" FOREIGN KEY ("farm_id","custom_type_id") REFERENCES "public"."activity_types"("farm_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity_types" ADD CONSTRAINT "activity_types_farm_id_farms_id_fk" FOREIGN KEY ("farm_id") REFERENCES "public"."farms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "care_events" ADD CONSTRAINT "care_events_farm_id_farms_id_fk" FOREIGN KEY ("farm_id") REFERENCES "public"."farms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "care_events" ADD CONSTRAINT "care_events_dog" FOREIGN KEY ("farm_id","dog_id") REFERENCES "public"."dogs"("farm_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dogs" ADD CONSTRAINT "dogs_farm_id_farms_id_fk" FOREIGN KEY ("farm_id") REFERENCES "public"."farms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "harvests" ADD CONSTRAINT "harvests_plot" FOREIGN KEY ("farm_id","plot_id") REFERENCES "public"."plots"("farm_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "harvests" ADD CONSTRAINT "harvests_dog" FOREIGN KEY ("farm_id","dog_id") REFERENCES "public"."dogs"("farm_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hoses" ADD CONSTRAINT "hoses_farm_id_farms_id_fk" FOREIGN KEY ("farm_id") REFERENCES "public"."farms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hoses" ADD CONSTRAINT "hoses_plot" FOREIGN KEY ("farm_id","plot_id") REFERENCES "public"."plots"("farm_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plots" ADD CONSTRAINT "plots_farm_id_farms_id_fk" FOREIGN KEY ("farm_id") REFERENCES "public"."farms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_farm_id_farms_id_fk" FOREIGN KEY ("farm_id") REFERENCES "public"."farms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_plot" FOREIGN KEY ("farm_id","plot_id") REFERENCES "public"."plots"("farm_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "identities_user_id_index" ON "identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "invites_farm_id_index" ON "invites" USING btree ("farm_id");--> statement-breakpoint
CREATE INDEX "memberships_user_id_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "activities_farm_id_version_index" ON "activities" USING btree ("farm_id","version") WHERE version > 0;--> statement-breakpoint
CREATE INDEX "activity_types_farm_id_version_index" ON "activity_types" USING btree ("farm_id","version") WHERE version > 0;--> statement-breakpoint
CREATE INDEX "care_events_farm_id_version_index" ON "care_events" USING btree ("farm_id","version") WHERE version > 0;--> statement-breakpoint
CREATE INDEX "dogs_farm_id_version_index" ON "dogs" USING btree ("farm_id","version") WHERE version > 0;--> statement-breakpoint
CREATE INDEX "harvests_farm_id_version_index" ON "harvests" USING btree ("farm_id","version") WHERE version > 0;--> statement-breakpoint
CREATE INDEX "hoses_farm_id_version_index" ON "hoses" USING btree ("farm_id","version") WHERE version > 0;--> statement-breakpoint
CREATE INDEX "plots_farm_id_version_index" ON "plots" USING btree ("farm_id","version") WHERE version > 0;--> statement-breakpoint
CREATE INDEX "transactions_farm_id_version_index" ON "transactions" USING btree ("farm_id","version") WHERE version > 0;