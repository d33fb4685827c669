import { clamp, isInside, mapPoint } from '@lotlap/domain';
import { followPoints } from '@lotlap/imaging/motion';
import type { TourContent, VehicleRow } from '../db/schema/index.ts';
import type { Stores } from '../services.ts';
import { requireFinished } from '../spins/finished.ts';
import { motionOf } from '../spins/motion.ts';
import type { Parts } from '../vehicles/parts.ts';

/** Carries each exterior hotspot onto the finished picture, and from there along the car as it turns. */
export async function buildContent(
  stores: Stores,
  vehicle: VehicleRow,
  { spin, panorama, hotspots }: Parts,
): Promise<TourContent> {
  const { set, transforms, resolution } = requireFinished(vehicle, spin);

  const placed = hotspots.map(({ vehicleId, createdAt, ...hotspot }) => ({
    ...hotspot,
    ...(hotspot.frameIndex !== null && mapPoint(transforms[hotspot.frameIndex]!, hotspot)),
  }));
  // One that the crop leaves out has no marker, but stays in the tour's list.
  const anchors = placed.flatMap(({ id, frameIndex, x, y }) =>
    frameIndex !== null && isInside({ x, y }) ? { id, frameIndex, x, y } : [],
  );
  const tracks = anchors.length > 0 ? await followPoints(await motionOf(stores, vehicle, set), anchors) : [];
  const trackOf = new Map(anchors.map(({ id }, at) => [id, tracks[at]]));

  return {
    spin: set,
    resolution,
    panorama:
      panorama?.pictureBundle && panorama.shape
        ? { bundle: panorama.pictureBundle, ...panorama.shape }
        : null,
    hotspots: placed.map((hotspot) => ({
      ...hotspot,
      x: clamp(hotspot.x, 0, 1),
      y: clamp(hotspot.y, 0, 1),
      track: trackOf.get(hotspot.id) ?? [],
    })),
  };
}

export const bundlesOf = ({ spin, panorama, hotspots }: TourContent) => [
  ...new Set(
    [spin.bundle, panorama?.bundle, ...hotspots.map(({ photoBundle }) => photoBundle)].filter(
      (bundle) => bundle != null,
    ),
  ),
];
