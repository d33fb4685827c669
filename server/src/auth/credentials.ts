import { hash, randomBytes } from 'node:crypto';
import { eq, type SQL } from 'drizzle-orm';
import type { Db } from '../db/connect.ts';
import { inSeconds, one } from '../db/query.ts';
import { credentials, users } from '../db/schema/index.ts';
import type { Caller } from './access.ts';

const LAST_USE_PRECISION_MS = 3_600_000;

export const hashToken = (token: string) => hash('sha256', token);

export async function issueCredential(
  db: Db,
  holder: { dealershipId: string; userId?: string; name?: string },
) {
  const token = `${holder.userId ? '' : 'lotlap_'}${randomBytes(32).toString('base64url')}`;
  const row = await one(
    db
      .insert(credentials)
      .values({ ...holder, hash: hashToken(token) })
      .returning(),
    'Credential',
  );
  return { token, row };
}

export async function findCaller(db: Db, match: SQL): Promise<Caller | undefined> {
  const { id, dealershipId, userId, lastUsedAt } = credentials;
  const [found] = await db
    .select({ credentialId: id, dealershipId, userId, lastUsedAt, role: users.role })
    .from(credentials)
    .leftJoin(users, eq(users.id, userId))
    .where(match);
  if (!found) return undefined;
  if (Date.now() - (found.lastUsedAt?.getTime() ?? 0) > LAST_USE_PRECISION_MS) {
    await db
      .update(credentials)
      .set({ lastUsedAt: inSeconds(0) })
      .where(eq(id, found.credentialId));
  }
  return { ...found, role: found.role ?? 'key' };
}

export const signOut = (db: Db, caller: Caller) =>
  db.delete(credentials).where(eq(credentials.id, caller.credentialId));
