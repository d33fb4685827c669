import { listOf, newUserSchema, userSchema } from '@lotlap/domain';
import { answers, type App, byId, creates, NO_CONTENT, OWNER } from '../http/routing.ts';
import type { Needs } from '../services.ts';
import { addUser, listStaff, removeUser, setRole } from './staff.ts';

export function staffRoutes(app: App, { db }: Needs<'db'>) {
  app.get(
    '/users',
    { config: OWNER, schema: { summary: 'List staff', response: answers(listOf(userSchema)) } },
    async ({ caller }) => ({
      items: await listStaff(db, caller.dealershipId),
    }),
  );

  app.post(
    '/users',
    {
      config: OWNER,
      schema: { summary: 'Add a member of staff', body: newUserSchema, response: creates(userSchema) },
    },
    async ({ caller, body }, reply) => reply.code(201).send(await addUser(db, caller.dealershipId, body)),
  );

  app.patch(
    '/users/:id',
    {
      config: OWNER,
      schema: {
        summary: 'Change a role',
        params: byId,
        body: newUserSchema.pick({ role: true }),
        response: answers(userSchema),
      },
    },
    ({ caller, params, body }) => setRole(db, caller.dealershipId, params.id, body.role),
  );

  app.delete(
    '/users/:id',
    { config: OWNER, schema: { summary: 'Remove a member of staff', params: byId, response: NO_CONTENT } },
    async ({ caller, params }, reply) => {
      await removeUser(db, caller.dealershipId, params.id);
      reply.code(204);
    },
  );
}
