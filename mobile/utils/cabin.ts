import { type Band, headingOf, INTERIOR_FRAME_COUNT } from '@lotlap/domain';
import { isFrame } from '@/sync/changes';
import type { LotVehicle } from '@/sync/lot';
import { lapOf, type PictureSource, sourceOf } from './frames';

/** What an upright phone's main camera sees from top to bottom. */
const FRAME_HEIGHT_DEG = 70;

/** Pictures that fill the circle side by side, from `leftDeg` of yaw, centred on the horizon. */
export type Cabin = {
  stitched: boolean;
  pictures: PictureSource[];
  leftDeg: number;
  heightDeg: number;
  band: Band;
};

/** The panorama, or the separate frames until it arrives. Null when there is neither. */
export function cabinOf(vehicle: LotVehicle): Cabin | null {
  const { panorama, unsent } = vehicle;
  const lap = lapOf(vehicle, 'interior');
  const shot = lap.some(Boolean);
  const outdated =
    shot && (panorama?.state === 'stitching' || unsent.some(({ change }) => isFrame(change, 'interior')));
  if (panorama?.remoteKey && !outdated) {
    const pictures = [{ photoKey: panorama.remoteKey, url: panorama.smallUrl }];
    return { stitched: true, pictures, leftDeg: -180, heightDeg: 180, band: panorama.band };
  }
  if (!shot) return null;
  return {
    stitched: false,
    pictures: lap.map((frame) => (frame ? sourceOf(frame) : {})),
    leftDeg: -headingOf(0.5, INTERIOR_FRAME_COUNT),
    heightDeg: FRAME_HEIGHT_DEG,
    band: { topDeg: FRAME_HEIGHT_DEG / 2, bottomDeg: -FRAME_HEIGHT_DEG / 2 },
  };
}
