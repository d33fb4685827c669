import {
  type Band,
  type Frame,
  frameCountOf,
  type FrameKind,
  type HotspotPlace,
  type Size,
  type SpinPictures,
  type VehicleDetail,
  viewName,
} from '@lotlap/domain';

/** A picture that may be on this device, under its key, or on the server, or both. */
export type PictureSource = { photoKey?: string | null; url?: string | null };

export type Turntable = { aspect: number; pictures: ((PictureSource & { largeUrl?: string }) | null)[] };

const USUAL_ASPECT = 4 / 3;

export const aspectOf = (size?: Size | null) => (size?.width ? size.width / size.height : USUAL_ASPECT);

/** One slot for each angle. */
export function lapOf({ frames, angleCount }: VehicleDetail, kind: FrameKind) {
  const lap = Array.from<unknown, Frame | null>({ length: frameCountOf(kind, angleCount) }, () => null);
  for (const frame of frames) if (frame.kind === kind && frame.index < lap.length) lap[frame.index] = frame;
  return lap;
}

export const isWhole = (vehicle: VehicleDetail, kind: FrameKind) => !lapOf(vehicle, kind).includes(null);

export const sourceOf = (frame: Frame): PictureSource => ({ photoKey: frame.id, url: frame.previewUrl });

/** Only a panorama has a `band`. */
export type HotspotPicture = PictureSource & Size & { band?: Band };

/** The picture on which a hotspot is marked. */
export function pictureOfPlace(vehicle: VehicleDetail, { frameIndex }: HotspotPlace): HotspotPicture | null {
  if (frameIndex !== null) {
    const frame = lapOf(vehicle, 'exterior')[frameIndex];
    return frame ? { ...sourceOf(frame), width: frame.width, height: frame.height } : null;
  }
  const { panorama } = vehicle;
  return panorama?.remoteKey
    ? { photoKey: panorama.remoteKey, url: panorama.smallUrl, width: 2, height: 1, band: panorama.band }
    : null;
}

export const frameName = ({ kind, index }: Pick<Frame, 'kind' | 'index'>, angleCount: number) =>
  kind === 'exterior' ? `Frame ${index + 1} · ${viewName(index, angleCount)}` : `Interior frame ${index + 1}`;

export const countHotspots = ({ hotspots }: VehicleDetail, { kind, index }: Pick<Frame, 'kind' | 'index'>) =>
  hotspots.filter(({ target, frameIndex }) => target === kind && frameIndex === index).length;

export function originalTurntable(vehicle: VehicleDetail): Turntable {
  const lap = lapOf(vehicle, 'exterior');
  return { aspect: aspectOf(lap.find(Boolean)), pictures: lap.map((frame) => frame && sourceOf(frame)) };
}

export const finishedTurntable = (pictures: SpinPictures): Turntable => ({
  aspect: aspectOf(pictures),
  pictures: pictures.frames.map(({ smallUrl, url }) => ({ url: smallUrl, largeUrl: url })),
});

/** The processed pictures, unless newer photos or settings are on their way to replace them. */
export const finishedPictures = ({ status, spin }: VehicleDetail) =>
  status === 'ready' || status === 'published' ? (spin?.pictures ?? null) : null;

/** A frame as shoppers will see it, or as it was shot until the spin is finished. */
export function finishedSourceOf(vehicle: VehicleDetail, frame: Frame): PictureSource {
  const finished = frame.kind === 'exterior' && finishedPictures(vehicle)?.frames[frame.index];
  return finished ? { url: finished.smallUrl } : sourceOf(frame);
}

/** The largest size of a shape that fits in a box. */
export function fitInside(box: Size, aspect: number): Size {
  const width = Math.min(box.width, box.height * aspect);
  return { width, height: width / aspect };
}
