import { Refusal } from '@lotlap/domain';
import { inArray, sql } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import type { Db } from '../db/connect.ts';
import { inSeconds, one } from '../db/query.ts';
import { throttles } from '../db/schema/index.ts';

export type Limit = { key: string; max: number; minutes: number };

/** One IPv6 customer holds a whole /64. */
export function networkOf(ip: string) {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

function formatDuration(seconds: number) {
  const minutes = Math.ceil(seconds / 60);
  return minutes > 90 ? `${Math.ceil(minutes / 60)} hours` : `${minutes} min`;
}

export class RateLimitExceeded extends Refusal {
  readonly retryAfterSeconds: number;

  constructor(resetAt: Date) {
    const seconds = Math.max(1, Math.ceil((resetAt.getTime() - Date.now()) / 1000));
    super('too_many', `Too many tries. Try again in ${formatDuration(seconds)}`);
    this.retryAfterSeconds = seconds;
  }
}

/** Counts a use against each limit in turn. The counts are in PostgreSQL, so they hold across processes. */
export async function spend(db: Db, limits: Limit[]) {
  const lapsed = sql`${throttles.resetAt} <= now()`;
  for (const { key, max, minutes } of limits) {
    const { count, resetAt } = await one(
      db
        .insert(throttles)
        .values({ key, count: 1, resetAt: inSeconds(minutes * 60) })
        .onConflictDoUpdate({
          target: throttles.key,
          set: {
            count: sql`case when ${lapsed} then 1 else least(${throttles.count}, ${max}) + 1 end`,
            resetAt: sql`case when ${lapsed} then excluded.reset_at else ${throttles.resetAt} end`,
          },
        })
        .returning(),
      'Limit',
    );
    if (count > max) throw new RateLimitExceeded(resetAt);
  }
}

export async function refund(db: Db, limits: Limit[]) {
  const keys = limits.map(({ key }) => key);
  await db
    .update(throttles)
    .set({ count: sql`greatest(${throttles.count} - 1, 0)` })
    .where(inArray(throttles.key, keys));
}

export async function clearLimits(db: Db, limits: Limit[]) {
  const keys = limits.map(({ key }) => key);
  await db.delete(throttles).where(inArray(throttles.key, keys));
}
