import { randomInt } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { freePort } from '@lotlap/dev/ports';

/** Below every system's ephemeral range, and above the last port that browsers block (10080). */
const MIN_PORT = 11_000;
const MAX_PORT = 20_000;

/** Locks `port` against other test processes by binding its UDP counterpart until this process exits. */
async function tryLockPort(port: number) {
  const socket = createSocket('udp4').unref();
  try {
    await once(socket.bind(port, '127.0.0.1'), 'listening');
    return true;
  } catch (error) {
    socket.close();
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') return false;
    throw error;
  }
}

/**
 * Returns a TCP port for a server that binds it later, or again after a restart. An ephemeral port would not do:
 * the system may assign it to another socket in the meantime.
 */
export async function reservePort() {
  for (;;) {
    const port = randomInt(MIN_PORT, MAX_PORT);
    if ((await tryLockPort(port)) && (await freePort(port)) === port) return port;
  }
}
