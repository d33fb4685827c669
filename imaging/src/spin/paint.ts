import { type Affine, invert, type Size } from '@lotlap/domain/geometry';
import { regionToPhoto } from '../cutout/outline.ts';
import { unpackCutout } from '../cutout/stored.ts';
import { openPhoto, type Photo } from '../intake/photo.ts';
import { chain, CORNERS, mapPoints, shift, toFractions, toPixels } from '../raster/affine.ts';
import { areaOf, boundsOf, fillPaths, normalsOf, type Path, regionAround } from '../raster/paths.ts';
import { fromPlane, fromRgb, narrowed, type Region, type Rgb, stretched, toRgb } from '../raster/picture.ts';
import { toneTable } from '../raster/tone.ts';
import { removeRoofBumps } from './roof.ts';
import { castShadow } from './shadow.ts';
import { applyNeighbourVote } from './vote.ts';
import { drawLayer, SOURCE_BORDER } from './warp.ts';

export type FrameJob = {
  photo: Photo;
  cutout: Buffer;
  /** From fractions of the photo to fractions of the picture. */
  transform: Affine;
  size: Size;
  background: 'original' | 'white' | Rgb;
  gains: number[];
  /** The outlines of the frames on either side, if both are reliable. */
  neighbours: Path[] | null;
  /** Replaces an outline that has lost the car. */
  interpolatedOutline: Path | null;
};

const LARGE_WIDTH_PX = 1920;
const SMALL_WIDTH_PX = 640;
const PHOTO_BORDER: Path = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

/** The cut-out's paths in the photo's pixels, corrected with the neighbouring frames. */
async function correctOutline({ photo, cutout, neighbours, interpolatedOutline }: FrameJob) {
  const scaleToPixels = (paths: Path[]) => paths.map((path) => mapPoints(toPixels(photo), path));
  if (interpolatedOutline) return scaleToPixels([interpolatedOutline]);
  const stored = unpackCutout(cutout);
  if (!neighbours) return scaleToPixels(stored.paths);
  const paths = await applyNeighbourVote(photo, stored, neighbours);
  return removeRoofBumps(scaleToPixels(paths), scaleToPixels(neighbours));
}

/** The outline in the picture's pixels, drawn in past the photo's pixels that mix car and old background. */
async function pathsOf(job: FrameJob) {
  const { photo, transform, size } = job;
  const paths = await correctOutline(job);
  const inset = 0.7 + 0.0011 * Math.sqrt(areaOf(paths[0] ?? []));
  return paths.map((path) =>
    mapPoints(
      chain(toFractions(photo), transform, toPixels(size)),
      normalsOf(path).map(({ x, y }, i) => ({ x: path[i]!.x - x * inset, y: path[i]!.y - y * inset })),
    ),
  );
}

/** Decodes only the part of the photo that lands in `region`, shrunk first if the warp would skip pixels. */
async function sourceFor({ photo, transform, size }: FrameJob, region: Region) {
  const toPhoto = chain(toFractions(size), invert(transform), toPixels(photo));
  const corners = mapPoints(chain(toPixels(region), shift(region.left, region.top), toPhoto), CORNERS);
  const needed = boundsOf(corners);
  const part = regionAround(needed, SOURCE_BORDER, photo);
  const step = Math.hypot(toPhoto[0], toPhoto[3]);
  const decoded = narrowed(part, step > 1.3 ? Math.ceil(part.width / step) : part.width);
  const getBorderWidth = (overflowPx: number) =>
    SOURCE_BORDER + Math.ceil((Math.max(0, overflowPx) * decoded.width) / part.width);
  const border = {
    left: getBorderWidth(-needed.x),
    top: getBorderWidth(-needed.y),
    right: getBorderWidth(needed.x + needed.width - photo.width),
    bottom: getBorderWidth(needed.y + needed.height - photo.height),
  };
  const source = await toRgb(
    stretched(openPhoto(photo).extract(part), decoded).extend({ ...border, extendWith: 'mirror' }),
  );
  const toDecoded = invert(regionToPhoto(decoded, part, photo));
  return {
    source,
    toSource: chain(toPhoto, toFractions(photo), toDecoded, shift(border.left, border.top)),
  };
}

/** Kept from frame to frame: a new one for each would pile up faster than the collector frees them. */
let canvasBytes = new Uint8Array();

async function paint(job: FrameJob, paths: Path[]): Promise<Rgb> {
  const { size, background } = job;
  const length = size.width * size.height * 3;
  if (canvasBytes.length !== length) canvasBytes = new Uint8Array(length);
  const canvas = { ...size, data: canvasBytes };
  const draw = async (region: Region, cover: Uint8Array | null) =>
    drawLayer(canvas, { ...(await sourceFor(job, region)), tones: toneTable(job.gains), region, cover });

  if (background === 'original') {
    await draw({ left: 0, top: 0, ...size }, null);
    return canvas;
  }
  if (background === 'white') canvas.data.fill(255);
  else canvas.data.set(background.data);
  const [outline] = paths;
  if (outline) castShadow(canvas, outline);
  // With no car to cut out, the whole photo tells the dealer more than an empty studio would.
  const visiblePaths = outline ? paths : [mapPoints(chain(job.transform, toPixels(size)), PHOTO_BORDER)];
  const region = regionAround(boundsOf(visiblePaths[0]!), 1, size);
  await draw(
    region,
    fillPaths(
      visiblePaths.map((path) => mapPoints(shift(-region.left, -region.top), path)),
      region,
    ).data,
  );
  return canvas;
}

export async function paintFrame(job: FrameJob) {
  const paths = await pathsOf(job);
  const master = await paint(job, paths);
  const large = await toRgb(stretched(fromRgb(master), narrowed(master, LARGE_WIDTH_PX)));
  const small = narrowed(master, SMALL_WIDTH_PX);
  const mask = fillPaths(
    paths.map((path) => mapPoints(chain(toFractions(master), toPixels(small)), path)),
    small,
  );
  return {
    master: await fromRgb(master).jpeg({ quality: 92, optimiseCoding: false }).toBuffer(),
    large: await fromRgb(large).jpeg({ quality: 85 }).toBuffer(),
    small: await stretched(fromRgb(large), small).webp({ quality: 80, effort: 2 }).toBuffer(),
    mask: await fromPlane(mask).png().toBuffer(),
  };
}

export const paintPreview = async (job: FrameJob) =>
  fromRgb(await paint(job, await pathsOf(job)))
    .jpeg({ quality: 85 })
    .toBuffer();

/** The background alone, as a JPEG that may be stretched to any size of the picture. */
export async function encodeBackground(background: FrameJob['background']) {
  if (background === 'original') return null;
  const image =
    background === 'white' ? { data: Uint8Array.of(255, 255, 255), width: 1, height: 1 } : background;
  return fromRgb(image).jpeg({ quality: 92 }).toBuffer();
}
