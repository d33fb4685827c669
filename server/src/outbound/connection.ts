import { once } from 'node:events';
import { isIP } from 'node:net';
import type { ConnectionOptions } from 'node:tls';
import { Refusal, type Remote } from '@lotlap/domain';
import { and, eq, isNull } from 'drizzle-orm';
import type { feeds, targets } from '../db/schema/index.ts';
import type { Needs } from '../services.ts';
import type { StoredRemote } from './remote.ts';

/** A server that has passed the address policy. Whoever connects closes its sockets when `signal` aborts. */
export type Connection = Remote & {
  address: string;
  secret: string;
  tls: Pick<ConnectionOptions, 'servername' | 'ca'>;
  signal: AbortSignal;
  /** Whether an SFTP key is the one first seen. */
  acceptsKey(key: string): boolean;
};

export type OutboundServices = Needs<'db' | 'keyring' | 'outbound'>;

/** How long a server may stay silent. */
export const SILENCE_MS = 15_000;

/** The other server's failure, in words fit for the dealer. */
export class RemoteFailure extends Refusal {
  constructor(message: string) {
    super('unreadable', message);
  }
}

function explain({ code, message }: NodeJS.ErrnoException, { host, port }: Remote) {
  if (code === 'ENOTFOUND' || code === 'EAI_AGAIN') return `${host} was not found`;
  if (code === 'ECONNREFUSED') return `${host} refused the connection on port ${port}`;
  if (/CERT|UNABLE_TO_VERIFY/.test(String(code)))
    return `The certificate of ${host} is not trusted: ${message.split(';')[0]}`;
  if (/wrong version number|packet length too long/.test(message))
    return `${host} does not use encryption on port ${port}`;
  if (message.includes('authentication methods failed')) return `${host} did not accept this login`;
  return /^Timeout|Timed out/.test(message) ? `${host} stopped answering` : message;
}

/** A server may say anything, at any length, and may repeat the secret that it was sent. */
const tidy = (message: string, secret: string) =>
  (secret ? message.replaceAll(secret, '•••') : message)
    .slice(0, 300)
    .replace(/[\p{C}\s]+/gu, ' ')
    .trim();

/** Every outgoing connection starts here. `talk` resolves with a message, and whatever goes wrong in it becomes a `RemoteFailure`. */
export async function connect(
  { db, keyring, outbound }: OutboundServices,
  table: typeof targets | typeof feeds,
  remote: StoredRemote & { id: string },
  limitSeconds: number,
  talk: (connection: Connection) => Promise<string>,
) {
  const { host, sealedSecret } = remote;
  const ending = new AbortController();
  const { signal } = ending;
  let secret = '';
  let { hostKey } = remote;

  async function start() {
    secret = sealedSecret && keyring.unseal(sealedSecret);
    const address = await outbound.addressOf(host);
    signal.throwIfAborted();
    const tls = { servername: isIP(host) ? undefined : host, ca: outbound.ca };
    return talk({ ...remote, address, secret, tls, signal, acceptsKey: (key) => (hostKey ??= key) === key });
  }

  const timer = setTimeout(() => ending.abort(), limitSeconds * 1000);
  const overrun = once(signal, 'abort').then(() => Promise.reject(new Error()));
  try {
    return tidy(await Promise.race([start(), overrun]), secret);
  } catch (error) {
    const message = signal.aborted
      ? `${host} did not finish answering within ${limitSeconds} s`
      : explain(error as Error, remote);
    throw new RemoteFailure(tidy(message, secret));
  } finally {
    clearTimeout(timer);
    ending.abort();
    if (hostKey !== remote.hostKey) {
      await db
        .update(table)
        .set({ hostKey })
        .where(and(eq(table.id, remote.id), eq(table.sealedSecret, sealedSecret), isNull(table.hostKey)));
    }
  }
}
