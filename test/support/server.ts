import { openServices, readSettings, type Services, startApi } from '@lotlap/server';
import { startWorker } from '../../server/src/jobs/worker.ts';
import { builtWebApp } from './builds.ts';
import { caller, dealersOf } from './dealers.ts';
import { createEnvironment, type Variables } from './environment.ts';

type Options = {
  /** Default true. Without it jobs wait, until `startWorker()`. */
  worker?: boolean;
  /** Serves the production web export at /app/. Default false. */
  webApp?: boolean;
  settings?: Variables;
  /** Fills the database and the media folder before the server first opens them. */
  restore?(variables: Variables): Promise<void>;
  /** Replaces some of the real services. */
  handIn?(real: Services): Partial<Services>;
};

/** The real API and worker in this process, on a throw-away database. */
export async function startServer({
  worker = true,
  webApp = false,
  settings,
  restore,
  handIn,
}: Options = {}) {
  const environment = await createEnvironment({
    WEB_APP_DIR: webApp ? await builtWebApp() : undefined,
    ...settings,
  });
  await restore?.(environment.variables);
  const real = await openServices(readSettings(environment.variables));
  const services = { ...real, ...handIn?.(real) };
  const url = services.settings.PUBLIC_URL;
  const running = new Set([await startApi(services)]);

  async function addWorker() {
    const started = await startWorker(services, (error) => console.error(error));
    running.add(started);
    return { stop: () => (running.delete(started), started.stop()) };
  }
  if (worker) await addWorker();

  const sql = async (text: string, values?: unknown[]) =>
    (await services.db.$client.query(text, values)).rows;

  return {
    url,
    services,
    sql,
    mailbox: environment.mailbox,
    /** With no session. */
    call: caller(url),
    startWorker: addWorker,
    /** Brings forward every job that waits to be tried again. */
    skipWaits: () =>
      sql(
        'select graphile_worker.reschedule_jobs(array_agg(id), now()) from graphile_worker.jobs where run_at > now()',
      ),
    ...dealersOf(services, environment.mailbox),
    async stop() {
      await Promise.all([...running].map((part) => part.stop()));
      await services.db.$client.end();
      await environment.remove();
    },
  };
}
