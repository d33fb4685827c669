import { builtViewer, builtWebApp } from './builds.ts';
import { sampleMotion } from './sample-lap.ts';

/* Any suite makes these when it needs them. Making them first keeps that time out of the tests' limits. */

console.log('Building the viewer and the web app, and processing the sample car…');
await Promise.all([builtViewer(), builtWebApp(), sampleMotion()]);
