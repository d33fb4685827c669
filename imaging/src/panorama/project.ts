import { toRadians, turnBetween } from '@lotlap/domain/angles';
import { openPhoto, type Photo } from '../intake/photo.ts';
import { fromRgb, sampleRgb, toRgb } from '../raster/picture.ts';

/** Places each frame by its heading alone, taking the lens to be a phone's usual one. */
export async function project(frames: { photo: Photo; headingDeg: number }[]) {
  const [width, height] = [4096, 2048];
  const pictures = await Promise.all(frames.map(({ photo }) => toRgb(openPhoto(photo).resize(800))));
  const data = new Uint8Array(width * height * 3);
  const colour = new Float32Array(3);
  for (let x = 0; x < width; x++) {
    const yawDeg = (x / width - 0.5) * 360 + frames[0]!.headingDeg;
    const turns = frames.map(({ headingDeg }) => toRadians(turnBetween(headingDeg, yawDeg)));
    const turn = turns.reduce((a, b) => (Math.abs(b) < Math.abs(a) ? b : a));
    const picture = pictures[turns.indexOf(turn)]!;
    const focal = 0.75 * Math.max(picture.width, picture.height);
    for (let y = Math.floor(height / 3); y < (2 * height) / 3; y++) {
      const down = Math.tan((y / height - 0.5) * Math.PI) / Math.cos(turn);
      sampleRgb(
        picture,
        picture.width / 2 + focal * Math.tan(turn),
        picture.height / 2 + focal * down,
        colour,
      );
      data.set(colour, (y * width + x) * 3);
    }
  }
  const jpeg = await fromRgb({ data, width, height }).jpeg({ quality: 88 }).toBuffer();
  return { data: jpeg, width, height, band: { topDeg: 30, bottomDeg: -30 } };
}
