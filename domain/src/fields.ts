import { z } from 'zod';

export const idSchema = z.guid('Not a valid id').toLowerCase();
export const timeSchema = z.iso.datetime({ offset: true });
export const fractionSchema = z.number().min(0).max(1);

/** Typed text, trimmed. PostgreSQL can store neither NUL nor half of a surrogate pair. */
export const text = (label: string, max: number) =>
  z
    .string(`${label} is required`)
    .trim()
    .max(max, `${label} can have at most ${max} characters`)
    .refine((value) => !/[\0\ud800-\udfff]/u.test(value), `${label} has a character that cannot be stored`);

export const line = (label: string, max: number) =>
  text(label, max).refine((value) => !/[\r\n]/.test(value), `${label} must be one line`);

export const requiredLine = (label: string, max: number) => line(label, max).min(1, `${label} is required`);

/** Blank becomes null. */
export const optionalLine = (label: string, max: number) =>
  line(label, max)
    .transform((value) => value || null)
    .nullable();

export const listOf = <Item extends z.ZodType>(item: Item) => z.object({ items: z.array(item) });
