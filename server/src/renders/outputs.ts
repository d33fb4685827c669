import type { RenderFormat } from '@lotlap/domain';

export const OUTPUT_TYPES: Record<RenderFormat, { file: string; type: string }> = {
  mp4: { file: 'spin.mp4', type: 'video/mp4' },
  gif: { file: 'spin.gif', type: 'image/gif' },
  tiles: { file: 'tiles.json', type: 'application/json' },
  pdf: { file: 'damage-report.pdf', type: 'application/pdf' },
};
