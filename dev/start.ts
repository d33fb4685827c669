import { execFileSync, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { drainOnSignal, main, missingTools, startApi, superviseWorker } from '@lotlap/server';
import { until } from './client.ts';
import { ensureDatabase } from './database.ts';
import { EXPO_SETTINGS } from './expo.ts';
import { TEST_LOGINS } from './logins.ts';
import { startMailbox } from './mailbox.ts';
import { unpackModels } from './models/unpack.ts';
import { freePort } from './ports.ts';
import { FTP_LOGIN, startFtpReceiver } from './receivers/ftp.ts';
import { startWebReceiver } from './receivers/webhook.ts';
import { seedLogins, seedVehicles } from './seed.ts';
import { openDevServices } from './services.ts';
import { startToolsServer } from './tools-server.ts';

const ROOT = join(import.meta.dirname, '..');
/** Every checkout shares the lotlap_dev database, so they share its pictures too. */
const DATA = join(homedir(), '.local/share/lotlap-dev');

/** Kept between runs, so that stored secrets still open. */
function secretKey() {
  const path = join(DATA, 'secret-key');
  if (!existsSync(path)) writeFileSync(path, randomBytes(32).toString('hex'), { mode: 0o600 });
  return readFileSync(path, 'utf8');
}

async function startApp(onNetwork: boolean, addresses: Record<string, string>) {
  const port = await freePort(8081);
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const expo = spawn(
    process.execPath,
    [cli, 'start', '--web', '--dev-client', onNetwork ? '--lan' : '--localhost', '--port', String(port)],
    {
      cwd: join(ROOT, 'dev/mobile'),
      env: { ...process.env, ...EXPO_SETTINGS, ...addresses },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  process.once('exit', () => expo.kill());

  // Fetching the bundle now spares the first visitor a blank page.
  const url = `http://localhost:${port}`;
  const page = await until(() => {
    if (expo.exitCode !== null) throw new Error('Expo stopped');
    return fetch(url).then(
      (response) => response.text(),
      () => '',
    );
  });
  await fetch(new URL(/<script src="([^"]+)"/.exec(page)?.[1] ?? '', url)).then((response) =>
    response.blob(),
  );
  return url;
}

main(async () => {
  mkdirSync(DATA, { recursive: true });
  const DATABASE_URL = await ensureDatabase('lotlap_dev');
  console.log('Preparing the models, the viewer and the app. The first start takes about a minute.');
  execFileSync('npm', ['run', '--silent', 'build', '-w', 'viewer'], {
    cwd: ROOT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  const mailbox = await startMailbox();
  const { HOST = '127.0.0.1', PORT = '4000', PUBLIC_URL = `http://${HOST}:${PORT}` } = process.env;
  const variables = {
    LOG_LEVEL: 'warn',
    WORKER_NICE: '0',
    ...process.env,
    DATABASE_URL,
    HOST,
    PORT,
    PUBLIC_URL,
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'Lotlap <codes@lotlap.test>',
    SECRET_KEY: secretKey(),
    MEDIA_DIR: join(DATA, 'media'),
    S3_URL: '',
    MODELS_DIR: await unpackModels(),
  };
  const services = await openDevServices(variables);
  const api = await startApi(services);
  const worker = superviseWorker(new URL('worker.ts', import.meta.url), variables);
  drainOnSignal(() => Promise.all([api.stop(), worker.stop()]));

  const tools = await startToolsServer(mailbox, await freePort(4001));
  const ftp = await startFtpReceiver(join(DATA, 'ftp'), 2121);
  const hooks = await startWebReceiver(
    (response, { body }) => {
      console.log(`The webhook receiver got ${body.slice(0, 120)}…`);
      response.end('Thanks');
    },
    await freePort(4002),
  );

  const seeding = seedVehicles(await seedLogins(services, mailbox)).catch(
    (error: Error) => `not made: ${error.message}`,
  );
  const appUrl = await startApp(HOST !== '127.0.0.1', {
    EXPO_PUBLIC_API_URL: PUBLIC_URL,
    EXPO_PUBLIC_DEV_TOOLS_URL: tools.url,
  });

  for (const warning of missingTools(services.settings)) console.warn(`${warning}.`);
  console.log(`
Lotlap is running. Ctrl-C ends it.

  App           ${appUrl}
  Test logins   ${TEST_LOGINS.map(({ email }) => email).join(', ')}
  Mailbox       ${tools.url} (sign-in codes arrive here)
  API           ${PUBLIC_URL}/openapi.json
  FTP target    plain FTP, 127.0.0.1 port ${ftp.port}, ${FTP_LOGIN.username} / ${FTP_LOGIN.secret}, into ${ftp.root}
  API target    HTTP, 127.0.0.1 port ${hooks.port}, any secret`);
  mailbox.onCode((email, code) => console.log(`Sign-in code for ${email}: ${code}`));
  const tour = await seeding;
  if (tour) console.log(`  Sample tour   ${tour}\n`);
});
