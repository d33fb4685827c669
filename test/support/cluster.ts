import { openServices, readSettings } from '@lotlap/server';
import { dealersOf } from './dealers.ts';
import { createEnvironment, type Variables } from './environment.ts';
import { reservePort } from './ports.ts';
import { startEntry } from './processes.ts';

/** API and worker processes that share only PostgreSQL and storage. The first API has the public address. */
export async function openCluster(settings?: Variables) {
  const { variables, mailbox, remove } = await createEnvironment({
    WORKERS: '0',
    DATABASE_POOL: '4',
    ...settings,
  });
  const services = await openServices(readSettings(variables));
  const programs: ReturnType<typeof startEntry>[] = [];

  async function start(entry: 'serve' | 'work' | 'worker-process', ready: string, more?: Variables) {
    const program = startEntry(entry, { ...variables, ...more });
    programs.push(program);
    await program.says(ready);
    return program;
  }
  const startApiOn = async (PORT: string) => ({
    ...(await start('serve', 'is listening', { PORT })),
    url: `http://127.0.0.1:${PORT}`,
  });

  /** Holds the lock that `statement` takes while `action` runs, which pauses other processes at a known point. */
  async function withLock<Result>(statement: string, action: () => Promise<Result>) {
    const client = await services.db.$client.connect();
    try {
      await client.query(`begin; ${statement}`);
      return await action();
    } finally {
      await client.query('rollback').finally(() => client.release());
    }
  }

  return {
    services,
    mailbox,
    url: variables.PUBLIC_URL,
    ...dealersOf(services, mailbox),
    sql: async (text: string, values?: unknown[]) => (await services.db.$client.query(text, values)).rows,
    startApi: () => startApiOn(variables.PORT),
    startAnotherApi: async () => startApiOn(String(await reservePort())),
    startWorker: (more?: Variables) => start('worker-process', 'A worker is ready', more),
    startSupervisedWorker: () => start('work', 'A worker is ready'),
    withLock,
    /** While `action` runs, no request or job can commit a change to the vehicle. */
    withVehicleLocked: <Result>(vehicleId: string, action: () => Promise<Result>) =>
      withLock(`select from vehicles where id = '${vehicleId}' for no key update`, action),
    async stop() {
      await Promise.all(programs.map((program) => program.stop()));
      await services.db.$client.end();
      await remove();
    },
  };
}

export type Cluster = Awaited<ReturnType<typeof openCluster>>;
