import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { until } from '@lotlap/dev/client';
import type { Variables } from './environment.ts';
import { ROOT } from './prepared.ts';

export function startProgram(command: string, args: string[], variables: Variables = {}, cwd = ROOT) {
  const { PATH, HOME } = process.env;
  const child = spawn(command, args, {
    cwd,
    env: { PATH, HOME, ...variables } as Variables as NodeJS.ProcessEnv,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  // `once()` would reject on a spawn error, possibly before anything awaits `exited`.
  const exited = new Promise<number | null>((resolve) => child.on('close', resolve));
  const isRunning = () => child.exitCode === null && child.signalCode === null;
  let output = '';
  child.on('error', (error) => (output += error.message));
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));

  const waitFor = (check: () => unknown) =>
    until(async () => {
      if (await check()) return true;
      if (!isRunning()) throw new Error(`${command} ended early: ${output}`);
    });

  return {
    pid: child.pid!,
    exited,
    output: () => output,
    isRunning,
    says: (text: string) => waitFor(() => output.includes(text)),
    listensOn: (port: number) =>
      waitFor(() => {
        const socket = connect(port, '127.0.0.1');
        return once(socket, 'connect').then(
          () => socket.destroy(),
          () => false,
        );
      }),
    stop: (signal: NodeJS.Signals = 'SIGKILL') => (child.kill(signal), exited),
  };
}

/** One of the server's production entry points. `worker-process` is a worker with no supervisor. */
export const startEntry = (
  name: 'serve' | 'work' | 'worker-process' | 'admin',
  variables: Variables,
  args: string[] = [],
) =>
  startProgram(process.execPath, ['--import', 'tsx', `server/src/entry/${name}.ts`, ...args], {
    ...variables,
    LOG_LEVEL: 'info',
    UV_THREADPOOL_SIZE: '16',
  });
