import { existsSync } from 'node:fs';
import { connectDatabase } from '@lotlap/server';
import pg from 'pg';

/** A new PostgreSQL lets local users in through its socket, and asks for a password over TCP. */
function localServer() {
  const folder = ['/var/run/postgresql', '/tmp'].find((each) => existsSync(`${each}/.s.PGSQL.5432`));
  return `postgres://localhost/postgres${folder ? `?host=${folder}` : ''}`;
}

function addressOf(database: string) {
  const url = new URL(process.env.DATABASE_URL || localServer());
  url.pathname = `/${database}`;
  return url.href;
}

export const SERVER_URL = addressOf('postgres');

async function onServer<Result>(use: (pool: pg.Pool) => Promise<Result>) {
  const { $client } = await connectDatabase(SERVER_URL);
  return use($client).finally(() => $client.end());
}

/** Creates the database on the developer's server unless it is there, and returns its address. */
export async function ensureDatabase(name: string) {
  await onServer(async (pool) => {
    const { rowCount } = await pool.query('select from pg_database where datname = $1', [name]);
    if (!rowCount)
      await pool.query(`create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template template0`);
  });
  return addressOf(name);
}

const OBJECT_IN_USE = '55006';
const MAX_DROP_ATTEMPTS = 10;

/**
 * `with (force)` is avoided because it fails for a role that is not a superuser while autovacuum runs in the
 * database. A plain drop cancels autovacuum itself, but waits only 5 s for other connections to close.
 */
export const dropDatabase = (name: string) =>
  onServer(async (pool) => {
    for (let attempt = 1; ; attempt++) {
      await pool.query(
        'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
        [name],
      );
      try {
        await pool.query(`drop database if exists ${pg.escapeIdentifier(name)}`);
        return;
      } catch (error) {
        if ((error as pg.DatabaseError).code !== OBJECT_IN_USE || attempt === MAX_DROP_ATTEMPTS) throw error;
      }
    }
  });
