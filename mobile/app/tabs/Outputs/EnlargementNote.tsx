import { type Resolution, type Size, zoomLevels } from '@lotlap/domain';
import { Helper } from '@/components/Section';

export function EnlargementNote({
  pictures,
  resolution,
}: {
  pictures?: Size | null;
  resolution: Resolution;
}) {
  if (!pictures || !zoomLevels(pictures, resolution).at(-1)?.enlarged) return null;
  return (
    <Helper>
      This spin is {pictures.width} px wide, so {resolution} is an enlargement: bigger, with no more detail.
    </Helper>
  );
}
