import { startApi } from '../http/api.ts';
import { missingTools } from '../renders/tools.ts';
import { readSettings } from '../settings.ts';
import { openServices, requireModels, requireViewerBuild } from './open.ts';
import { drainOnSignal, main } from './process.ts';
import { superviseWorker } from './supervise.ts';

main(async () => {
  const settings = readSettings(process.env);
  if (settings.WORKERS > 0) await requireModels(settings);
  requireViewerBuild(settings);
  const services = await openServices(settings);

  const api = await startApi(services);
  const workers = Array.from({ length: settings.WORKERS }, () => superviseWorker());
  if (workers.length > 0) for (const warning of missingTools(settings)) services.log.warn(warning);
  drainOnSignal(() => Promise.all([api, ...workers].map((part) => part.stop())));
});
