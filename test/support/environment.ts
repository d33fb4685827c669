import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dropDatabase, ensureDatabase } from '@lotlap/dev/database';
import { startMailbox } from '@lotlap/dev/mailbox';
import { unpackModels } from '@lotlap/dev/models/unpack';
import { builtViewer } from './builds.ts';
import { reservePort } from './ports.ts';

export type Variables = Record<string, string | undefined>;

/** The settings of a server, with a throw-away database, media folder and mailbox behind them. */
export async function createEnvironment(overrides: Variables = {}) {
  const built = { MODELS_DIR: await unpackModels(), VIEWER_DIR: await builtViewer() };
  const database = `lotlap_test_${randomBytes(6).toString('hex')}`;
  const media = await mkdtemp(join(tmpdir(), 'lotlap-test-'));
  const mailbox = await startMailbox();
  const DATABASE_URL = await ensureDatabase(database);
  const port = await reservePort();

  return {
    mailbox,
    variables: {
      ...built,
      DATABASE_URL,
      DATABASE_POOL: '5',
      // Other suites would otherwise starve this one's workers.
      WORKER_NICE: '0',
      PORT: String(port),
      PUBLIC_URL: `http://127.0.0.1:${port}`,
      SMTP_URL: mailbox.url,
      MAIL_FROM: 'Lotlap <codes@lotlap.test>',
      SECRET_KEY: randomBytes(32).toString('hex'),
      MEDIA_DIR: media,
      OUTBOUND_ALLOW: '127.0.0.1/32',
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
      CHROMIUM_PATH: process.env.CHROMIUM_PATH,
      ...overrides,
    },
    async remove() {
      await mailbox.stop();
      await dropDatabase(database);
      await rm(media, { recursive: true, force: true, maxRetries: 5 });
    },
  };
}
