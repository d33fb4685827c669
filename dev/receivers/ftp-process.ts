import { randomInt } from 'node:crypto';
import { FtpSrv } from 'ftp-srv';
import { FTP_LOGIN } from './ftp.ts';

const [root, port] = process.argv.slice(2);

const silent: object = new Proxy({}, { get: () => () => silent });
const server = new FtpSrv({
  url: `ftp://127.0.0.1:${port}`,
  pasv_url: '127.0.0.1',
  // ftp-srv probes a port and binds it later, so two receivers that start at the same port would collide.
  pasv_min: randomInt(20_000, 30_000),
  pasv_max: 32_000,
  log: silent,
});

server.on('login', ({ username, password }, resolve, reject) =>
  username === FTP_LOGIN.username && password === FTP_LOGIN.secret
    ? resolve({ root })
    : reject(new Error('Login incorrect.')),
);

await server.listen();

// ftp-srv leaves a rejection unhandled after some refusals, which is why it has a process of its own.
process.on('unhandledRejection', () => {});
process.on('disconnect', () => process.exit());
process.send?.('listening');
