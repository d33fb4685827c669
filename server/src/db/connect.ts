import { userInfo } from 'node:os';
import { Refusal } from '@lotlap/domain';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import { describeError } from '../log.ts';

/** The pool or a transaction. */
export type Db = PgDatabase<NodePgQueryResultHKT>;
export type Database = Db & { $client: pg.Pool };

// As psql does. node-postgres reads only $USER, which CI often lacks.
pg.defaults.user ??= userInfo().username;

const ignore = () => {};

export async function connectDatabase(url: string, max = 2): Promise<Database> {
  const pool = new pg.Pool({ connectionString: url, max, connectionTimeoutMillis: 20_000 });
  // A cut connection fails its own query and the pool opens another; unheard, the event would end the process.
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    const { host, port } = new pg.Client(url);
    throw new Refusal(
      'unavailable',
      `Cannot use PostgreSQL at ${host}:${port}: ${describeError(error)}. Check that it is running, and DATABASE_URL.`,
    );
  }
  return drizzle(pool, { casing: 'snake_case' });
}
