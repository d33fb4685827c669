import { freePort } from '@lotlap/dev/ports';
import { openServices, readSettings } from '@lotlap/server';
import { dealersOf } from './dealers.ts';
import { createEnvironment, type Variables } from './environment.ts';
import { startEntry } from './processes.ts';

/** API and worker processes that share only PostgreSQL and storage. The first API has the public address. */
export async function openCluster(settings?: Variables) {
  const { variables, mailbox, remove } = await createEnvironment({ WORKERS: '0', ...settings });
  const services = await openServices(readSettings(variables));
  const programs: ReturnType<typeof startEntry>[] = [];

  async function start(entry: 'serve' | 'worker-process', ready: string, more?: Variables) {
    const program = startEntry(entry, { ...variables, ...more });
    programs.push(program);
    await program.says(ready);
    return program;
  }
  const startApiOn = async (PORT: string) => ({
    ...(await start('serve', 'is listening', { PORT })),
    url: `http://127.0.0.1:${PORT}`,
  });

  return {
    services,
    mailbox,
    url: variables.PUBLIC_URL,
    ...dealersOf(services, mailbox),
    sql: async (text: string, values?: unknown[]) => (await services.db.$client.query(text, values)).rows,
    startApi: () => startApiOn(variables.PORT),
    startAnotherApi: async () => startApiOn(String(await freePort())),
    startWorker: (more?: Variables) => start('worker-process', 'A worker is ready', more),
    async stop() {
      await Promise.all(programs.map((program) => program.stop()));
      await services.db.$client.end();
      await remove();
    },
  };
}

export type Cluster = Awaited<ReturnType<typeof openCluster>>;
