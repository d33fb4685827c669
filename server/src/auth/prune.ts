import { and, isNotNull, lt, sql } from 'drizzle-orm';
import { daysAgo } from '../db/query.ts';
import { credentials, signInCodes, throttles } from '../db/schema/index.ts';
import type { Needs } from '../services.ts';

const IDLE_SESSION_DAYS = 90;

export async function pruneSignIns({ db }: Needs<'db'>) {
  const lastUse = sql`coalesce(${credentials.lastUsedAt}, ${credentials.createdAt})`;
  await db
    .delete(credentials)
    .where(and(isNotNull(credentials.userId), lt(lastUse, daysAgo(IDLE_SESSION_DAYS))));
  await db.delete(signInCodes).where(lt(signInCodes.expiresAt, daysAgo(0)));
  await db.delete(throttles).where(lt(throttles.resetAt, daysAgo(0)));
}
