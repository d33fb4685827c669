import { isNotNull } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { dealershipId } from './accounts.ts';
import { id, time, timeNow } from './columns.ts';

/** One folder in storage. It lives for as long as a foreign key points at it: see media/bundles.ts. */
export const bundles = pgTable(
  'bundles',
  {
    id: id(),
    dealershipId: uuid().notNull(),
    vehicleId: uuid(),
    /** When to see whether anything still uses it. */
    checkAt: time(),
  },
  (table) => [index().on(table.checkAt).where(isNotNull(table.checkAt))],
);

/** Each such column needs an index, and a place in its table's `release_bundles` trigger. */
export const bundle = () => uuid().references(() => bundles.id);

export const backgrounds = pgTable(
  'backgrounds',
  {
    id: id(),
    dealershipId: dealershipId(),
    name: text().notNull(),
    hash: text().notNull(),
    bundle: bundle().notNull(),
    createdAt: timeNow(),
  },
  (table) => [index().on(table.dealershipId), index().on(table.bundle)],
);
