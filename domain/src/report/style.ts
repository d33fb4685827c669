import { Html } from '../html.ts';

const TYPEFACES = "-apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif";

export const REPORT_STYLE = new Html(`
@page { margin: 14mm; }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; color: #111; font: 10.5pt/1.4 ${TYPEFACES}; overflow-wrap: anywhere; }
h1, h2, h3, p, dl, dd, figure { margin: 0; }
header { display: flex; justify-content: space-between; align-items: baseline; gap: 24pt; padding-bottom: 8pt; border-bottom: 2pt solid #23837b; }
header b { font-size: 14pt; }
header span { flex: none; color: #5a5a5a; }
h1 { margin-top: 16pt; font-size: 21pt; line-height: 1.2; }
dl { display: flex; flex-wrap: wrap; gap: 6pt 28pt; margin: 10pt 0 14pt; }
dt, figcaption { color: #5a5a5a; font-size: 8.5pt; }
dd { font-weight: 600; }
.overview { padding: 10pt 14pt; border: 1px solid #d0d0d0; border-radius: 8pt; break-inside: avoid; }
.overview p { display: flex; align-items: center; gap: 6pt; }
.overview b { flex: 1; font-size: 12pt; }
.diagram { display: block; width: 82%; margin: 8pt auto 0; }
.car { fill: none; stroke: #898989; stroke-width: 1.4; stroke-linejoin: round; }
.body { fill: #f7f7f7; } .glass { fill: #dfe8e8; } .tire { fill: #414141; stroke: none; }
svg text { text-anchor: middle; font-size: 10.5px; font-weight: 700; }
.side { fill: #717171; }
.minor { --fill: #5a5a5a; } .moderate { --fill: #a06403; } .severe { --fill: #cd1515; }
.pin circle { fill: var(--fill); stroke: #fff; stroke-width: 1.2; } .pin text { fill: #fff; }
.pin .ring { fill: none; stroke: var(--fill); stroke-width: 2; } .pin .halo { fill: none; stroke-width: 4.5; }
.tag { flex: none; padding: 1.5pt 7pt; border-radius: 10pt; background: var(--fill); color: #fff; font-size: 9pt; font-weight: 700; }
article { padding-top: 10pt; break-inside: avoid; }
h2 { margin: 6pt 0 8pt; padding-bottom: 3pt; border-bottom: 1px solid #d0d0d0; color: #007a7a; font-size: 13pt; }
h3 { display: flex; align-items: baseline; gap: 7pt; font-size: 11.5pt; }
h3 bdi { flex: 1; text-align: left; }
article p { margin-top: 3pt; color: #2a2a2a; white-space: pre-line; }
.photos { display: flex; gap: 2%; margin-top: 6pt; }
figure { width: 49%; }
figure svg { display: block; width: 100%; border-radius: 5pt; background: #f7f7f7; }
.pictures { position: absolute; width: 0; height: 0; }
footer { margin-top: 16pt; color: #5a5a5a; font-size: 8.5pt; }
`);

const FOOTER = `color: #5a5a5a; font: 8.5pt ${TYPEFACES};`;

/** A printer without margin boxes leaves these out. Nothing but letters and digits enters the CSS. */
export const pageFooters = (vin: string) =>
  new Html(`@page {
  @bottom-left { content: 'VIN ${vin.replace(/[^A-Z0-9]/gi, '')}'; ${FOOTER} }
  @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); ${FOOTER} }
}`);
