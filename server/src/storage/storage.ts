import type { Readable } from 'node:stream';

/** Both ends are included. */
export type ByteRange = { start: number; end: number };

/** A key is `folder/name`. A file appears whole and durable, or not at all, and is never overwritten. */
export interface Storage {
  put(key: string, content: Buffer | { path: string }): Promise<void>;
  /** Rejects with `MissingFile`. */
  read(key: string): Promise<Buffer>;
  /** Rejects with `MissingFile`. */
  stream(key: string, range?: ByteRange): Promise<Readable>;
  /** Every key, or those of one folder. */
  list(folder?: string): AsyncIterable<string>;
  removeFolder(folder: string): Promise<void>;
}

export class MissingFile extends Error {
  constructor(key: string) {
    super(`${key} is not in storage`);
  }
}

/** The storage server is unreachable, timed out or answered 5xx or 429. The same call may succeed later. */
export class StorageUnavailable extends Error {}

export const isDiskFull = (error: unknown) => (error as NodeJS.ErrnoException)?.code === 'ENOSPC';
