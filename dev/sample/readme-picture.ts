/** Writes docs/images/spin.webp, the sample car as shot beside its spin: `npx tsx dev/sample/readme-picture.ts`. */
import { readFile } from 'node:fs/promises';
import { heroIndex } from '@lotlap/domain/angles';
import { stockBackdrops } from '@lotlap/imaging/backdrops';
import { analyseFrame } from '@lotlap/imaging/cutout';
import { composeSpin } from '@lotlap/imaging/spin';
import sharp from 'sharp';
import { unpackModels } from '../models/unpack.ts';
import { sampleLap } from './index.ts';
import { samplePath } from './paths.ts';

const HALF = { width: 480, height: 360 };

const models = await unpackModels();
const frames = await Promise.all(
  sampleLap.map(async ({ path, sensor }) => {
    const { facts, cutout } = await analyseFrame(await readFile(path), models);
    return { ...sensor, facts, photo: () => readFile(path), cutout: async () => cutout };
  }),
);

const pairs: Buffer[] = [];
const [studio] = await stockBackdrops();
await composeSpin(
  { frames, backgroundMode: 'custom', aligned: true, crop: null, backdrop: studio!.data },
  async (index, { large }) => {
    const halves = [sampleLap[index]!.path, large].map((picture) =>
      sharp(picture).resize(HALF).png().toBuffer(),
    );
    pairs[index] = await sharp(await Promise.all(halves), { join: { across: 2 } })
      .png()
      .toBuffer();
  },
);

const first = heroIndex(pairs.length);
await sharp([...pairs.slice(first), ...pairs.slice(0, first)], { join: { animated: true } })
  .webp({ quality: 78, effort: 6, smartSubsample: true, delay: pairs.map(() => 150) })
  .toFile(samplePath('../../docs/images/spin.webp'));
