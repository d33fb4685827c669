/**
 * For red, green and blue in turn, what each of the 256 levels becomes under that channel's gain. The gain
 * fades out towards white, so that a blown highlight turns neither grey nor coloured.
 */
export const toneTable = (gains: number[]) =>
  Uint8ClampedArray.from({ length: 3 * 256 }, (_, i) => {
    const [gain, level] = [gains[i >> 8]!, (i & 255) / 255];
    return (255 * gain * level) / (1 + (gain ** 8 - 1) * level ** 8) ** (1 / 8);
  });
