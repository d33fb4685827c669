import sharp from 'sharp';
import { type Camera, raysOf } from '../camera.ts';
import type { Vector } from '../vector.ts';

export type Scene = (from: Vector, ray: Vector) => { colour: Vector; onCar: boolean };

/** Further samples, taken only in pixels on an edge. */
const EDGE_SAMPLES = [
  [0.1, 0.3],
  [0.7, 0.1],
  [0.9, 0.7],
  [0.3, 0.9],
] as const;
const EDGE_CONTRAST = 18;

const develop = (light: number) =>
  255 * (Math.max(0, light) / Math.cbrt(1 + light * light * light)) ** (1 / 2.2);

export function photograph(scene: Scene, camera: Camera, exposure = 1) {
  const { width, height, position } = camera;
  const rayAt = raysOf(camera);
  const sample = (x: number, y: number) => {
    const { colour, onCar } = scene(position, rayAt(x, y));
    return [
      develop(colour.x * exposure),
      develop(colour.y * exposure),
      develop(colour.z * exposure),
      onCar ? 255 : 0,
    ];
  };

  const rough = new Uint8ClampedArray(width * height * 4);
  for (let at = 0; at < width * height; at++)
    rough.set(sample((at % width) + 0.5, Math.floor(at / width) + 0.5), at * 4);

  const neighbours = [-4, 4, -4 * width, 4 * width];
  const standsOut = (at: number) =>
    neighbours.some((step) => Math.abs((rough[at + step] ?? rough[at]!) - rough[at]!) > EDGE_CONTRAST);
  const pixels = rough.slice();
  for (let at = 0; at < width * height; at++) {
    if (!standsOut(at * 4) && !standsOut(at * 4 + 1) && !standsOut(at * 4 + 3)) continue;
    const more = EDGE_SAMPLES.map(([x, y]) => sample((at % width) + x, Math.floor(at / width) + y));
    for (let band = 0; band < 4; band++) {
      pixels[at * 4 + band] =
        more.reduce((sum, next) => sum + next[band]!, rough[at * 4 + band]!) / (more.length + 1);
    }
  }
  const open = () => sharp(pixels, { raw: { width, height, channels: 4 } });
  return {
    photo: open().removeAlpha().jpeg({ quality: 80, mozjpeg: true }),
    mask: open().extractChannel(3).png({ compressionLevel: 9 }),
  };
}
