import decode from 'heic-decode';
import sharp from 'sharp';

const ICC_MARKER = Buffer.from('ICC_PROFILE\0\x01\x01', 'latin1');
/** A HEIC may name Display P3 by its number, 12, in place of carrying a profile. */
const NAMES_DISPLAY_P3 = Buffer.from('colrnclx\0\x0c', 'latin1');

async function displayP3Profile() {
  const pixel = sharp({ create: { width: 1, height: 1, channels: 3, background: 'white' } });
  return (await sharp(await pixel.withIccProfile('p3').png().toBuffer()).metadata()).icc;
}

/** sharp has no HEVC decoder. The result is upright and keeps the colour profile. */
export async function heicToJpeg(heic: Buffer) {
  const { data, width, height } = await decode({ buffer: heic });
  const jpeg = await sharp(data, { raw: { width, height, channels: 4 } })
    .removeAlpha()
    .jpeg({ quality: 98, optimiseCoding: false })
    .toBuffer();
  const { icc = heic.includes(NAMES_DISPLAY_P3) ? await displayP3Profile() : undefined } =
    await sharp(heic).metadata();
  if (!icc) return jpeg;
  // sharp can attach a profile only by converting to it, and these pixels are in it already.
  const segment = Buffer.concat([Buffer.from([0xff, 0xe2, 0, 0]), ICC_MARKER, icc]);
  segment.writeUInt16BE(segment.length - 2, 2);
  return Buffer.concat([jpeg.subarray(0, 2), segment, jpeg.subarray(2)]);
}
