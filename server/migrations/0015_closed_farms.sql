CREATE TABLE "closed_farms" (
	"farm_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "closed_farms" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "closed_farms" ADD CONSTRAINT "closed_farms_farm_id_farms_id_fk" FOREIGN KEY ("farm_id") REFERENCES "public"."farms"("id") ON DELETE cascade ON UPDATE no action;