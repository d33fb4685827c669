import type { Services } from '@lotlap/server';

type Storage = Services['storage'];

export async function keysIn(storage: Storage, folder?: string) {
  const keys = [];
  for await (const key of storage.list(folder)) keys.push(key);
  return keys;
}

/** Files that no row of the database points at. */
export async function orphanFiles({ db, storage }: Pick<Services, 'db' | 'storage'>) {
  const { rows: columns } = await db.$client.query(
    `select conrelid::regclass as source, attname from pg_constraint
     join pg_attribute on attrelid = conrelid and attnum = conkey[1] where confrelid = 'bundles'::regclass`,
  );
  const { rows } = await db.$client.query(
    columns.map(({ source, attname }) => `select ${attname} as id from ${source}`).join(' union '),
  );
  const used = new Set(rows.map(({ id }) => id));
  return (await keysIn(storage)).filter((key) => !used.has(key.split('/')[0]));
}

/** Lets a test pause or fail writes. `handIn` goes to `startServer`. */
export function watchWrites() {
  let beforePut: (key: string) => unknown = () => {};
  return {
    handIn: ({ storage }: Services) => ({
      storage: {
        ...storage,
        put: async (key, content) => (await beforePut(key), storage.put(key, content)),
      } satisfies Storage,
    }),
    onPut: (hook: typeof beforePut = () => {}) => void (beforePut = hook),

    /** Holds the next write whose key matches. Resolves once one is held, with the function that lets it go. */
    holdNext: (pattern: RegExp) =>
      new Promise<() => void>((held) => {
        beforePut = (key) => {
          if (!pattern.test(key)) return;
          beforePut = () => {};
          return new Promise<void>((release) => held(release));
        };
      }),
  };
}
