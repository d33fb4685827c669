// The functions that run in worker threads.
export { adjustCameras } from './adjust.ts';
export { measureExposureRatios } from './exposure.ts';
export { linkPair } from './link.ts';
export { loadFrame } from './load.ts';
export { paintSector } from './render.ts';
export { estimateSteps } from './rough.ts';
export { cutSeam } from './seam.ts';
export { makeSector } from './sector.ts';
