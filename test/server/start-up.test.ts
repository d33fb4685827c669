import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { signIn } from '@lotlap/dev/client';
import { listen } from '@lotlap/dev/ports';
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
