import { stat, writeFile } from 'node:fs/promises';
import type { RenderFormat, VideoResolution } from '@lotlap/domain';
import { makeGif, makeVideo } from '@lotlap/imaging/video';
import { and, eq, inArray } from 'drizzle-orm';
import { type RenderRow, renders, type VehicleRow } from '../db/schema/index.ts';
import { type Job, requireCurrent, Superseded } from '../jobs/queue.ts';
import { withVehicleBundle } from '../media/bundles.ts';
import { keyOf } from '../media/files.ts';
import { withScratchFile } from '../media/scratch.ts';
import type { Services } from '../services.ts';
import { framesIn } from '../spins/finished.ts';
import { motionOf } from '../spins/motion.ts';
import { OUTPUT_TYPES } from './outputs.ts';
import { findRender } from './renders.ts';
import { printReport } from './report.ts';
import { tilesManifest } from './tiles.ts';
import { requireTool } from './tools.ts';

type Task = {
  render: RenderRow;
  vehicle: VehicleRow;
  outPath: string;
  signal: AbortSignal;
  onProgress(fraction: number): void;
};

const MAKERS: Record<RenderFormat, (services: Services, task: Task) => Promise<void>> = {
  mp4: async (services, { render, vehicle, ...output }) =>
    makeVideo({
      ffmpeg: requireTool(services.settings, 'ffmpeg'),
      spin: framesIn(services.storage, render.spin!),
      motion: await motionOf(services, vehicle, render.spin!),
      resolution: render.resolution as VideoResolution,
      ...output,
    }),
  gif: async ({ storage }, { render, outPath }) =>
    writeFile(outPath, await makeGif(framesIn(storage, render.spin!))),
  tiles: (_services, { render, vehicle, outPath }) =>
    writeFile(outPath, JSON.stringify(tilesManifest(keyOf, render, vehicle))),
  pdf: async (services, { vehicle, outPath, signal }) =>
    writeFile(outPath, await printReport(services, vehicle, signal)),
};

const unfinished = (id: string) => and(eq(renders.id, id), inArray(renders.state, ['queued', 'running']));

export const renderJob: Job<'render_video' | 'render_file'> = {
  async run(services, { renderId }, timeLimit) {
    const { db } = services;
    const update = (changes: Partial<RenderRow>) =>
      requireCurrent(
        db.update(renders).set(changes).where(unfinished(renderId)).returning({ id: renders.id }),
      );
    await update({ state: 'running', progress: 0 });
    const { render, vehicle } = await requireCurrent(findRender(db, renderId));

    // Reporting progress is also how a long export learns that its vehicle was deleted.
    const deleted = new AbortController();
    let progress = 0;
    const reporting = setInterval(
      () => update({ progress }).catch((error) => error instanceof Superseded && deleted.abort(error)),
      1000,
    );
    const signal = AbortSignal.any([timeLimit, deleted.signal]);

    const { file } = OUTPUT_TYPES[render.format];
    await withScratchFile(file, async (outPath) => {
      await MAKERS[render.format](services, {
        render,
        vehicle,
        outPath,
        signal,
        onProgress: (fraction) => (progress = fraction),
      });
      await withVehicleBundle(services, vehicle, async (bundle) => {
        await bundle.put(file, { path: outPath });
        await update({
          state: 'done',
          progress: 1,
          outputBundle: bundle.id,
          bytes: (await stat(outPath)).size,
        });
      });
    }).finally(() => clearInterval(reporting));
  },

  async giveUp({ db }, { renderId }, error) {
    await db.update(renders).set({ state: 'failed', error }).where(unfinished(renderId));
  },
};
