import { Readable } from 'node:stream';
import { Client, FTPError } from 'basic-ftp';
import { type Connection, SILENCE_MS } from './connection.ts';
import type { FileServer } from './file-server.ts';

const IMPLICIT_TLS_PORT = 990;
const FILE_STATUS = 213;

/** Servers behind NAT announce an address that cannot be reached, and a hostile one could name any other. */
function keepDataOn(address: string, { ftp }: Client) {
  const request = ftp.request.bind(ftp);
  ftp.request = async (command) => {
    const reply = await request(command);
    if (command !== 'PASV') return reply;
    return { ...reply, message: reply.message.replace(/\d{1,3}(,\d{1,3}){3}/, address.replaceAll('.', ',')) };
  };
}

const withAdvice =
  (advice: string, when = /./) =>
  (error: Error) => {
    throw error instanceof FTPError && when.test(error.message)
      ? new Error(`${error.message} — ${advice}`)
      : error;
  };

export async function openFtp({
  protocol,
  host,
  address,
  port,
  username,
  secret,
  tls,
  signal,
}: Connection): Promise<FileServer> {
  const client = new Client(SILENCE_MS);
  signal.addEventListener('abort', () => client.close());
  keepDataOn(address, client);

  if (protocol === 'ftps' && port === IMPLICIT_TLS_PORT) {
    await client.connectImplicitTLS(address, port, tls);
  } else {
    await new Promise((resolve, reject) => {
      client.connect(address, port).then(resolve, reject);
      client.ftp.socket.prependOnceListener('data', (greeting) => {
        if (String(greeting).startsWith('SSH-')) reject(new Error('This server speaks SFTP. Choose SFTP'));
      });
    });
    if (protocol === 'ftps')
      await client
        .useTLS({ ...tls, host })
        .catch(withAdvice('This server has no FTPS. Choose plain FTP, which is not encrypted'));
  }

  const login = client.login(username ?? 'anonymous', secret);
  const { message } = await (protocol === 'ftp'
    ? login.catch(withAdvice('This server wants encryption. Choose FTPS', /encrypt|tls|ssl|secur/i))
    : login);
  await client.useDefaultSettings();

  /** A server answers 550 both for a missing file and for one that it will not delete. */
  async function removeFile(name: string) {
    const { code, message } = await client.remove(name, true);
    const isStillThere = code >= 400 && (await client.sendIgnoringError(`SIZE ${name}`)).code === FILE_STATUS;
    if (isStillThere) throw new Error(`${message} — ${name} could not be deleted`);
  }

  return {
    welcome: message,
    enter: async (folder) => void (folder && (await client.cd(folder).catch(() => client.ensureDir(folder)))),
    write: (name, content) => client.uploadFrom(Readable.from(content), name),
    rename: (from, to) => client.rename(from, to).catch(withAdvice(`${from} could not be renamed`)),
    remove: removeFile,
    download: (path, into) => client.downloadTo(into, path),
  };
}
