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
ALTER TABLE "history" ADD CONSTRAINT "history_farm_id_farms_id_fk" FOREIGN KEY ("farm_id") REFERENCES "public"."farms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "history_farm_id_version_index" ON "history" USING btree ("farm_id","version") WHERE overruled is not null;