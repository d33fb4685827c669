import {
  type ConnectionResult,
  DEFAULT_PHOTO_NAME,
  type DeliveryTarget,
  isWebProtocol,
  type NewTarget,
  Refusal,
  type TargetChanges,
} from '@lotlap/domain';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../db/connect.ts';
import { one } from '../db/query.ts';
import { type TargetRow, targets } from '../db/schema/index.ts';
import type { Keyring } from '../keyring.ts';
import { RemoteFailure } from '../outbound/connection.ts';
import { blankRemote, changeRemote, type StoredRemote } from '../outbound/remote.ts';
import type { Needs } from '../services.ts';
import type { Ref } from '../vehicles/records.ts';
import { signerOf } from './webhook.ts';

const MAX_TARGETS = 10;

const mine = ({ id, dealershipId }: Ref) => and(eq(targets.id, id), eq(targets.dealershipId, dealershipId));

const present = ({ sealedSecret, hostKey, ...row }: TargetRow): DeliveryTarget => ({
  ...row,
  secretRef: `target.${row.id}`,
});

function remoteOf(keyring: Keyring, kind: TargetRow['kind'], current: StoredRemote, changes: TargetChanges) {
  if (changes.protocol && isWebProtocol(changes.protocol) !== (kind === 'api')) {
    throw new Refusal(
      'invalid',
      kind === 'api' ? 'An API target speaks https or http' : 'An FTP target speaks ftps, sftp or ftp',
    );
  }
  if (kind === 'api' && changes.secret !== undefined) signerOf(changes.secret);
  return changeRemote(keyring, current, changes);
}

export const getTarget = (db: Db, ref: Ref) => one(db.select().from(targets).where(mine(ref)), 'Target');

export const listTargets = async (db: Db, dealershipId: string) =>
  (
    await db.select().from(targets).where(eq(targets.dealershipId, dealershipId)).orderBy(targets.createdAt)
  ).map(present);

export async function addTarget(
  { db, keyring }: Needs<'db' | 'keyring'>,
  dealershipId: string,
  fields: NewTarget,
) {
  const { kind, photoName = DEFAULT_PHOTO_NAME } = fields;
  if ((await db.$count(targets, eq(targets.dealershipId, dealershipId))) >= MAX_TARGETS) {
    throw new Refusal('invalid', `A dealership can have at most ${MAX_TARGETS} delivery targets`);
  }
  const remote = remoteOf(keyring, kind, blankRemote(kind === 'api' ? 'https' : 'ftps'), {
    secret: '',
    ...fields,
  });
  return present(
    await one(
      db
        .insert(targets)
        .values({ dealershipId, kind, photoName, ...remote })
        .returning(),
      'Target',
    ),
  );
}

export const updateTarget = ({ db, keyring }: Needs<'db' | 'keyring'>, ref: Ref, changes: TargetChanges) =>
  db.transaction(async (tx) => {
    const current = await one(tx.select().from(targets).where(mine(ref)).for('no key update'), 'Target');
    const next = { ...remoteOf(keyring, current.kind, current, changes), photoName: changes.photoName };
    const changesConnection = Object.keys(changes).some(
      (field) => field !== 'enabled' && field !== 'photoName',
    );
    const clearedResult = changesConnection && { lastOk: null, lastResult: null };
    return present(
      await one(
        tx
          .update(targets)
          .set({ ...next, ...clearedResult })
          .where(mine(ref))
          .returning(),
        'Target',
      ),
    );
  });

export const removeTarget = (db: Db, ref: Ref) =>
  one(db.delete(targets).where(mine(ref)).returning(), 'Target');

/** Waits for an exchange with a target, and keeps what its server said. */
export async function recordResult(
  db: Db,
  target: TargetRow,
  exchange: Promise<string>,
): Promise<ConnectionResult> {
  const result = await exchange.then(
    (message) => ({ ok: true, message }),
    (error) =>
      error instanceof RemoteFailure ? { ok: false, message: error.message } : Promise.reject(error),
  );
  await db
    .update(targets)
    .set({ lastOk: result.ok, lastResult: result.message })
    .where(eq(targets.id, target.id));
  return result;
}
