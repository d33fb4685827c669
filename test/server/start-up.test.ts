import { cp, mkdtemp, rm, truncate } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { signIn } from '@lotlap/dev/client';
import { listen } from '@lotlap/dev/ports';
import { readSettings } from '@lotlap/server';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createEnvironment } from '../support/environment.ts';
import { reservePort } from '../support/ports.ts';
import { startEntry } from '../support/processes.ts';

const { variables, mailbox, remove } = await createEnvironment();
afterAll(remove);

async function refusal(entry, settings, args) {
  const program = startEntry(entry, settings, args);
  expect(await program.exited).toBe(1);
  expect(program.output()).not.toMatch(/\n\s+at /);
  return program.output();
}

test('every missing or wrong setting is listed at once', async () => {
  const output = await refusal('serve', { SECRET_KEY: 'short', PORT: 'eighty', PUBLIC_URL: 'tours' });
  for (const name of ['DATABASE_URL', 'SMTP_URL', 'MAIL_FROM', 'MEDIA_DIR', 'MODELS_DIR'])
    expect(output).toContain(`${name} is not set`);
  for (const line of ['SECRET_KEY must have 32', 'PORT is not valid', 'PUBLIC_URL is not valid'])
    expect(output).toContain(line);
});

test('a missing model is named', async () => {
  expect(await refusal('work', { ...variables, MODELS_DIR: tmpdir() })).toMatch(/lacks the model .*\.onnx/);
});

test.each([0, 1_000_000])('a model that is truncated to %i bytes is named', async (byteCount) => {
  const directory = await mkdtemp(join(tmpdir(), 'lotlap-test-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await cp(variables.MODELS_DIR, directory, { recursive: true });
  await truncate(join(directory, 'u2netp.onnx'), byteCount);

  expect(await refusal('work', { ...variables, MODELS_DIR: directory })).toContain(
    'has a damaged or unreadable u2netp.onnx',
  );
});

test.each([
  ['DATABASE_URL', 'postgres://lotlap:se/cr#et@localhost/lotlap'],
  ['S3_URL', 'http://key:se/cret@localhost/bucket'],
  ['SMTP_URL', 'smtp://user:se/cret@localhost'],
])('an unencoded password in %s is refused with a hint', (name, url) => {
  expect(() => readSettings({ ...variables, [name]: url })).toThrow(
    new RegExp(`${name} is not valid.*percent-encoded`),
  );
});

test('a DATABASE_URL may name a Unix socket', () => {
  const DATABASE_URL = 'postgres://lotlap@/lotlap?host=/run/postgresql';
  expect(readSettings({ ...variables, DATABASE_URL })).toMatchObject({ DATABASE_URL });
});

test('an API with no workers starts without MODELS_DIR', async () => {
  const server = startEntry('serve', { ...variables, WORKERS: '0', MODELS_DIR: undefined });
  onTestFinished(() => server.stop());
  await server.says('Lotlap is listening');
});

test('a VIEWER_DIR without a build is named', async () => {
  expect(await refusal('serve', { ...variables, VIEWER_DIR: variables.MEDIA_DIR })).toContain(
    'has no viewer build',
  );
});

test("a MEDIA_DIR without the database's pictures is refused", async () => {
  const args = ['add-dealership', '--name', 'Bay Autos', '--owner', 'bay@dealer.test'];
  expect(await startEntry('admin', variables, args).exited).toBe(0);
  const MEDIA_DIR = join(variables.MEDIA_DIR, 'mistyped');
  expect(await refusal('serve', { ...variables, MEDIA_DIR })).toContain(
    `MEDIA_DIR (${MEDIA_DIR}) lacks the pictures`,
  );
});

test('an unreachable PostgreSQL is named, without its password', async () => {
  const port = await reservePort();
  const output = await refusal('serve', {
    ...variables,
    DATABASE_URL: `postgres://lotlap:db-secret@127.0.0.1:${port}/lotlap`,
  });
  expect(output).toContain(`Cannot use PostgreSQL at 127.0.0.1:${port}`);
  expect(output).not.toContain('db-secret');
});

test('a port in use is named', async () => {
  const squatter = createServer();
  onTestFinished(() => void squatter.close());
  const port = await listen(squatter);
  expect(await refusal('serve', { ...variables, PORT: String(port) })).toContain(
    `Port ${port} is already in use`,
  );
});

test('the admin command adds a dealership, whose owner can sign in to a server that lacks ffmpeg and Chromium', async () => {
  const args = ['add-dealership', '--name', 'Harbor Motors', '--owner', 'Boss@dealer.test'];
  expect(
    await startEntry('admin', { DATABASE_URL: variables.DATABASE_URL, MEDIA_DIR: variables.MEDIA_DIR }, args)
      .exited,
  ).toBe(0);
  expect(await refusal('admin', variables, args)).toContain('boss@dealer.test already has an account');

  const server = startEntry('serve', { ...variables, FFMPEG_PATH: 'absent', CHROMIUM_PATH: 'absent' });
  onTestFinished(() => server.stop());
  await server.says('A worker is ready');
  expect(server.output()).toMatch(/needs ffmpeg.*needs Chromium/s);

  const { api } = await signIn(variables.PUBLIC_URL, mailbox.codesFor, 'boss@dealer.test');
  expect((await api.auth.account()).dealership.name).toBe('Harbor Motors');
  expect(await api.backgrounds.list()).toHaveLength(3);
  expect((await fetch(`${variables.PUBLIC_URL}/health`, { method: 'HEAD' })).status).toBe(200);
  expect(await server.stop('SIGTERM')).toBe(0);
});
