import type { Affine, Size } from '@lotlap/domain/geometry';
import { restorePath } from '../cutout/facts.ts';
import { chain, scale, shift } from '../raster/affine.ts';
import { boundsOf } from '../raster/paths.ts';
import type { Lap } from './lap.ts';

const even = (length: number) => 2 * Math.max(1, Math.round(length / 2));

export function spinLayout({ frames, aligned, crop }: Lap): Size & { transforms: Affine[] } {
  const { x, y, width, height } = crop ?? { x: 0, y: 0, width: 1, height: 1 };
  const transforms = frames.map(({ facts: { car } }) => {
    const box = aligned && car && boundsOf(restorePath(car.outline));
    const centre = box ? shift(0.5 - box.x - box.width / 2, 0.52 - box.y - box.height / 2) : shift(0, 0);
    return chain(centre, shift(-x, -y), scale(1 / width, 1 / height));
  });
  const photo = frames[0]!.facts;
  return { width: even(photo.width * width), height: even(photo.height * height), transforms };
}
