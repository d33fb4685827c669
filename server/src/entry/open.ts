import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { Refusal } from '@lotlap/domain';
import { MODEL_FILES, readModel } from '@lotlap/imaging/cutout';
import { createSmtpCodeSender } from '../auth/code-sender.ts';
import { connectDatabase } from '../db/connect.ts';
import { migrateDatabase } from '../db/migrate.ts';
import { createKeyring } from '../keyring.ts';
import { createLog, describeError } from '../log.ts';
import { isStorageMismatched } from '../media/storage-check.ts';
import { createOutboundPolicy } from '../outbound/policy.ts';
import type { Services, Stores } from '../services.ts';
import { requireModelsDirectory, type Settings, type StoreSettings } from '../settings.ts';
import { openFolderStorage } from '../storage/folder.ts';
import { openS3Storage } from '../storage/s3.ts';

export async function openStores({
  DATABASE_URL,
  DATABASE_POOL,
  MEDIA_DIR,
  S3_URL,
  S3_REGION,
}: StoreSettings): Promise<Stores> {
  const storage = await (S3_URL ? openS3Storage(S3_URL, S3_REGION) : openFolderStorage(MEDIA_DIR!)).catch(
    (error: Error) => {
      throw new Refusal(
        'unavailable',
        `Cannot use ${S3_URL ? 'S3_URL' : 'MEDIA_DIR'}: ${describeError(error)}.`,
      );
    },
  );
  const db = await connectDatabase(DATABASE_URL, DATABASE_POOL);
  await migrateDatabase(db).catch((error) => {
    throw new Refusal('unavailable', `Cannot migrate the database: ${describeError(error)}.`);
  });
  if (await isStorageMismatched({ db, storage })) {
    await db.$client.end();
    const location = S3_URL ? 'The bucket in S3_URL' : `MEDIA_DIR (${MEDIA_DIR})`;
    throw new Refusal(
      'unavailable',
      `${location} lacks the pictures that the database refers to. Check the setting, or restore the media.`,
    );
  }
  return { db, storage };
}

/** The real implementation of every service. */
export const openServices = async (settings: Settings): Promise<Services> => ({
  ...(await openStores(settings)),
  codeSender: createSmtpCodeSender(settings.SMTP_URL, settings.MAIL_FROM),
  outbound: createOutboundPolicy({ allow: settings.OUTBOUND_ALLOW }),
  keyring: createKeyring(settings.SECRET_KEY),
  log: createLog(settings.LOG_LEVEL),
  settings,
});

export async function requireModels(settings: Settings) {
  const directory = requireModelsDirectory(settings);
  const missing = MODEL_FILES.filter((file) => !existsSync(join(directory, file)));
  const createRefusal = (problem: string) =>
    new Refusal('unavailable', `MODELS_DIR (${directory}) ${problem}. See docs/models.md.`);
  if (missing.length > 0) throw createRefusal(`lacks the model ${missing.join(' and ')}`);
  for (const file of MODEL_FILES) {
    await readModel(join(directory, file)).catch((error: Error) => {
      throw createRefusal(`has a damaged or unreadable ${file} (${describeError(error)})`);
    });
  }
}

export function requireViewerBuild({ VIEWER_DIR }: Settings) {
  if (existsSync(join(VIEWER_DIR, 'assets.json'))) return;
  throw new Refusal(
    'unavailable',
    `VIEWER_DIR (${VIEWER_DIR}) has no viewer build. Run \`npm run build\` first.`,
  );
}
