import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { unpackModels } from '@lotlap/dev/models/unpack';
import { sampleLap } from '@lotlap/dev/sample/index';
import { analyseFrame, type FrameFacts } from '@lotlap/imaging/cutout';
import { measureMotion } from '@lotlap/imaging/motion';
import { composeSpin } from '@lotlap/imaging/spin';
import { FILES } from '../../server/src/media/files.ts';
import { framesIn } from '../../server/src/spins/finished.ts';
import { openFolderStorage } from '../../server/src/storage/folder.ts';
import { prepared } from './prepared.ts';

const SOURCES = ['dev/sample/lap', ...['cutout', 'intake', 'raster'].map((area) => `imaging/src/${area}`)];

/** The sample car's 36 frames as `LapFrame`s, cut out by the real models once for every suite. */
export async function analysedSampleLap() {
  const folder = await prepared('analysis', SOURCES, async (out) => {
    const models = await unpackModels();
    await Promise.all(
      sampleLap.map(async ({ index, path }) => {
        const { facts, preview, cutout } = await analyseFrame(await readFile(path), models);
        await writeFile(join(out, `${index}.json`), JSON.stringify(facts));
        await writeFile(join(out, `${index}.preview`), preview);
        await writeFile(join(out, `${index}.cutout`), cutout);
      }),
    );
  });
  return Promise.all(
    sampleLap.map(async ({ index, path, sensor }) => ({
      facts: JSON.parse(await readFile(join(folder, `${index}.json`), 'utf8')) as FrameFacts,
      pitchDeg: sensor.pitchDeg,
      rollDeg: sensor.rollDeg,
      photo: () => readFile(path),
      cutout: () => readFile(join(folder, `${index}.cutout`)),
      preview: () => readFile(join(folder, `${index}.preview`)),
    })),
  );
}

/** The folder of the sample car's finished spin, aligned on white. */
export async function composedSampleSpin() {
  const frames = await analysedSampleLap();
  return prepared('spin', [...SOURCES, 'imaging/src/spin'], async (out) => {
    const lap = { frames, backgroundMode: 'white', aligned: true, crop: null, backdrop: null } as const;
    const { layout, backdrop } = await composeSpin(lap, async (index, pictures) => {
      for (const size of ['master', 'large', 'small', 'mask'] as const)
        await writeFile(join(out, FILES[size](index)), pictures[size]);
    });
    await writeFile(join(out, FILES.backdrop), backdrop!);
    await writeFile(join(out, FILES.spinSize), JSON.stringify(layout));
  });
}

/** What `measureMotion` makes of that spin. */
export async function sampleMotion() {
  const spin = await composedSampleSpin();
  const folder = await prepared(
    'motion',
    [...SOURCES, 'imaging/src/spin', 'imaging/src/motion'],
    async (out) => {
      const { width, height } = JSON.parse(await readFile(join(spin, FILES.spinSize), 'utf8'));
      const frames = framesIn(await openFolderStorage(spin), {
        bundle: '.',
        backgroundMode: 'white',
        width,
        height,
        count: sampleLap.length,
      });
      await writeFile(join(out, FILES.motion), await measureMotion(frames));
    },
  );
  return readFile(join(folder, FILES.motion));
}
