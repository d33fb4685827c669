import { bigint, index, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';

/** One row for each unfinished job that is queued fairly: see jobs/fairness.ts. The queue's own tables are private. */
export const jobPriorities = pgTable(
  'job_priorities',
  {
    jobId: bigint({ mode: 'bigint' }).primaryKey(),
    lane: text().notNull(),
    dealershipId: uuid().notNull(),
    priority: smallint().notNull(),
  },
  (table) => [
    index().on(table.lane, table.priority),
    index().on(table.lane, table.dealershipId, table.priority),
  ],
);

/** One row for each unfinished job that has thrown. The queue counts only starts, which include crashes. */
export const jobFailures = pgTable('job_failures', {
  jobId: bigint({ mode: 'bigint' }).primaryKey(),
  errorCount: smallint().notNull(),
  outageCount: smallint().notNull(),
});
