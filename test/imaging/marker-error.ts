import { landmarks, project, sampleLap } from '@lotlap/dev/sample/index';
import { type Affine, headingOf, mapPoint, type Point, type Size, turnBetween } from '@lotlap/domain';

type Layout = Size & { transforms: Affine[] };
/** A 3D point on the sample car, and a frame. */
type Spot = (typeof landmarks)['scratch'];
type Marker = Point & { frameIndex: number };

const SCORED_RANGE_DEG = 40;

/** The true position of a spot in its frame of the finished sample spin. */
export const projectSpot = ({ transforms }: Layout, { frameIndex, point }: Spot): Marker => ({
  frameIndex,
  ...mapPoint(transforms[frameIndex]!, project(sampleLap[frameIndex]!.camera, point)),
});

/** The error of each marker within 40° of the spot's frame, as a fraction of the car's length seen from the side. */
export function getMarkerErrors(layout: Layout, spot: Spot, markers: Marker[]): number[] {
  const getSideViewX = ({ point }: Spot) =>
    projectSpot(layout, { frameIndex: sampleLap.length / 4, point }).x;
  const carLength = getSideViewX(landmarks.frontBadge) - getSideViewX(landmarks.rearPlate);
  const getTurnDeg = ({ frameIndex }: Marker) =>
    turnBetween(0, headingOf(frameIndex - spot.frameIndex, sampleLap.length));
  return markers
    .filter((marker) => Math.abs(getTurnDeg(marker)) <= SCORED_RANGE_DEG)
    .map(({ frameIndex, x, y }) => {
      const expected = projectSpot(layout, { frameIndex, point: spot.point });
      return Math.hypot(x - expected.x, ((y - expected.y) * layout.height) / layout.width) / carLength;
    });
}
