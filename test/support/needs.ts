import which from 'which';

const SEARCH_PATH = `${process.env.PATH}:/usr/sbin`;

/** An optional program's path. Without it the test skips, unless REQUIRE_TOOLS is set, as in CI. */
export function findTool(name: string): string | null {
  const path = which.sync(name, { nothrow: true, path: SEARCH_PATH });
  if (path) return path;
  if (process.env.REQUIRE_TOOLS) throw new Error(`${name} is not installed`);
  console.warn(`Skipped: the tests that need ${name}, which is not installed.`);
  return null;
}
