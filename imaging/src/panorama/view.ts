import { toDegrees, toRadians } from '@lotlap/domain/angles';
import type { Rect, Size } from '@lotlap/domain/geometry';
import { times } from '../raster/numbers.ts';
import { blurred, type Plane, samplePlane } from '../raster/picture.ts';
import { getAxes, type Camera, getDirection, projectRay } from './camera.ts';

export type Grey = Plane<Float32Array>;

/** A frame for matching: its brightness at falling sizes, each half the one before, and where it looks. */
export type PosedPyramid = { pyramid: Grey[]; camera: Camera };

/** Half the angle that a photo spans each way, in degrees. */
export function getHalfAngles({ width, height }: Size, focal: number) {
  const [across, down] = [width, height].map((side) =>
    toDegrees(Math.atan(side / Math.max(width, height) / 2 / focal)),
  );
  return { across: across!, down: down! };
}

/** The frame on a window of the sphere, at `density` pixels a degree. NaN where the photo does not reach. */
export function renderView({ pyramid, camera }: PosedPyramid, window: Rect, density: number): Grey {
  const longOf = ({ width, height }: Size) => Math.max(width, height);
  const photo =
    pyramid.findLast((level) => toRadians(longOf(level) * camera.focal) > 0.7 * density) ?? pyramid[0]!;
  const long = longOf(photo);
  const axes = getAxes(camera);
  const [width, height] = [Math.ceil(window.width * density), Math.ceil(window.height * density)];
  const columns = times(width, (x) => getDirection({ x: window.x + (x + 0.5) / density, y: 0 }));
  const data = new Float32Array(width * height);
  for (let y = 0, i = 0; y < height; y++) {
    const [, down, level] = getDirection({ x: 0, y: window.y + (y + 0.5) / density });
    for (const column of columns) {
      const spot = projectRay(axes, [column[0] * level, down, column[2] * level]);
      const u = spot.x * long + photo.width / 2;
      const v = spot.y * long + photo.height / 2;
      data[i++] = u < 0 || v < 0 || u > photo.width || v > photo.height ? NaN : samplePlane(photo, u, v);
    }
  }
  return { data, width, height };
}

/** Detail at even contrast, so that a dark footwell counts beside a bright window. */
export function normalizeContrast(grey: Grey): Grey {
  const base = blurred(grey, 3).data;
  const detail = grey.data.map((value, i) => value - base[i]!);
  const contrast = blurred({ ...grey, data: detail.map(Math.abs) }, 5).data;
  return { ...grey, data: detail.map((value, i) => value / (contrast[i]! + 1.5)) };
}
