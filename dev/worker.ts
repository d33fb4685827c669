import { main, runWorker } from '@lotlap/server';
import { openDevServices } from './services.ts';

main(async () => runWorker(await openDevServices(process.env)));
