export * from './accounts.ts';
export * from './integrations.ts';
export * from './jobs.ts';
export * from './media.ts';
export * from './outputs.ts';
export * from './pictures.ts';
export * from './vehicles.ts';
