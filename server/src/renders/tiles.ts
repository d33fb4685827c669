import type { Manifest } from '@lotlap/domain';
import type { RenderRow, VehicleRow } from '../db/schema/index.ts';
import type { MediaLink } from '../media/links.ts';
import { wholeFramePath } from '../media/reader.ts';
import { spinManifest } from '../tours/manifest.ts';
import { factsOf } from '../vehicles/records.ts';

/** A tiles export holds on to its spin's pictures and lists their levels. Each tile is cut when it is fetched. */
export function tilesManifest(
  link: MediaLink,
  render: RenderRow,
  vehicle: VehicleRow,
): Pick<Manifest, 'format' | 'version' | 'vehicle' | 'spin'> {
  const set = render.spin!;
  const spin = spinManifest(link, set, render.resolution);
  const levels = spin.levels.map((level) => ({
    ...level,
    frameUrl: link(set.bundle, wholeFramePath(level.width)),
  }));
  return { format: 1, version: vehicle.version, vehicle: factsOf(vehicle), spin: { ...spin, levels } };
}
