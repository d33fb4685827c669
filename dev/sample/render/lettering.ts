import sharp from 'sharp';

/** Says whether a place is inked. Both coordinates run from -1 to 1 across the words, v upwards. */
export async function lettering(text: string) {
  const { data, info } = await sharp({ text: { text, font: 'sans bold', dpi: 900 } })
    .extractChannel(0)
    .raw()
    .toBuffer({ resolveWithObject: true });
  return (u: number, v: number) =>
    Math.max(Math.abs(u), Math.abs(v)) < 1 &&
    data[Math.floor(((1 - v) / 2) * info.height) * info.width + Math.floor(((1 + u) / 2) * info.width)]! >
      127;
}

export const ourName = await lettering('LOTLAP');
