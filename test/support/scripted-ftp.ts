import { createServer, type Socket } from 'node:net';
import { createInterface } from 'node:readline';
import { buffer } from 'node:stream/consumers';
import { listen } from '@lotlap/dev/ports';

/**
 * An FTP server with the habits of bad ones: no EPSV, a passive address that is not its own, and no rename
 * over a file. `afterUpload` may drop the link or withhold the reply to an upload.
 */
export async function startScriptedFtp(
  afterUpload: (count: number) => 'drop' | 'withhold' | false = () => false,
) {
  const files = new Map<string, Buffer>();
  const appeared: string[] = [];
  let uploads = 0;

  const data = createServer((socket) => socket.on('error', () => {}));
  const dataPort = await listen(data);

  async function serve(socket: Socket) {
    const say = (reply: string) => socket.write(`${reply}\r\n`);
    let dataSocket: Promise<Socket> | undefined;
    let renaming = '';
    say('220 Ready');
    for await (const line of createInterface(socket).on('error', () => {})) {
      const [command, name = ''] = line.split(' ');
      if (command === 'PASV') {
        dataSocket = new Promise((resolve) => data.once('connection', resolve));
        say(`227 Entering Passive Mode (127,0,0,9,${dataPort >> 8},${dataPort & 255})`);
      } else if (command === 'STOR' && dataSocket) {
        say('150 Send it');
        files.set(name, await buffer(await dataSocket));
        const fault = afterUpload(++uploads);
        if (fault === 'drop') return void socket.resetAndDestroy();
        if (!fault) say('226 Stored');
      } else if (command === 'RNFR') {
        renaming = name;
        say('350 To what?');
      } else if (command === 'RNTO' && !files.has(name)) {
        files.set(name, files.get(renaming)!).delete(renaming);
        if (!name.endsWith('.part')) appeared.push(name);
        say('250 Renamed');
      } else if (command === 'DELE') say(files.delete(name) ? '250 Deleted' : '550 No such file');
      else say(/USER|TYPE|STRU/.test(line) ? '230 Fine' : '550 No');
    }
  }

  const control = createServer((socket) => serve(socket.on('error', () => {})).catch(() => {}));
  return {
    port: await listen(control),
    files,
    appeared,
    stop: () => [control, data].forEach((server) => server.close()),
  };
}
