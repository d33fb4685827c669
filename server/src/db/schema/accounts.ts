import { type AngleCount, DEFAULT_ANGLE_COUNT, ROLES } from '@lotlap/domain';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { CASCADE, id, time, timeNow } from './columns.ts';

export const dealerships = pgTable('dealerships', {
  id: id(),
  name: text().notNull(),
  defaultAngles: integer().$type<AngleCount>().notNull().default(DEFAULT_ANGLE_COUNT),
  wifiOnly: boolean().notNull().default(false),
  defaultBackgroundId: uuid(),
  createdAt: timeNow(),
});

export const dealershipId = () =>
  uuid()
    .notNull()
    .references(() => dealerships.id, CASCADE);

export const users = pgTable(
  'users',
  {
    id: id(),
    dealershipId: dealershipId(),
    email: text().notNull().unique(),
    role: text({ enum: ROLES }).notNull(),
    createdAt: timeNow(),
  },
  (table) => [index().on(table.dealershipId)],
);

export const signInCodes = pgTable('sign_in_codes', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, CASCADE),
  hash: text().notNull(),
  guesses: integer().notNull().default(0),
  expiresAt: time().notNull(),
});

/** A bearer token: a user's session, or with no user an API key. */
export const credentials = pgTable(
  'credentials',
  {
    id: id(),
    dealershipId: dealershipId(),
    userId: uuid().references(() => users.id, CASCADE),
    name: text().notNull().default(''),
    hash: text().notNull().unique(),
    createdAt: timeNow(),
    lastUsedAt: time(),
  },
  (table) => [index().on(table.userId), index().on(table.dealershipId)],
);

export const throttles = pgTable('throttles', {
  key: text().primaryKey(),
  count: integer().notNull(),
  resetAt: time().notNull(),
});
