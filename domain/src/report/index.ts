import { type Html, markup } from '../html.ts';
import { formatMileage, SEVERITIES, SEVERITY_LABELS, vehicleTitle } from '../labels.ts';
import type { VehicleFacts } from '../vehicle.ts';
import { carDiagram } from './diagram.ts';
import { type Finding, groupByPanel } from './findings.ts';
import { pageFooters, REPORT_STYLE } from './style.ts';
import { panoramaWindow, photoWindow } from './window.ts';

export { type Finding, groupByPanel, panoramaWindow };

export type DamageReport = {
  dealershipName: string;
  vehicle: VehicleFacts;
  date: Date;
  angleCount: number;
  findings: Finding[];
};

type Numbered = Finding & { number: number };

const MAX_NOTE_LINES = 15;
const BOX = { width: 300, height: 200 };
const VIEWS = [
  'Front',
  'Front right',
  'Right side',
  'Rear right',
  'Rear',
  'Rear left',
  'Left side',
  'Front left',
];

/** The side of the car that an exterior frame shows. */
export const viewName = (index: number, angleCount: number) =>
  VIEWS[Math.round((index * VIEWS.length) / angleCount) % VIEWS.length]!;

/** Holds each distinct picture once, however many findings show it. */
function pictureShelf() {
  const ids = new Map<string, string>();
  const images: Html[] = [];
  const show = (src: string, width: number, height: number, x = 0, y = 0) => {
    if (!ids.has(src)) {
      ids.set(src, `picture-${ids.size}`);
      images.push(
        markup`<symbol id="${ids.get(src)}"><image width="100%" height="100%" href="${src}"/></symbol>`,
      );
    }
    return markup`<use href="#${ids.get(src)}" x="${x}" y="${y}" width="${width}" height="${height}"/>`;
  };
  return { images, show };
}
type Shelf = ReturnType<typeof pictureShelf>;

const figure = (caption: string, content: Html) =>
  markup`<figure><svg viewBox="0 0 ${BOX.width} ${BOX.height}" role="img" aria-label="${caption}">${content}</svg><figcaption>${caption}</figcaption></figure>`;

function markedPicture({ hotspot, picture, number }: Numbered, angleCount: number, shelf: Shelf) {
  if (!picture) return null;
  const inside = hotspot.target === 'interior';
  const { width, height, top, lefts, spot } = inside
    ? panoramaWindow(hotspot, BOX, picture.band)
    : photoWindow(hotspot, BOX, picture);
  const { x, y } = spot;
  const badgeX = x + (x > BOX.width - 32 ? -18 : 18);
  const badgeY = y + (y < 32 ? 18 : -18);
  return figure(
    inside ? 'Interior' : viewName(hotspot.frameIndex ?? 0, angleCount),
    markup`${lefts.map((start) => shelf.show(picture.src, width, height, start, top))}
      <g class="pin ${hotspot.severity}">
        <circle class="halo" cx="${x}" cy="${y}" r="14"/><circle class="ring" cx="${x}" cy="${y}" r="14"/>
        <circle cx="${badgeX}" cy="${badgeY}" r="10"/><text x="${badgeX}" y="${badgeY + 3.8}">${number}</text>
      </g>`,
  );
}

/** A note of very many short lines runs on, so that its finding still fits a page. */
const printable = (note: string) =>
  note.split('\n').length > MAX_NOTE_LINES ? note.replace(/\s+/g, ' ') : note;

function findingBody(finding: Numbered, angleCount: number, shelf: Shelf) {
  const { title, note, severity } = finding.hotspot;
  return markup`
    <h3><span class="tag ${severity}">${finding.number}</span> <bdi>${title}</bdi> <span class="tag ${severity}">${severity && SEVERITY_LABELS[severity]}</span></h3>
    ${note && markup`<p dir="auto">${printable(note)}</p>`}
    <div class="photos">
      ${markedPicture(finding, angleCount, shelf)}
      ${finding.closeupSrc && figure('Close-up', shelf.show(finding.closeupSrc, BOX.width, BOX.height))}
    </div>`;
}

function facts({ vin, stockNo, color, mileage, mileageUnit }: VehicleFacts) {
  const rows = {
    VIN: vin,
    'Stock number': stockNo,
    Color: color,
    Mileage: mileage === null ? null : formatMileage(mileage, mileageUnit),
  };
  return Object.entries(rows).map(
    ([name, value]) => value && markup`<div><dt>${name}</dt><dd dir="auto">${value}</dd></div>`,
  );
}

function tally(findings: Finding[]) {
  if (findings.length === 0) return markup`<b>No damage was recorded</b>`;
  const tags = SEVERITIES.map((severity) => {
    const count = findings.filter(({ hotspot }) => hotspot.severity === severity).length;
    return count > 0 && markup` <span class="tag ${severity}">${count} ${severity}</span>`;
  });
  return markup`<b>${findings.length} ${findings.length === 1 ? 'finding' : 'findings'}</b>${tags}`;
}

/** One self-contained page, with no script and no outside address, for a phone or Chromium to print. */
export function damageReportHtml({ dealershipName, vehicle, date, angleCount, findings }: DamageReport) {
  const groups = groupByPanel(findings);
  const shelf = pictureShelf();
  // A panel's heading sits inside its first finding, so that no page ends on it.
  const articles = groups.flatMap(({ panel, items }) =>
    items.map(
      (finding, at) =>
        markup`<article>${at === 0 && markup`<h2>${panel}</h2>`}${findingBody(finding, angleCount, shelf)}</article>`,
    ),
  );
  const day = date.toLocaleDateString('en-US', { year: 'numeric', month: 'long', day: 'numeric' });
  return markup`<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Damage report: ${vehicleTitle(vehicle)}</title>
  <style>${REPORT_STYLE}${pageFooters(vehicle.vin)}</style>
</head>
<body>
  <svg class="pictures" aria-hidden="true">${shelf.images}</svg>
  <header><b dir="auto">${dealershipName}</b><span>Damage report · ${day}</span></header>
  <h1>${vehicleTitle(vehicle)} ${vehicle.trim}</h1>
  <dl>${facts(vehicle)}</dl>
  <section class="overview"><p>${tally(groups.flatMap((group) => group.items))}</p>${carDiagram(groups)}</section>
  ${articles}
  <footer>This report lists the visible damage that <bdi>${dealershipName}</bdi> had recorded by ${day}. It is not a mechanical inspection. Left and right are the driver's.</footer>
</body>
</html>`.markup;
}
