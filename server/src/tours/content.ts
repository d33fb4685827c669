import { clamp, isInside, mapPoint } from '@lotlap/domain';
import type { TourContent, VehicleRow } from '../db/schema/index.ts';
import { requireFinished } from '../spins/finished.ts';
import type { Parts } from '../vehicles/parts.ts';

/** Carries each exterior hotspot onto its own frame of the finished spin. tracks.ts adds the other frames. */
export function buildContent(vehicle: VehicleRow, { spin, panorama, hotspots }: Parts): TourContent {
  const { set, transforms, resolution } = requireFinished(vehicle, spin);
  const placed = hotspots.map(({ vehicleId, createdAt, ...hotspot }) => {
    const { frameIndex } = hotspot;
    if (frameIndex === null) return { ...hotspot, track: [] };
    const spot = mapPoint(transforms[frameIndex]!, hotspot);
    // One that the crop leaves out has no marker, but stays in the tour's list.
    const track = isInside(spot) ? [{ frameIndex, ...spot }] : [];
    return { ...hotspot, x: clamp(spot.x, 0, 1), y: clamp(spot.y, 0, 1), track };
  });
  return {
    spin: set,
    resolution,
    panorama:
      panorama?.pictureBundle && panorama.shape
        ? { bundle: panorama.pictureBundle, ...panorama.shape }
        : null,
    hotspots: placed,
    tracked: placed.every(({ track }) => track.length === 0),
  };
}

export const bundlesOf = ({ spin, panorama, hotspots }: TourContent) => [
  ...new Set(
    [spin.bundle, panorama?.bundle, ...hotspots.map(({ photoBundle }) => photoBundle)].filter(
      (bundle) => bundle != null,
    ),
  ),
];
