import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Refusal } from '@lotlap/domain';
import ipaddr from 'ipaddr.js';
import { z } from 'zod';

const missing = (hint: string) => ({
  error: ({ input }: { input?: unknown }) =>
    `${input === undefined ? 'is not set' : 'is not valid'}. Give ${hint}`,
});
const folder = (hint: string) => z.string(missing(hint)).transform((path) => resolve(path));
const built = (workspace: string) => fileURLToPath(new URL(`../../${workspace}/dist`, import.meta.url));
const PORT_HINT = missing('a port from 0 to 65535');
const ENCODING_HINT = 'with special characters in the credentials percent-encoded (/ as %2F, # as %23)';
const DATABASE_HINT = missing(`an address such as postgres://lotlap@localhost/lotlap, ${ENCODING_HINT}`);
const MODELS_NOT_SET =
  'MODELS_DIR is not set. Give the directory with the cut-out models (see docs/models.md)';

/** A PostgreSQL URL may have a user and no host, as in `postgres://lotlap@/lotlap?host=/run/postgresql`. */
const canParseDatabaseUrl = (url: string) => URL.canParse(url.replace('@/', '@localhost/'));

const ranges = z
  .string()
  .default('')
  .transform((list) => list.split(',').flatMap((range) => range.trim() || []))
  .refine(
    (list) => list.every((range) => ipaddr.isValidCIDR(range)),
    missing('CIDR ranges with commas between, such as 10.0.0.0/8'),
  );

const storeShape = {
  DATABASE_URL: z
    .string(DATABASE_HINT)
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .refine(canParseDatabaseUrl, DATABASE_HINT),
  DATABASE_POOL: z.coerce
    .number(missing('a number of connections'))
    .int()
    .min(4, 'must be 4 or more')
    .default(10),
  MEDIA_DIR: folder('a folder').optional(),
  S3_URL: z
    .url({
      protocol: /^https?$/,
      ...missing(`an address such as https://KEY:SECRET@host/bucket, ${ENCODING_HINT}`),
    })
    .optional(),
  S3_REGION: z.string().default('us-east-1'),
};

const serverShape = {
  ...storeShape,
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number(PORT_HINT).int(PORT_HINT).min(0, PORT_HINT).max(65_535, PORT_HINT).default(4000),
  PUBLIC_URL: z
    .url({
      protocol: /^https?$/,
      ...missing('the address that shoppers reach, such as https://tours.example.com'),
    })
    .refine((url) => /^\w+:\/\/[^/]+\/?$/.test(url) || !URL.canParse(url), 'must have no path')
    .transform((url) => new URL(url).origin),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    ...missing(`an address such as smtps://user:password@mail.example.com, ${ENCODING_HINT}`),
  }),
  MAIL_FROM: z.string(missing('the sender of sign-in codes')).includes('@', 'must hold an e-mail address'),
  SECRET_KEY: z.string(missing('32 or more random characters')).min(32, 'must have 32 characters or more'),
  MODELS_DIR: folder('a directory').optional(),
  OUTBOUND_ALLOW: ranges,
  TRUST_PROXY: ranges,
  WORKERS: z.coerce.number(missing('a number of workers')).int().min(0).max(64).default(1),
  WORKER_NICE: z.coerce.number(missing('a number from 0 to 19')).int().min(0).max(19).default(15),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], missing('debug, info, warn, error or silent'))
    .default('info'),
  CHROMIUM_PATH: z.string().optional(),
  FFMPEG_PATH: z.string().optional(),
  VIEWER_DIR: folder('a folder').default(built('viewer')),
  WEB_APP_DIR: folder('a folder').default(built('mobile')),
};

type Environment = Record<string, string | undefined>;

function read<Shape extends z.ZodRawShape>(
  shape: Shape,
  environment: Environment,
  otherProblems: string[] = [],
) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data, error } = z.object(shape).safeParse(given);
  const problems = error?.issues.map(({ path, message }) => `${String(path[0])} ${message}`) ?? [];
  if (!given.MEDIA_DIR && !given.S3_URL)
    problems.push('MEDIA_DIR is not set. Give the folder for pictures, or set S3_URL');
  if (given.MEDIA_DIR && given.S3_URL) problems.push('MEDIA_DIR and S3_URL are both set. Keep one');
  problems.push(...otherProblems);
  if (data && problems.length === 0) return data;
  throw new Refusal('invalid', ['Check these settings:', ...problems.map((line) => `  ${line}.`)].join('\n'));
}

export function readSettings(environment: Environment) {
  const hasWorkers = serverShape.WORKERS.safeParse(environment.WORKERS || undefined).data !== 0;
  return read(serverShape, environment, hasWorkers && !environment.MODELS_DIR ? [MODELS_NOT_SET] : []);
}
export type Settings = ReturnType<typeof readSettings>;

/** `MODELS_DIR` is optional with `WORKERS=0`, but a worker always needs it. */
export function requireModelsDirectory({ MODELS_DIR }: Settings) {
  if (!MODELS_DIR) throw new Refusal('invalid', `${MODELS_NOT_SET}.`);
  return MODELS_DIR;
}

/** Only what reaches the database and the pictures. */
export const readStoreSettings = (environment: Environment) => read(storeShape, environment);
export type StoreSettings = ReturnType<typeof readStoreSettings>;
