ALTER TABLE "harvests" ALTER COLUMN "grade" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "activities" ADD COLUMN "edited_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "activities" ADD COLUMN "deleted_by" uuid;--> statement-breakpoint
ALTER TABLE "activities" ADD COLUMN "undone" boolean;--> statement-breakpoint
ALTER TABLE "activities" ADD COLUMN "tree" text;--> statement-breakpoint
ALTER TABLE "activity_types" ADD COLUMN "edited_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "activity_types" ADD COLUMN "deleted_by" uuid;--> statement-breakpoint
ALTER TABLE "activity_types" ADD COLUMN "undone" boolean;--> statement-breakpoint
ALTER TABLE "care_events" ADD COLUMN "edited_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "care_events" ADD COLUMN "deleted_by" uuid;--> statement-breakpoint
ALTER TABLE "care_events" ADD COLUMN "undone" boolean;--> statement-breakpoint
ALTER TABLE "dogs" ADD COLUMN "edited_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "dogs" ADD COLUMN "deleted_by" uuid;--> statement-breakpoint
ALTER TABLE "dogs" ADD COLUMN "undone" boolean;--> statement-breakpoint
ALTER TABLE "harvests" ADD COLUMN "edited_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "harvests" ADD COLUMN "deleted_by" uuid;--> statement-breakpoint
ALTER TABLE "harvests" ADD COLUMN "undone" boolean;--> statement-breakpoint
ALTER TABLE "harvests" ADD COLUMN "count" integer;--> statement-breakpoint
ALTER TABLE "harvests" ADD COLUMN "in_nest" boolean;--> statement-breakpoint
ALTER TABLE "harvests" ADD COLUMN "is_total" boolean;--> statement-breakpoint
ALTER TABLE "harvests" ADD COLUMN "is_shared" boolean;--> statement-breakpoint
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
ALTER TABLE "applied_changes" ADD CONSTRAINT "applied_changes_farm_id_farms_id_fk" FOREIGN KEY ("farm_id") REFERENCES "public"."farms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activities" ADD CONSTRAINT "activities_farm_id_farms_id_fk" FOREIGN KEY ("farm_id") REFERENCES "public"."farms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "harvests" ADD CONSTRAINT "harvests_farm_id_farms_id_fk" FOREIGN KEY ("farm_id") REFERENCES "public"."farms"("id") ON DELETE cascade ON UPDATE no action;