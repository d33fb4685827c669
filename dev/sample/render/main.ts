/** Renders the sample car: `npx tsx dev/sample/render/main.ts [lap] [cabin]`, about 12 CPU-minutes in all. */
import cluster from 'node:cluster';
import { mkdir, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { framePath, maskPath, samplePath } from '../paths.ts';
import { exterior } from './exterior.ts';
import { interior } from './interior.ts';
import { photograph } from './photograph.ts';
import { cabinPoses, closeupCamera, lapPoses } from './poses.ts';

const sets = process.argv.length > 2 ? process.argv.slice(2) : ['lap', 'cabin'];
const workerCount = Math.max(1, availableParallelism() - 1);

const shareOf = <Pose>(poses: Pose[]) =>
  [...poses.entries()].filter(([index]) => index % workerCount === cluster.worker!.id - 1);

async function renderLap() {
  const scene = exterior();
  if (cluster.worker!.id === 1)
    await photograph(scene, closeupCamera).photo.toFile(samplePath('closeup.jpg'));
  for (const [index, { camera }] of shareOf(lapPoses)) {
    const { photo, mask } = photograph(scene, camera);
    await photo.toFile(framePath('lap', index));
    await mask.toFile(maskPath(index));
  }
}

async function renderCabin() {
  const scene = interior();
  for (const [index, { camera, exposure }] of shareOf(cabinPoses)) {
    await photograph(scene, camera, exposure).photo.toFile(framePath('cabin', index));
  }
}

if (cluster.isPrimary) {
  await mkdir(samplePath('lap/masks'), { recursive: true });
  await mkdir(samplePath('cabin'), { recursive: true });
  const rounded = (_: string, value: unknown) =>
    typeof value === 'number' ? Number(value.toFixed(4)) : value;
  await writeFile(samplePath('lap/poses.json'), `${JSON.stringify(lapPoses, rounded, 2)}\n`);
  await writeFile(samplePath('cabin/poses.json'), `${JSON.stringify(cabinPoses, rounded, 2)}\n`);
  for (let worker = 0; worker < workerCount; worker++) cluster.fork();
} else {
  if (sets.includes('lap')) await renderLap();
  if (sets.includes('cabin')) await renderCabin();
  cluster.worker!.disconnect();
}
