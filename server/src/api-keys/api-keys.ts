import type { ApiKey } from '@lotlap/domain';
import { and, eq, isNull } from 'drizzle-orm';
import { issueCredential } from '../auth/credentials.ts';
import type { Db } from '../db/connect.ts';
import { one } from '../db/query.ts';
import { credentials } from '../db/schema/index.ts';

const keysOf = (dealershipId: string) =>
  and(eq(credentials.dealershipId, dealershipId), isNull(credentials.userId));

const present = ({ id, name, createdAt, lastUsedAt }: typeof credentials.$inferSelect): ApiKey => ({
  id,
  name,
  createdAt: createdAt.toISOString(),
  lastUsedAt: lastUsedAt?.toISOString() ?? null,
});

export const listKeys = async (db: Db, dealershipId: string) =>
  (await db.select().from(credentials).where(keysOf(dealershipId)).orderBy(credentials.createdAt)).map(
    present,
  );

export async function createKey(db: Db, dealershipId: string, name: string) {
  const { token, row } = await issueCredential(db, { dealershipId, name });
  return { ...present(row), key: token };
}

export const revokeKey = (db: Db, dealershipId: string, id: string) =>
  one(
    db
      .delete(credentials)
      .where(and(keysOf(dealershipId), eq(credentials.id, id)))
      .returning(),
    'API key',
  );
