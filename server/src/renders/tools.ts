import { Refusal } from '@lotlap/domain';
import which from 'which';
import type { Settings } from '../settings.ts';

const TOOLS = {
  ffmpeg: { setting: 'FFMPEG_PATH', purpose: 'MP4 export needs ffmpeg' },
  chromium: { setting: 'CHROMIUM_PATH', purpose: 'PDF export needs Chromium' },
} as const;
type Tool = keyof typeof TOOLS;

const locate = (settings: Settings, tool: Tool) =>
  which.sync(settings[TOOLS[tool].setting] ?? tool, { nothrow: true });

const absence = (tool: Tool) =>
  `${TOOLS[tool].purpose}, which the server does not have. Install it, or set ${TOOLS[tool].setting}`;

export function requireTool(settings: Settings, tool: Tool) {
  const path = locate(settings, tool);
  if (!path) throw new Refusal('unavailable', absence(tool));
  return path;
}

export const missingTools = (settings: Settings) =>
  (Object.keys(TOOLS) as Tool[]).filter((tool) => !locate(settings, tool)).map(absence);
