import {
  formatMileage,
  HERO_HEADING_DEG,
  heroIndex,
  Html,
  type Manifest,
  markup,
  nearestIndex,
  type VehicleFacts,
  vehicleTitle,
} from '@lotlap/domain';

const mileageOf = ({ mileage, mileageUnit }: VehicleFacts) =>
  mileage !== null && formatMileage(mileage, mileageUnit);

const summaryOf = (vehicle: VehicleFacts) =>
  [vehicle.trim, vehicle.color, mileageOf(vehicle)].filter(Boolean).join(' · ');

/** Without a `<`, no text in the manifest can end the script element that holds it. */
const inlined = (manifest: Manifest) => new Html(JSON.stringify(manifest).replaceAll('<', '\\u003c'));

/** With the first picture these make a coarse turn, so the car can be dragged as soon as the script arrives. */
function quarterTurns({ frames }: Manifest['spin']) {
  return [90, 180, 270].map((turnDeg) => {
    const { smallUrl } = frames[nearestIndex(HERO_HEADING_DEG + turnDeg, frames.length)]!;
    return markup`<link rel="preload" as="fetch" crossorigin href="${smallUrl}">`;
  });
}

/** The title, link previews and oEmbed discovery. */
export function tourHead({ url, vehicle, dealership, spin }: Manifest, publicUrl: string) {
  const title = vehicleTitle(vehicle);
  const description = [summaryOf(vehicle), `360° tour from ${dealership.name}`].filter(Boolean).join('. ');
  return markup`${quarterTurns(spin)}
<title>${title} · ${dealership.name}</title>
<meta name="description" content="${description}">
<meta property="og:type" content="website">
<meta property="og:site_name" content="${dealership.name}">
<meta property="og:title" content="${title}">
<meta property="og:description" content="${description}">
<meta property="og:url" content="${url}">
<meta property="og:image" content="${spin.posterUrl}">
<meta property="og:image:alt" content="${title}">
<meta name="twitter:card" content="summary_large_image">
<link rel="canonical" href="${url}">
<link rel="alternate" type="application/json+oembed" href="${publicUrl}/oembed?url=${encodeURIComponent(url)}" title="${title}">`;
}

/** What shows before the viewer's script runs, or without it. viewer/src/tour.ts builds on these classes. */
export function tourBody(manifest: Manifest) {
  const { vehicle, dealership, spin } = manifest;
  const title = vehicleTitle(vehicle);
  const summary = summaryOf(vehicle);
  const facts = Object.entries({
    Mileage: mileageOf(vehicle),
    Trim: vehicle.trim,
    Color: vehicle.color,
    'Stock number': vehicle.stockNo,
    VIN: vehicle.vin,
  });
  return markup`<main class="tour">
<header class="title"><p class="dealer">${dealership.name}</p><h1>${title}</h1>${summary && markup`<p>${summary}</p>`}</header>
<div class="stage"><img class="poster" src="${spin.frames[heroIndex(spin.frames.length)]!.smallUrl}" width="${spin.width}" height="${spin.height}" alt="${title}" fetchpriority="high"></div>
<section class="details" aria-label="About this vehicle" tabindex="0">
<section class="facts"><h2>Details</h2><dl>${facts.map(([name, value]) => value && markup`<div><dt>${name}</dt><dd>${value}</dd></div>`)}</dl></section>
</section>
</main>
<script type="application/json" id="manifest">${inlined(manifest)}</script>`;
}
