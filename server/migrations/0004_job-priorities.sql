CREATE TABLE "job_priorities" (
	"job_id" bigint PRIMARY KEY NOT NULL,
	"lane" text NOT NULL,
	"dealership_id" uuid NOT NULL,
	"priority" smallint NOT NULL
);
--> statement-breakpoint
CREATE INDEX "job_priorities_lane_priority_index" ON "job_priorities" USING btree ("lane","priority");--> statement-breakpoint
CREATE INDEX "job_priorities_lane_dealership_id_priority_index" ON "job_priorities" USING btree ("lane","dealership_id","priority");