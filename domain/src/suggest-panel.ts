import { headingOf, toRadians, turnBetween } from './angles.ts';
import type { HotspotPlace } from './hotspot.ts';
import type { Panel } from './panels.ts';

// In car lengths. The car is taken for a box, and a photo's width for the lens's focal length.
const HALF_WIDTH = 0.2;
const CAMERA_DISTANCE = 1.3;

function suggestExteriorPanel(headingDeg: number, x: number, y: number): Panel {
  const sin = Math.sin(toRadians(headingDeg));
  const cos = Math.cos(toRadians(headingDeg));
  const offset = x - 0.5;
  const depth = Math.abs((CAMERA_DISTANCE * sin - Math.sign(sin) * HALF_WIDTH) / (sin + offset * cos));
  // Where the line of sight through the tap crosses the near side: 0.5 is the nose and -0.5 the tail.
  const along = CAMERA_DISTANCE * cos + depth * (offset * sin - cos);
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
    : suggestExteriorPanel(headingOf(place.frameIndex ?? 0, angleCount), place.x, place.y);
