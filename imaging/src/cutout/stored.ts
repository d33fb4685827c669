import { gunzipSync, gzipSync } from 'node:zlib';
import type { Path } from '../raster/paths.ts';
import type { Plane, Region } from '../raster/picture.ts';
import { FORMAT_VERSION, restorePath, storePath } from './facts.ts';
import type { ProbabilityMaps } from './fusion.ts';

export type Cutout = ProbabilityMaps & {
  /** The car's outline and then its holes, in fractions of the upright photo. Empty without a car. */
  paths: Path[];
  /** The part of the photo that the probability maps cover. They are kept so that a lap can overrule the outline. */
  region: Region;
};

const storePlane = (plane: Plane) => ({ ...plane, data: Buffer.from(plane.data).toString('base64') });
const restorePlane = (plane: Plane<string>) => ({ ...plane, data: Buffer.from(plane.data, 'base64') });

export function packCutout({ paths, region, finder, cutter }: Cutout) {
  const planes = { finder: storePlane(finder), cutter: storePlane(cutter) };
  return gzipSync(
    JSON.stringify({ version: FORMAT_VERSION, paths: paths.map(storePath), region, ...planes }),
    { level: 2 },
  );
}

export function unpackCutout(blob: Buffer): Cutout {
  const { version, paths, region, finder, cutter } = JSON.parse(gunzipSync(blob).toString());
  if (version !== FORMAT_VERSION) throw new Error(`A cut-out of format ${version} cannot be read`);
  return {
    paths: paths.map(restorePath),
    region,
    finder: restorePlane(finder),
    cutter: restorePlane(cutter),
  };
}
