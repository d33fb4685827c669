import { DrizzleQueryError } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createLog } from './log.ts';

function logError(err) {
  let line;
  createLog('error', { write: (text) => (line = text) }).error({ err }, 'Failed');
  return line;
}

test("an error's cause is logged", () => {
  const line = logError(new Error('fetch failed', { cause: new Error('connect ECONNREFUSED') }));
  expect(JSON.parse(line).err).toMatchObject({
    message: 'fetch failed',
    cause: { message: 'connect ECONNREFUSED' },
  });
});

test('a cause is logged without its query parameters', () => {
  const cause = new DrizzleQueryError('select $1', ['secret-value'], new Error('deadlock detected'));
  const line = logError(new Error('Save failed', { cause }));
  expect(line).toContain('deadlock detected');
  expect(line).not.toContain('secret-value');
});
