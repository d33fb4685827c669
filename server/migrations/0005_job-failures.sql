CREATE TABLE "job_failures" (
	"job_id" bigint PRIMARY KEY NOT NULL,
	"error_count" smallint NOT NULL,
	"outage_count" smallint NOT NULL
);
