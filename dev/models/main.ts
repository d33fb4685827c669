import { unpackModels } from './unpack.ts';

console.log(`The models are in ${await unpackModels()}`);
