CREATE TABLE "ended_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"ending" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "device" text;--> statement-breakpoint
ALTER TABLE "invites" ADD COLUMN "sees_positions" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "invites" ADD COLUMN "request_id" uuid;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "sees_positions" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "care_events" ADD COLUMN "dismissed" boolean;--> statement-breakpoint
ALTER TABLE "care_events" ADD COLUMN "settles_id" uuid;