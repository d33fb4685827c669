import { execFile } from 'node:child_process';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { EXPO_SETTINGS } from '@lotlap/dev/expo';
import { prepared, ROOT } from './prepared.ts';

const built = (workspace: string, name: string) =>
  prepared(name, [workspace, 'domain', 'package-lock.json'], async (out) => {
    // vitest sets NODE_ENV to "test", which would make Expo build something that we do not ship.
    const env = { ...process.env, ...EXPO_SETTINGS, NODE_ENV: 'production' as const };
    await promisify(execFile)('npm', ['run', 'build', '-w', workspace], { cwd: ROOT, env });
    await cp(join(ROOT, workspace, 'dist'), out, { recursive: true });
  });

export const builtViewer = () => built('viewer', 'viewer');

/** LOTLAP_WEB_DIR names an export to use instead. */
export const builtWebApp = async () => process.env.LOTLAP_WEB_DIR ?? built('mobile', 'web');
