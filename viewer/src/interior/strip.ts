import { turnBetween } from '@lotlap/domain/angles';
import type { Direction } from '@lotlap/domain/panorama';
import { element } from '../dom.ts';
import { fetchPicture } from '../fetch-picture.ts';
import { startDrawing } from '../stage/canvas.ts';
import type { Gaze, Projection } from './projection.ts';

const locate = ({ yawDeg, pitchDeg }: Direction, gaze: Gaze) => ({
  x: gaze.width / 2 + (turnBetween(gaze.yawDeg, yawDeg) * gaze.height) / gaze.fovDeg,
  y: gaze.height / 2 + ((gaze.pitchDeg - pitchDeg) * gaze.height) / gaze.fovDeg,
});

/** The panorama as a flat, endless strip, for a browser without WebGL 2. */
export function createStrip(container: HTMLElement): Projection {
  const canvas = container.appendChild(element('canvas', {}));
  let picture: ImageBitmap;
  return {
    locate,
    load: async (url) => (picture = await fetchPicture(url)),
    draw(gaze) {
      const paint = startDrawing(canvas, gaze);
      const width = (360 * gaze.height) / gaze.fovDeg;
      const { x, y } = locate({ yawDeg: 180, pitchDeg: 90 }, gaze);
      for (const left of [x - width, x]) paint(picture, { x: left, y, width, height: width / 2 });
    },
  };
}
