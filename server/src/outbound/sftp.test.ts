import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import ssh2 from 'ssh2';
import { expect, onTestFinished, test } from 'vitest';
import { openSftp } from './sftp.ts';

const PASSWORD = 'right-password';

/** Connects to a server that asks for the password by keyboard-interactive only, and lets no file be opened. */
async function connectToServer() {
  const hostKey = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey.export({
    type: 'pkcs1',
    format: 'pem',
  });
  const server = new ssh2.Server({ hostKeys: [hostKey] }, (client) => {
    client.on('error', () => {});
    client.on('authentication', (context) => {
      if (context.method !== 'keyboard-interactive') return context.reject(['keyboard-interactive']);
      context.prompt('Password: ', ([answer]) => (answer === PASSWORD ? context.accept() : context.reject()));
    });
    client.on('session', (acceptSession) =>
      acceptSession().on('sftp', (acceptSftp) => {
        const sftp = acceptSftp();
        sftp.on('OPEN', (requestId) => sftp.status(requestId, ssh2.utils.sftp.STATUS_CODE.PERMISSION_DENIED));
      }),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const controller = new AbortController();
  onTestFinished(() => {
    controller.abort();
    server.close();
  });
  return openSftp({
    ...server.address(),
    secret: PASSWORD,
    signal: controller.signal,
    acceptsKey: () => true,
  });
}

test('the password answers a keyboard-interactive prompt', async () => {
  expect((await connectToServer()).welcome).toBe('Signed in');
});

test("a refused write gives the server's message and the path, without the library's function names", async () => {
  const session = await connectToServer();
  await expect(session.write('photo.jpg', Buffer.from('x'))).rejects.toThrow(/^Permission denied photo.jpg$/);
});
