import { type NewUser, Refusal, type Role, type User } from '@lotlap/domain';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../db/connect.ts';
import { one, takeTurn } from '../db/query.ts';
import { users } from '../db/schema/index.ts';

type UserRow = typeof users.$inferSelect;

export const presentUser = (user: UserRow): User => ({ ...user, createdAt: user.createdAt.toISOString() });

const member = (dealershipId: string, id: string) =>
  and(eq(users.dealershipId, dealershipId), eq(users.id, id));

export const getUser = async (db: Db, id: string) =>
  presentUser(await one(db.select().from(users).where(eq(users.id, id)), 'User'));

export const listStaff = async (db: Db, dealershipId: string) =>
  (await db.select().from(users).where(eq(users.dealershipId, dealershipId)).orderBy(users.createdAt)).map(
    presentUser,
  );

export async function addUser(db: Db, dealershipId: string, { email, role }: NewUser) {
  const [user] = await db
    .insert(users)
    .values({ dealershipId, email, role })
    .onConflictDoNothing()
    .returning();
  const taken = `${email} already has an account`;
  if (!user) throw new Refusal('conflict', taken, { email: taken });
  return presentUser(user);
}

/** Two owners who remove each other at once take turns, so one of them is refused. */
const keepingAnOwner = (db: Db, dealershipId: string, change: (tx: Db) => PromiseLike<UserRow[]>) =>
  db.transaction(async (tx) => {
    await takeTurn(tx, `staff ${dealershipId}`);
    const user = await one(change(tx), 'User');
    const owners = await tx.$count(users, and(eq(users.dealershipId, dealershipId), eq(users.role, 'owner')));
    if (owners === 0)
      throw new Refusal('conflict', 'A dealership needs an owner. Make someone else an owner first');
    return presentUser(user);
  });

export const setRole = (db: Db, dealershipId: string, id: string, role: Role) =>
  keepingAnOwner(db, dealershipId, (tx) =>
    tx.update(users).set({ role }).where(member(dealershipId, id)).returning(),
  );

/** Their sessions go with them. */
export const removeUser = (db: Db, dealershipId: string, id: string) =>
  keepingAnOwner(db, dealershipId, (tx) => tx.delete(users).where(member(dealershipId, id)).returning());
