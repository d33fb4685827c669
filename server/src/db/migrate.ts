import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import type { Database } from './connect.ts';

const migrationsFolder = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Processes that start together take turns. */
export async function migrateDatabase({ $client: pool }: Database) {
  const client = await pool.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtextextended('migrations', 0))`);
    await migrate(drizzle(client), { migrationsFolder });
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => {}) });
  } finally {
    client.release(true);
  }
}
