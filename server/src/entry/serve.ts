import { existsSync } from 'node:fs';
import { Refusal } from '@lotlap/domain';
import { startApi } from '../http/api.ts';
import { missingTools } from '../renders/tools.ts';
import { readSettings } from '../settings.ts';
import { openServices, requireModels } from './open.ts';
import { drainOnSignal, main } from './process.ts';
import { superviseWorker } from './supervise.ts';

main(async () => {
  const settings = readSettings(process.env);
  if (settings.WORKERS > 0) requireModels(settings);
  const services = await openServices(settings);
  if (!existsSync(settings.VIEWER_DIR))
    throw new Refusal('unavailable', 'The viewer is not built. Run `npm run build` first.');

  const api = await startApi(services);
  const workers = Array.from({ length: settings.WORKERS }, () => superviseWorker());
  if (workers.length > 0) for (const warning of missingTools(settings)) services.log.warn(warning);
  drainOnSignal(() => Promise.all([api, ...workers].map((part) => part.stop())));
});
