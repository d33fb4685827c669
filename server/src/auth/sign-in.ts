import { randomInt } from 'node:crypto';
import { CODE_LENGTH, Refusal, type Session, WRONG_CODE_MESSAGE } from '@lotlap/domain';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Db } from '../db/connect.ts';
import { inSeconds } from '../db/query.ts';
import { signInCodes, users } from '../db/schema/index.ts';
import type { Needs } from '../services.ts';
import { presentUser } from '../staff/staff.ts';
import { CODE_LIFETIME_MINUTES } from './code-sender.ts';
import { issueCredential } from './credentials.ts';
import { clearLimits, type Limit, networkOf, refund, spend } from './throttle.ts';

const MAX_GUESSES = 5;

const getAddressLimits = (email: string): Limit[] => [
  { key: `mail to ${email}`, max: 5, minutes: 10 },
  { key: `mail today ${email}`, max: 20, minutes: 24 * 60 },
];
const mailLimits = (email: string, ip: string): Limit[] => [
  { key: `mail from ${networkOf(ip)}`, max: 30, minutes: 10 },
  ...getAddressLimits(email),
];
const guessLimit = (ip: string): Limit => ({ key: `guess from ${networkOf(ip)}`, max: 60, minutes: 10 });

/** Lets `email` request codes again. The limits per network stay. */
export const clearSignInLimits = (db: Db, email: string) => clearLimits(db, getAddressLimits(email));

/** Returns `{ sent }` without waiting for the mail, so that a known address answers no slower than an unknown one. */
export async function sendCode(
  { db, keyring, codeSender, log }: Needs<'db' | 'keyring' | 'codeSender' | 'log'>,
  email: string,
  ip: string,
) {
  await spend(db, mailLimits(email, ip));

  async function mail() {
    const [user] = await db.select().from(users).where(eq(users.email, email));
    if (!user) return;
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    const fresh = {
      hash: keyring.sign(`code ${user.id} ${code}`),
      guesses: 0,
      expiresAt: inSeconds(CODE_LIFETIME_MINUTES * 60),
    };
    await db
      .insert(signInCodes)
      .values({ userId: user.id, ...fresh })
      .onConflictDoUpdate({ target: signInCodes.userId, set: fresh });
    await codeSender.send(email, code);
  }

  return {
    sent: mail().catch((err) => log.error({ err }, 'A sign-in code could not be sent. Check SMTP_URL')),
  };
}

export async function verifyCode(
  { db, keyring }: Needs<'db' | 'keyring'>,
  email: string,
  code: string,
  ip: string,
): Promise<Session> {
  await spend(db, [guessLimit(ip)]);

  const session = await db.transaction(async (tx) => {
    const [user] = await tx.select().from(users).where(eq(users.email, email));
    if (!user) return null;
    const mine = eq(signInCodes.userId, user.id);
    const [pending] = await tx
      .update(signInCodes)
      .set({ guesses: sql`${signInCodes.guesses} + 1` })
      .where(and(mine, lt(signInCodes.guesses, MAX_GUESSES), gt(signInCodes.expiresAt, inSeconds(0))))
      .returning();
    if (!pending || !keyring.verifies(`code ${user.id} ${code}`, pending.hash)) return null;
    await tx.delete(signInCodes).where(mine);
    const { token } = await issueCredential(tx, { dealershipId: user.dealershipId, userId: user.id });
    return { token, user: presentUser(user) };
  });
  if (!session) throw new Refusal('unauthorised', WRONG_CODE_MESSAGE);

  await refund(db, [guessLimit(ip), ...mailLimits(email, ip)]);
  return session;
}
