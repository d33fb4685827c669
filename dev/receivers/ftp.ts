import { fork } from 'node:child_process';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { freePort } from '../ports.ts';

export const FTP_LOGIN = { username: 'lotlap', secret: 'lotlap-test-secret' };

/** A plain FTP server on loopback that keeps its files in `root`. */
export async function startFtpReceiver(root: string, preferredPort = 0) {
  await mkdir(root, { recursive: true });
  const port = await freePort(preferredPort);
  const child = fork(join(import.meta.dirname, 'ftp-process.ts'), [root, String(port)], {
    execArgv: ['--import', 'tsx'],
  });
  await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.on('error', reject);
    child.once('exit', (code) =>
      reject(new Error(`The FTP receiver on port ${port} exited with code ${code}`)),
    );
  });
  return { port, root, stop: () => child.kill('SIGKILL') };
}
