import { z } from 'zod';
import { idSchema, requiredLine, timeSchema } from './fields.ts';

export const newApiKeySchema = z.object({ name: requiredLine('Name', 60) });

export const apiKeySchema = z.object({
  id: idSchema,
  name: z.string(),
  createdAt: timeSchema,
  lastUsedAt: timeSchema.nullable(),
});
export type ApiKey = z.infer<typeof apiKeySchema>;

/** The only reply that holds the key. */
export const createdApiKeySchema = apiKeySchema.extend({ key: z.string() });
export type CreatedApiKey = z.infer<typeof createdApiKeySchema>;
