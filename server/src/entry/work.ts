import { missingTools } from '../renders/tools.ts';
import { readSettings } from '../settings.ts';
import { openStores, requireModels } from './open.ts';
import { drainOnSignal, main } from './process.ts';
import { superviseWorker } from './supervise.ts';

main(async () => {
  // What is wrong from the start is said once here, rather than by a worker that restarts for ever.
  const settings = readSettings(process.env);
  await requireModels(settings);
  await (await openStores(settings)).db.$client.end();
  for (const warning of missingTools(settings)) console.warn(`${warning}.`);

  drainOnSignal(superviseWorker().stop);
});
