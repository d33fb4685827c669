import { toDegrees } from '@lotlap/domain/angles';
import { type Band, pointOfDirection } from '@lotlap/domain/panorama';
import type { CabinFrame } from '@lotlap/imaging/panorama';
import { Matrix, solve } from 'ml-matrix';
import sharp from 'sharp';
import {
  getAxes,
  type Camera,
  getFocalLength,
  unprojectPoint,
  getDirection,
} from '../../imaging/src/panorama/camera.ts';
import { median, quantile, times } from '../../imaging/src/raster/numbers.ts';
import {
  fromRgb,
  lumaOf,
  type Rgb,
  samplePlane,
  sampleRgb,
  toRgb,
} from '../../imaging/src/raster/picture.ts';
import { seededErrors } from './chance.ts';

function photograph(sphere: Rgb, camera: Camera, stops: number, height: number): Rgb {
  const width = (height * 3) / 4;
  const axes = getAxes(camera);
  const colours = new Float32Array(3 * width * height);
  for (let i = 0; i < width * height; i++) {
    const ray = unprojectPoint(axes, {
      x: ((i % width) + 0.5 - width / 2) / height,
      y: (Math.floor(i / width) + 0.5) / height - 0.5,
    });
    const { x, y } = pointOfDirection({
      yawDeg: toDegrees(Math.atan2(ray[0], ray[2])),
      pitchDeg: -toDegrees(Math.asin(ray[1])),
    });
    sampleRgb(sphere, x * sphere.width, y * sphere.height, colours, 3 * i);
  }
  const gain = 2 ** (stops / 2.2);
  return { width, height, data: new Uint8Array(colours.map((level) => Math.min(255, level * gain + 0.5))) };
}

/**
 * Twelve portrait views of an equirectangular picture through a lens of 64° to 74°. The hand is up to 3° off
 * each way, the sensor up to 3° more, and the exposures span a stop.
 */
export async function cutViews(source: Buffer, seed: string, heightPx: number) {
  const error = seededErrors(seed);
  const sphere = await toRgb(sharp(source).removeAlpha());
  const focal = getFocalLength(69 + error(5));
  const frames: CabinFrame[] = [];
  for (let i = 0; i < 12; i++) {
    const camera = { yaw: i && 30 * i + error(3), pitch: error(3), roll: error(3), focal };
    const view = photograph(sphere, camera, error(0.5), Math.min(heightPx, 1200));
    frames.push({
      photo: await fromRgb(view).resize({ height: heightPx }).jpeg({ quality: 90 }).toBuffer(),
      headingDeg: camera.yaw + error(3),
      pitchDeg: camera.pitch + error(3),
      rollDeg: camera.roll + error(3),
    });
  }
  return frames;
}

const DENSITY = 8;
const PATCH = times(21 * 21, (i) => ({ x: ((i % 21) - 10) / 4, y: (Math.floor(i / 21) - 10) / 4 }));

async function patchReader(picture: Buffer) {
  const grey = lumaOf(
    await toRgb(
      sharp(picture)
        .removeAlpha()
        .resize(360 * DENSITY, 180 * DENSITY)
        .blur(1),
    ),
  );
  return (yaw: number, below: number) => {
    const values = new Array<number>(PATCH.length);
    let sum = 0;
    let squares = 0;
    for (let i = 0; i < PATCH.length; i++) {
      const value = samplePlane(
        grey,
        (yaw + PATCH[i]!.x + 180) * DENSITY,
        (below + PATCH[i]!.y + 90) * DENSITY,
      );
      values[i] = value;
      sum += value;
      squares += value * value;
    }
    const mean = sum / PATCH.length;
    return { values, mean, contrast: Math.sqrt(squares / PATCH.length - mean * mean + 1e-6) };
  };
}
type Patch = ReturnType<Awaited<ReturnType<typeof patchReader>>>;

function correlatePatches(a: Patch, b: Patch) {
  let products = 0;
  for (let i = 0; i < PATCH.length; i++) products += a.values[i]! * b.values[i]!;
  return (products / PATCH.length - a.mean * b.mean) / (a.contrast * b.contrast);
}

/** How far the source's corners have moved in a stitched picture, in degrees, after one overall rotation. */
export async function positionError(source: Buffer, stitched: { data: Buffer; band: Band }, spacingDeg = 6) {
  const [truth, result] = await Promise.all([patchReader(source), patchReader(stitched.data)]);
  const moves: { effects: number[][]; move: number[] }[] = [];
  for (let y = 5 - stitched.band.topDeg; y < -5 - stitched.band.bottomDeg; y += spacingDeg) {
    for (let x = -174; x <= 174; x += spacingDeg) {
      const patch = truth(x, y);
      const slides = times(8, (k) =>
        correlatePatches(patch, truth(x + Math.cos((k * Math.PI) / 8), y + Math.sin((k * Math.PI) / 8))),
      );
      if (patch.contrast < 3 || Math.max(...slides) > 0.93) continue;
      let best = { x: 0, y: 0, correlation: -1 };
      for (const [step, reach] of [
        [0.3, 7],
        [0.1, 2],
        [0.03, 2],
        [0.01, 2],
      ] as const) {
        const around = best;
        for (let k = 0, side = 2 * reach + 1; k < side * side; k++) {
          const move = {
            x: around.x + ((k % side) - reach) * step,
            y: around.y + (Math.floor(k / side) - reach) * step,
          };
          const found = correlatePatches(patch, result(x + move.x, y + move.y));
          if (found > best.correlation) best = { ...move, correlation: found };
        }
      }
      // A small rotation moves a place east by its part along south, and south by its part along west.
      const effects = [getDirection({ x, y: y + 90 }), getDirection({ x: x - 90, y: 0 })];
      moves.push({ effects, move: [best.x * effects[0]![1], best.y] });
    }
  }
  let [kept, errors, rotation] = [moves, [0], [0]];
  for (let round = 0; round < 3; round++) {
    const fit = solve(
      new Matrix(kept.flatMap(({ effects }) => effects)),
      Matrix.columnVector(kept.flatMap(({ move }) => move)),
    );
    errors = moves.map(({ effects, move }) =>
      new Matrix(effects).mmul(fit).sub(Matrix.columnVector(move)).norm(),
    );
    const limit = quantile(errors, 0.8);
    [kept, rotation] = [moves.filter((_, i) => errors[i]! <= limit), fit.to1DArray()];
  }
  return { medianDeg: median(errors), tiltDeg: Math.hypot(rotation[0]!, rotation[2]!), places: moves.length };
}
