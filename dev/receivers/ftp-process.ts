import { FtpSrv } from 'ftp-srv';
import { FTP_LOGIN } from './ftp.ts';

const [root, port] = process.argv.slice(2);

const silent: object = new Proxy({}, { get: () => () => silent });
const server = new FtpSrv({
  url: `ftp://127.0.0.1:${port}`,
  pasv_url: '127.0.0.1',
  pasv_min: 20_000,
  log: silent,
});

server.on('login', ({ username, password }, resolve, reject) =>
  username === FTP_LOGIN.username && password === FTP_LOGIN.secret
    ? resolve({ root })
    : reject(new Error('Login incorrect.')),
);

// ftp-srv leaves a rejection unhandled after some refusals, which is why it has a process of its own.
process.on('unhandledRejection', () => {});
process.on('disconnect', () => process.exit());

await server.listen();
process.send?.('listening');
