import { z } from 'zod';
import { ANGLE_COUNTS } from './angles.ts';
import { idSchema, requiredLine, timeSchema } from './fields.ts';

export const ROLES = ['owner', 'photographer'] as const;
export type Role = (typeof ROLES)[number];

export const CODE_LENGTH = 6;
export const WRONG_CODE_MESSAGE = 'Code expired or wrong';

export const angleCountSchema = z.literal(ANGLE_COUNTS, 'Choose 24, 36 or 72 angles');

export const emailSchema = z
  .string('Enter an e-mail address')
  .trim()
  .toLowerCase()
  .max(254, 'That e-mail address is too long')
  .pipe(z.email('Enter a valid e-mail address'));

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  dealershipId: idSchema,
  role: z.enum(ROLES),
  createdAt: timeSchema,
});
export type User = z.infer<typeof userSchema>;

export const dealershipSchema = z.object({
  id: idSchema,
  name: requiredLine('Name', 100),
  defaultAngles: angleCountSchema,
  wifiOnly: z.boolean(),
  /** Null means white. */
  defaultBackgroundId: idSchema.nullable(),
});
export type Dealership = z.infer<typeof dealershipSchema>;

export const dealershipChangesSchema = dealershipSchema.omit({ id: true }).partial();
export type DealershipChanges = z.infer<typeof dealershipChangesSchema>;

export const codeRequestSchema = z.object({ email: emailSchema });
export const codeAnswerSchema = z.object({ email: emailSchema, code: z.string().trim().max(64) });

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const accountSchema = z.object({ user: userSchema, dealership: dealershipSchema });
export type Account = z.infer<typeof accountSchema>;

export const newUserSchema = z.object({ email: emailSchema, role: z.enum(ROLES) });
export type NewUser = z.infer<typeof newUserSchema>;
