import { connect } from 'node:net';
import { posix } from 'node:path';
import { pipeline } from 'node:stream/promises';
import SftpClient from 'ssh2-sftp-client';
import { type Connection, SILENCE_MS } from './connection.ts';
import type { FileServer } from './file-server.ts';

const ignore = () => {};

/** ssh2-sftp-client puts the names of its own functions before the server's message. */
const LIBRARY_PREFIX = /^((_?[a-z]\w*|Write stream error|Re-thrown)(: |->))+/;

function rethrowWithoutPrefix(error: Error): never {
  throw new Error(error.message.replace(LIBRARY_PREFIX, ''));
}

/** SFTP does not expand `~`, but starts in the home directory. */
const removeTilde = (path: string) => path.replace(/^~(\/|$)/, '');

/** Sends the password once, by a method that the server offers. Trying both would reach a lockout twice as soon. */
function createAuthHandler() {
  let hasSentPassword = false;
  return (offeredMethods: string[] | null) => {
    if (offeredMethods === null) return 'none';
    if (hasSentPassword) return false;
    hasSentPassword = true;
    return offeredMethods.includes('password') ? 'password' : 'keyboard-interactive';
  };
}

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

  // Some servers ask for the password only as a keyboard-interactive prompt.
  client.on('keyboard-interactive', (_name, _instructions, _language, prompts: unknown[], respond) =>
    respond(prompts.map(() => secret)),
  );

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
        tryKeyboard: true,
        authHandler: createAuthHandler(),
        hostHash: 'sha256',
        hostVerifier,
        readyTimeout: SILENCE_MS,
        keepaliveInterval: SILENCE_MS / 3,
      })
      .catch(rethrowWithoutPrefix)
      .then(resolve, reject);
  });

  let folder = '.';
  const at = (name: string) => posix.join(folder, name);

  return {
    welcome: 'Signed in',
    async enter(path) {
      folder = posix.resolve(await client.cwd(), removeTilde(path));
      if (!(await client.exists(folder))) await client.mkdir(folder, true).catch(rethrowWithoutPrefix);
    },
    write: (name, content) => client.put(content, at(name)).catch(rethrowWithoutPrefix),
    // posixRename is OpenSSH's own, and the only one that replaces a file in one step.
    rename: (from, to) =>
      client
        .posixRename(at(from), at(to))
        .catch(() => client.rename(at(from), at(to)))
        .catch(rethrowWithoutPrefix),
    remove: (name) => client.delete(at(name), true).catch(rethrowWithoutPrefix),
    download: (path, into) => pipeline(client.createReadStream(removeTilde(path)), into),
  };
}
