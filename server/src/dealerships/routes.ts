import { dealershipChangesSchema, dealershipSchema } from '@lotlap/domain';
import { answers, type App, OWNER } from '../http/routing.ts';
import type { Needs } from '../services.ts';
import { updateDealership } from './dealerships.ts';

export function dealershipRoutes(app: App, { db }: Needs<'db'>) {
  app.patch(
    '/dealership',
    {
      config: OWNER,
      schema: {
        summary: 'Change the name or defaults',
        body: dealershipChangesSchema,
        response: answers(dealershipSchema),
      },
    },
    ({ caller, body }) => updateDealership(db, caller.dealershipId, body),
  );
}
