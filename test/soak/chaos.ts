import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Cluster } from '../support/cluster.ts';

/** Runs one API and two workers, and once begun harms one of them every 8 to 20 s. */
export async function startChaos({ startApi, startWorker, sql }: Cluster) {
  const tally = { workersKilled: 0, apisKilled: 0, connectionCuts: 0 };
  let api = await startApi();
  let workers = await Promise.all([startWorker(), startWorker()]);

  async function killWorker() {
    const [victim, other] = workers.reverse();
    await victim!.stop('SIGKILL');
    workers = [await startWorker(), other!];
    tally.workersKilled++;
  }

  async function killApi() {
    await api.stop('SIGKILL');
    api = await startApi();
    tally.apisKilled++;
  }

  async function cutConnections() {
    await sql(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and usename = current_user and pid <> pg_backend_pid()',
    );
    workers = await Promise.all(workers.map(({ exited }) => exited.then(() => startWorker())));
    tally.connectionCuts++;
  }

  const faults = [killWorker, killApi, killWorker, cutConnections];
  let calming = false;
  let running = Promise.resolve();

  async function harm() {
    for (let turn = 0; !calming; turn++) {
      await sleep(randomInt(8000, 20_000));
      await faults[turn % faults.length]!();
    }
  }

  return {
    tally,
    begin: () => void (running = harm()),
    calm: () => ((calming = true), running),
  };
}
