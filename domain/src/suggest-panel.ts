import { headingOf, toRadians, turnBetween } from './angles.ts';
import type { HotspotPlace } from './hotspot.ts';
import type { Panel } from './panels.ts';

/** The car as a box, in car lengths, and how many lengths a photo usually spans. */
const HALF_WIDTH = 0.2;
const VIEW_SPAN = 1.3;

function exteriorPanel(headingDeg: number, x: number, y: number): Panel {
  const sin = Math.sin(toRadians(headingDeg));
  const cos = Math.cos(toRadians(headingDeg));
  // Where the line of sight through the tap crosses the near side: 0.5 is the nose and -0.5 the tail.
  const along = ((x - 0.5) * VIEW_SPAN + Math.sign(sin) * HALF_WIDTH * cos) / sin;
  const onAnEnd = Math.abs(sin) < 0.2 || Math.abs(along) > 0.45;
  if (y < 0.3) return 'Roof';
  if (onAnEnd) {
    const front = Math.abs(sin) < 0.2 ? cos > 0 : along > 0;
    if (y > 0.55) return front ? 'Front bumper' : 'Rear bumper';
    if (y > 0.42) return front ? 'Hood' : 'Trunk or tailgate';
    return front ? 'Windshield' : 'Rear window';
  }
  const side = sin > 0 ? 'Right' : 'Left';
  if (along > 0.2) return `${side} front fender`;
  if (along > -0.04) return `${side} front door`;
  return along > -0.25 ? `${side} rear door` : `${side} rear quarter`;
}

function interiorPanel(yawDeg: number, pitchDeg: number): Panel {
  const offCentreDeg = Math.abs(turnBetween(0, yawDeg));
  if (pitchDeg > 25) return 'Headliner';
  if (offCentreDeg < 55) return 'Dashboard';
  return offCentreDeg < 115 ? 'Door trim' : offCentreDeg < 150 ? 'Front seats' : 'Rear seats';
}

/** The likeliest panel under a tap, for the photographer to confirm. */
export const suggestPanel = (place: HotspotPlace, angleCount: number): Panel =>
  place.target === 'interior'
    ? interiorPanel(place.yawDeg ?? 0, place.pitchDeg ?? 0)
    : exteriorPanel(headingOf(place.frameIndex ?? 0, angleCount), place.x, place.y);
