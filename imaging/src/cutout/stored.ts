import { gunzipSync, gzipSync } from 'node:zlib';
import type { Path } from '../raster/paths.ts';
import { FORMAT_VERSION, restorePath, storePath } from './facts.ts';

/** The car's outline and then its holes, in fractions of the upright photo. Empty without a car. */
export type Cutout = { paths: Path[] };

export const packCutout = ({ paths }: Cutout) =>
  gzipSync(JSON.stringify({ version: FORMAT_VERSION, paths: paths.map(storePath) }));

export function unpackCutout(blob: Buffer): Cutout {
  const { version, paths } = JSON.parse(gunzipSync(blob).toString());
  if (version !== FORMAT_VERSION) throw new Error(`A cut-out of format ${version} cannot be read`);
  return { paths: paths.map(restorePath) };
}
