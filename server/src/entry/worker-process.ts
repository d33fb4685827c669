import { readSettings } from '../settings.ts';
import { openServices } from './open.ts';
import { main } from './process.ts';
import { runWorker } from './run-worker.ts';

main(async () => runWorker(await openServices(readSettings(process.env))));
