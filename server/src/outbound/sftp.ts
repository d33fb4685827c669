import { connect } from 'node:net';
import { posix } from 'node:path';
import { pipeline } from 'node:stream/promises';
import SftpClient from 'ssh2-sftp-client';
import { type Connection, SILENCE_MS } from './connection.ts';
import type { FileServer } from './file-server.ts';

const ignore = () => {};

export async function openSftp({
  address,
  port,
  username,
  secret,
  signal,
  acceptsKey,
}: Connection): Promise<FileServer> {
  const client = new SftpClient('sftp', { error: ignore, end: ignore, close: ignore });
  const sock = connect({ host: address, port, noDelay: true });
  signal.addEventListener('abort', () => sock.destroy());

  await new Promise((resolve, reject) => {
    sock.once('error', reject).once('data', (greeting) => {
      if (/^220[ -]/.test(String(greeting)))
        reject(
          new Error('This server speaks FTP, not SFTP. Choose FTPS, or plain FTP if it has no encryption'),
        );
    });
    function hostVerifier(key: string) {
      if (!acceptsKey(key))
        reject(new Error("The server's key has changed. If you expected that, enter the password again"));
      return acceptsKey(key);
    }
    client
      .connect({
        sock,
        username: username ?? 'anonymous',
        password: secret,
        hostHash: 'sha256',
        hostVerifier,
        readyTimeout: SILENCE_MS,
        keepaliveInterval: SILENCE_MS / 3,
      })
      .then(resolve, (error: Error) => reject(new Error(error.message.replace(/^getConnection: /, ''))));
  });

  let folder = '.';
  const at = (name: string) => posix.join(folder, name);

  return {
    welcome: 'Signed in',
    async enter(path) {
      folder = posix.resolve(await client.cwd(), path);
      if (!(await client.exists(folder))) await client.mkdir(folder, true);
    },
    write: (name, content) => client.put(content, at(name)),
    // posixRename is OpenSSH's own, and the only one that replaces a file in one step.
    rename: (from, to) => client.posixRename(at(from), at(to)).catch(() => client.rename(at(from), at(to))),
    remove: (name) => client.delete(at(name), true),
    download: (path, into) => pipeline(client.createReadStream(path), into),
  };
}
