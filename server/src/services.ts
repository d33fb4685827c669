import type { CodeSender } from './auth/code-sender.ts';
import type { Database } from './db/connect.ts';
import type { Keyring } from './keyring.ts';
import type { Log } from './log.ts';
import type { OutboundPolicy } from './outbound/policy.ts';
import type { Settings } from './settings.ts';
import type { Storage } from './storage/storage.ts';

/** What an entry point hands to the API and the worker. */
export type Services = {
  db: Database;
  storage: Storage;
  codeSender: CodeSender;
  outbound: OutboundPolicy;
  keyring: Keyring;
  log: Log;
  settings: Settings;
};

export type Needs<Name extends keyof Services> = Pick<Services, Name>;
export type Stores = Needs<'db' | 'storage'>;
