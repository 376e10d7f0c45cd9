CREATE TABLE "bag_series" (
	"farm_id" uuid NOT NULL,
	"device_id" uuid NOT NULL,
	"number" integer NOT NULL,
	CONSTRAINT "bag_series_farm_id_device_id_pk" PRIMARY KEY("farm_id","device_id"),
	CONSTRAINT "bag_series_farm_id_number_unique" UNIQUE("farm_id","number")
);
--> statement-breakpoint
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
	"label" text,
	"condition" text,
	"noted_g" integer,
	CONSTRAINT "digs_id_farm_id_pk" PRIMARY KEY("id","farm_id")
);
--> statement-breakpoint
ALTER TABLE "harvests" ADD COLUMN "dig_id" uuid;--> statement-breakpoint
ALTER TABLE "harvests" ADD COLUMN "weighing_id" uuid;--> statement-breakpoint
ALTER TABLE "harvests" ADD COLUMN "dug_by" uuid;--> statement-breakpoint
ALTER TABLE "bag_series" ADD CONSTRAINT "bag_series_farm_id_farms_id_fk" FOREIGN KEY ("farm_id") REFERENCES "public"."farms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "digs" ADD CONSTRAINT "digs_farm_id_farms_id_fk" FOREIGN KEY ("farm_id") REFERENCES "public"."farms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "digs" ADD CONSTRAINT "digs_plot" FOREIGN KEY ("farm_id","plot_id") REFERENCES "public"."plots"("farm_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "digs" ADD CONSTRAINT "digs_dog" FOREIGN KEY ("farm_id","dog_id") REFERENCES "public"."dogs"("farm_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "digs_farm_id_version_index" ON "digs" USING btree ("farm_id","version") WHERE version > 0;--> statement-breakpoint
ALTER TABLE "harvests" ADD CONSTRAINT "harvests_dig" FOREIGN KEY ("farm_id","dig_id") REFERENCES "public"."digs"("farm_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "harvests_dig_id_index" ON "harvests" USING btree ("dig_id") WHERE dig_id is not null;