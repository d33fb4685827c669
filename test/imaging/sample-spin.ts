import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { FILES } from '../../server/src/media/files.ts';
import { framesIn } from '../../server/src/spins/finished.ts';
import { openFolderStorage } from '../../server/src/storage/folder.ts';
import { composedSampleSpin } from '../support/sample-lap.ts';

/** The sample car's finished spin: its layout, and readers for its frames. */
export async function loadSampleSpin() {
  const directory = await composedSampleSpin();
  const layout = JSON.parse(await readFile(join(directory, FILES.spinSize), 'utf8'));
  const { width, height, transforms } = layout;
  const storage = await openFolderStorage(directory);
  return {
    layout,
    spin: framesIn(storage, {
      bundle: '.',
      backgroundMode: 'white',
      width,
      height,
      count: transforms.length,
    }),
  };
}
