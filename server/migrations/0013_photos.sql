ALTER TABLE "media" ADD COLUMN "unused_since" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "activities" ADD COLUMN "photos" text[];--> statement-breakpoint
ALTER TABLE "digs" ADD COLUMN "photos" text[];--> statement-breakpoint
ALTER TABLE "harvests" ADD COLUMN "photos" text[];--> statement-breakpoint
CREATE INDEX "activities_farm_id_index" ON "activities" USING btree ("farm_id") WHERE photos is not null;--> statement-breakpoint
CREATE INDEX "digs_farm_id_index" ON "digs" USING btree ("farm_id") WHERE photos is not null;--> statement-breakpoint
CREATE INDEX "harvests_farm_id_index" ON "harvests" USING btree ("farm_id") WHERE photos is not null;