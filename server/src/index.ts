/* What another entry point needs to put a server together. */
export { connectDatabase } from './db/connect.ts';
export { addDealership } from './dealerships/add-dealership.ts';
export { openServices } from './entry/open.ts';
export { drainOnSignal, main } from './entry/process.ts';
export { runWorker } from './entry/run-worker.ts';
export { superviseWorker } from './entry/supervise.ts';
export { startApi } from './http/api.ts';
export { createOutboundPolicy } from './outbound/policy.ts';
export { missingTools } from './renders/tools.ts';
export type { Services } from './services.ts';
export { readSettings } from './settings.ts';
