CREATE TABLE "ended_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"ending" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bag_series" (
	"farm_id" uuid NOT NULL,
	"device_id" uuid NOT NULL,
	"number" integer NOT NULL,
	CONSTRAINT "bag_series_farm_id_device_id_pk" PRIMARY KEY("farm_id","device_id"),
	CONSTRAINT "bag_series_farm_id_number_unique" UNIQUE("farm_id","number")
);
--> statement-breakpoint
CREATE TABLE "history" (
	"farm_id" uuid NOT NULL,
	"table_name" text NOT NULL,
	"row_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"part" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"author" uuid NOT NULL,
	"before" jsonb NOT NULL,
	"after" jsonb NOT NULL,
	"applied" boolean NOT NULL,
	"overruled" uuid[],
	CONSTRAINT "history_row_id_farm_id_version_part_pk" PRIMARY KEY("row_id","farm_id","version","part")
);
--> statement-breakpoint
CREATE TABLE "import_batches" (
	"farm_id" uuid NOT NULL,
	"import_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"written" jsonb NOT NULL,
	CONSTRAINT "import_batches_farm_id_import_id_position_pk" PRIMARY KEY("farm_id","import_id","position")
);
--> statement-breakpoint
CREATE TABLE "imports" (
	"farm_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"destination" text NOT NULL,
	"added" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"undone_at" timestamp (3) with time zone,
	"settled" boolean DEFAULT false NOT NULL,
	"actor" uuid NOT NULL,
	CONSTRAINT "imports_farm_id_id_pk" PRIMARY KEY("farm_id","id")
);
--> statement-breakpoint
CREATE TABLE "closed_farms" (
	"farm_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "closed_farms" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "removals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"kind" text NOT NULL,
	"farm_id" uuid,
	"subject" text NOT NULL,
	"role" "member_role"
);
--> statement-breakpoint
ALTER TABLE "removals" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "digs" (
	"farm_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_by" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"edited_at" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone,
	"deleted_by" uuid,
	"undone" boolean,
	"ordinal" integer NOT NULL,
	"version" integer NOT NULL,
	"stamps" jsonb NOT NULL,
	"occurred_at" timestamp (3) with time zone NOT NULL,
	"grade" text,
	"species" text NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"accuracy_m" double precision,
	"plot_id" uuid,
	"dog_id" uuid,
	"tree" text,
	"count" integer,
	"in_nest" boolean,
	"notes" text,
	"photos" text[],
	"label" text,
	"condition" text,
	"noted_g" integer,
	CONSTRAINT "digs_id_farm_id_pk" PRIMARY KEY("id","farm_id")
);
--> statement-breakpoint
ALTER TABLE "harvests" ALTER COLUMN "grade" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "device" text;--> statement-breakpoint
ALTER TABLE "invites" ADD COLUMN "sees_positions" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "invites" ADD COLUMN "request_id" uuid;--> statement-breakpoint
ALTER TABLE "media" ADD COLUMN "unused_since" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "sees_positions" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "activities" ADD COLUMN "edited_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "activities" ADD COLUMN "deleted_by" uuid;--> statement-breakpoint
ALTER TABLE "activities" ADD COLUMN "undone" boolean;--> statement-breakpoint
ALTER TABLE "activities" ADD COLUMN "tree" text;--> statement-breakpoint
ALTER TABLE "activities" ADD COLUMN "photos" text[];--> statement-breakpoint
ALTER TABLE "activity_types" ADD COLUMN "edited_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "activity_types" ADD COLUMN "deleted_by" uuid;--> statement-breakpoint
ALTER TABLE "activity_types" ADD COLUMN "undone" boolean;--> statement-breakpoint
ALTER TABLE "care_events" ADD COLUMN "edited_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "care_events" ADD COLUMN "deleted_by" uuid;--> statement-breakpoint
ALTER TABLE "care_events" ADD COLUMN "undone" boolean;--> statement-breakpoint
ALTER TABLE "care_events" ADD COLUMN "dismissed" boolean;--> statement-breakpoint
ALTER TABLE "care_events" ADD COLUMN "settles_id" uuid;--> statement-breakpoint
ALTER TABLE "dogs" ADD COLUMN "edited_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "dogs" ADD COLUMN "deleted_by" uuid;--> statement-breakpoint
ALTER TABLE "dogs" ADD COLUMN "undone" boolean;--> statement-breakpoint
ALTER TABLE "harvests" ADD COLUMN "edited_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "harvests" ADD COLUMN "deleted_by" uuid;--> statement-breakpoint
ALTER TABLE "harvests" ADD COLUMN "undone" boolean;--> statement-breakpoint
ALTER TABLE "harvests" ADD COLUMN "count" integer;--> statement-breakpoint
ALTER TABLE "harvests" ADD COLUMN "in_nest" boolean;--> statement-breakpoint
ALTER TABLE "harvests" ADD COLUMN "photos" text[];--> statement-breakpoint
ALTER TABLE "harvests" ADD COLUMN "is_total" boolean;--> statement-breakpoint
ALTER TABLE "harvests" ADD COLUMN "is_shared" boolean;--> statement-breakpoint
ALTER TABLE "harvests" ADD COLUMN "dig_id" uuid;--> statement-breakpoint
ALTER TABLE "harvests" ADD COLUMN "weighing_id" uuid;--> statement-breakpoint
ALTER TABLE "harvests" ADD COLUMN "dug_by" uuid;--> statement-breakpoint
ALTER TABLE "hoses" ADD COLUMN "edited_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "hoses" ADD COLUMN "deleted_by" uuid;--> statement-breakpoint
ALTER TABLE "hoses" ADD COLUMN "undone" boolean;--> statement-breakpoint
ALTER TABLE "plots" ADD COLUMN "edited_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "plots" ADD COLUMN "deleted_by" uuid;--> statement-breakpoint
ALTER TABLE "plots" ADD COLUMN "undone" boolean;--> statement-breakpoint
ALTER TABLE "plots" ADD COLUMN "holes" jsonb;--> statement-breakpoint
ALTER TABLE "plots" ADD COLUMN "reference" text;--> statement-breakpoint
ALTER TABLE "plots" ADD COLUMN "host_species" text;--> statement-breakpoint
ALTER TABLE "plots" ADD COLUMN "flow_litres_per_hour" double precision;--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "edited_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "deleted_by" uuid;--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "undone" boolean;--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "buyer" text;--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "weight_g" integer;--> statement-breakpoint
ALTER TABLE "bag_series" ADD CONSTRAINT "bag_series_farm_id_farms_id_fk" FOREIGN KEY ("farm_id") REFERENCES "public"."farms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "history" ADD CONSTRAINT "history_farm_id_farms_id_fk" FOREIGN KEY ("farm_id") REFERENCES "public"."farms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_batches" ADD CONSTRAINT "import_batches_farm_id_farms_id_fk" FOREIGN KEY ("farm_id") REFERENCES "public"."farms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_farm_id_farms_id_fk" FOREIGN KEY ("farm_id") REFERENCES "public"."farms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "closed_farms" ADD CONSTRAINT "closed_farms_farm_id_farms_id_fk" FOREIGN KEY ("farm_id") REFERENCES "public"."farms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "digs" ADD CONSTRAINT "digs_farm_id_farms_id_fk" FOREIGN KEY ("farm_id") REFERENCES "public"."farms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "digs" ADD CONSTRAINT "digs_plot" FOREIGN KEY ("farm_id","plot_id") REFERENCES "public"."plots"("farm_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "digs" ADD CONSTRAINT "digs_dog" FOREIGN KEY ("farm_id","dog_id") REFERENCES "public"."dogs"("farm_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "history_farm_id_version_index" ON "history" USING btree ("farm_id","version") WHERE overruled is not null;--> statement-breakpoint
CREATE INDEX "removals_at_index" ON "removals" USING btree ("at");--> statement-breakpoint
CREATE INDEX "digs_farm_id_version_index" ON "digs" USING btree ("farm_id","version") WHERE version > 0;--> statement-breakpoint
CREATE INDEX "digs_farm_id_index" ON "digs" USING btree ("farm_id") WHERE photos is not null;--> statement-breakpoint
ALTER TABLE "applied_changes" ADD CONSTRAINT "applied_changes_farm_id_farms_id_fk" FOREIGN KEY ("farm_id") REFERENCES "public"."farms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activities" ADD CONSTRAINT "activities_farm_id_farms_id_fk" FOREIGN KEY ("farm_id") REFERENCES "public"."farms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "harvests" ADD CONSTRAINT "harvests_farm_id_farms_id_fk" FOREIGN KEY ("farm_id") REFERENCES "public"."farms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "harvests" ADD CONSTRAINT "harvests_dig" FOREIGN KEY ("farm_id","dig_id") REFERENCES "public"."digs"("farm_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "activities_farm_id_index" ON "activities" USING btree ("farm_id") WHERE photos is not null;--> statement-breakpoint
CREATE INDEX "harvests_farm_id_index" ON "harvests" USING btree ("farm_id") WHERE photos is not null;--> statement-breakpoint
CREATE INDEX "harvests_dig_id_index" ON "harvests" USING btree ("dig_id") WHERE dig_id is not null;