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

export const dropDatabase = (name: string) =>
  onServer((pool) => pool.query(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`));
