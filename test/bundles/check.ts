import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { EXPO_SETTINGS } from '@lotlap/dev/expo';
import { TEST_DEALERSHIP, TEST_LOGINS } from '@lotlap/dev/logins';

/* Exports the app for every platform, and proves from each bundle's source map that none of dev/ or test/ is in it. */

const ROOT = join(import.meta.dirname, '../..');
const OUT = join(ROOT, 'mobile/.expo/bundles');

execFileSync('npx', ['expo', 'export', '-p', 'all', '--source-maps', '--no-bytecode', '--output-dir', OUT], {
  cwd: join(ROOT, 'mobile'),
  env: { ...process.env, ...EXPO_SETTINGS },
  stdio: ['ignore', 'ignore', 'inherit'],
});

for (const platform of ['ios', 'android', 'web']) {
  const folder = join(OUT, '_expo/static/js', platform);
  const filesEnding = (end: string) =>
    readdirSync(folder)
      .filter((name) => name.endsWith(end))
      .map((name) => readFileSync(join(folder, name), 'utf8'));

  const ours = filesEnding('.map')
    .flatMap((map): string[] => JSON.parse(map).sources)
    .filter((path) => !path.includes('node_modules'));
  assert(
    ours.some((path) => path.endsWith('api/http.ts')),
    `The ${platform} source map does not list the app`,
  );
  assert.deepEqual(
    ours.filter((path) => /(^|\/)(dev|test|bench)\/|\.test\./.test(path)),
    [],
  );

  const code = filesEnding('.js').join();
  for (const text of [TEST_DEALERSHIP, ...TEST_LOGINS.map(({ email }) => email), 'DEV_TOOLS_URL']) {
    assert(!code.includes(text), `The ${platform} bundle holds "${text}"`);
  }
  console.log(`${platform}: ${ours.length} of our modules, with no stand-in or test login`);
}
