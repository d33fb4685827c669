import { Refusal } from '@lotlap/domain';
import { type SQLWrapper, sql } from 'drizzle-orm';
import pg from 'pg';
import type { Db } from './connect.ts';

/** Another dealership's record gets the same refusal as a missing one. */
export const notFound = (what: string) => new Refusal('not_found', `${what} not found`);

export async function one<Row>(query: PromiseLike<Row[]>, what: string): Promise<Row> {
  const [row] = await query;
  if (!row) throw notFound(what);
  return row;
}

export const violates = (error: unknown, constraint: string) =>
  error instanceof Error && error.cause instanceof pg.DatabaseError && error.cause.constraint === constraint;

/** The database's clock, which every process shares. Negative seconds look back. */
export const inSeconds = (seconds: number) => sql`now() + make_interval(secs => ${seconds})`;

export const daysAgo = (days: number) => inSeconds(-days * 86_400);

/** One parameter, however many ids. */
export const isAnyOf = (column: SQLWrapper, ids: string[]) => sql`${column} = any(${sql.param(ids)}::uuid[])`;

/** Makes transactions that name the same thing take turns. */
export const takeTurn = (tx: Db, name: string) =>
  tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
