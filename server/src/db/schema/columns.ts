import { timestamp, uuid } from 'drizzle-orm/pg-core';

export const id = () => uuid().primaryKey().defaultRandom();
export const time = () => timestamp({ withTimezone: true });
export const timeNow = () => time().notNull().defaultNow();
export const CASCADE = { onDelete: 'cascade' } as const;
