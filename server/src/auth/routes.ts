import { accountSchema, codeAnswerSchema, codeRequestSchema, sessionSchema } from '@lotlap/domain';
import { getDealership } from '../dealerships/dealerships.ts';
import { answers, type App, NO_CONTENT, PERSON, PUBLIC } from '../http/routing.ts';
import type { Services } from '../services.ts';
import { getUser } from '../staff/staff.ts';
import { signOut } from './credentials.ts';
import { sendCode, verifyCode } from './sign-in.ts';

export function authRoutes(app: App, services: Services) {
  const { db } = services;
  const mailing = new Set<Promise<void>>();
  app.addHook('onClose', () => Promise.all(mailing));

  app.post(
    '/auth/code',
    {
      config: PUBLIC,
      schema: { summary: 'Mail a one-time code', body: codeRequestSchema, response: NO_CONTENT },
    },
    async ({ body, ip }, reply) => {
      const { sent } = await sendCode(services, body.email, ip);
      mailing.add(sent);
      void sent.then(() => mailing.delete(sent));
      reply.code(204);
    },
  );

  app.post(
    '/auth/verify',
    {
      config: PUBLIC,
      schema: {
        summary: 'Trade a code for a session',
        body: codeAnswerSchema,
        response: answers(sessionSchema),
      },
    },
    ({ body, ip }) => verifyCode(services, body.email, body.code, ip),
  );

  app.post(
    '/auth/sign-out',
    { config: PERSON, schema: { summary: 'End this session', response: NO_CONTENT } },
    async ({ caller }, reply) => {
      await signOut(db, caller);
      reply.code(204);
    },
  );

  app.get(
    '/me',
    {
      config: PERSON,
      schema: { summary: 'The user and their dealership', response: answers(accountSchema) },
    },
    async ({ caller }) => ({
      user: await getUser(db, caller.userId!),
      dealership: await getDealership(db, caller.dealershipId),
    }),
  );
}
