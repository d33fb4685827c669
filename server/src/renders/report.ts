import { damageReportHtml } from '@lotlap/domain';
import { uprightJpeg } from '@lotlap/imaging/intake';
import type { HotspotRow, VehicleRow } from '../db/schema/index.ts';
import { getDealership } from '../dealerships/dealerships.ts';
import { presentHotspot } from '../hotspots/hotspots.ts';
import { FILES, keyOf } from '../media/files.ts';
import type { Needs, Stores } from '../services.ts';
import { readParts } from '../vehicles/parts.ts';
import { requireTool } from './tools.ts';

const PRINTED_PHOTO_PX = 1000;
const PRINTED_PANORAMA_PX = 4096;

async function reportHtml({ db, storage }: Stores, vehicle: VehicleRow) {
  const { frames, panorama, hotspots } = await readParts(db, vehicle.id);

  const inlined = new Map<string, { src: string; width: number; height: number }>();
  async function inline(bundle: string | null | undefined, file: string, maxSide = PRINTED_PHOTO_PX) {
    if (!bundle) return null;
    if (!inlined.has(bundle)) {
      const { data, width, height } = await uprightJpeg(await storage.read(keyOf(bundle, file)), maxSide);
      inlined.set(bundle, { src: `data:image/jpeg;base64,${data.toString('base64')}`, width, height });
    }
    return inlined.get(bundle)!;
  }
  const pictureOf = ({ target, frameIndex }: HotspotRow) =>
    target === 'interior'
      ? inline(panorama?.pictureBundle, FILES.smallPicture, PRINTED_PANORAMA_PX)
      : inline(
          frames.find(({ kind, index }) => kind === target && index === frameIndex)?.photoBundle,
          FILES.original,
        );

  const findings = [];
  for (const row of hotspots.filter(({ type }) => type === 'damage')) {
    const picture = await pictureOf(row);
    const band = row.target === 'interior' ? panorama?.shape?.band : undefined;
    findings.push({
      hotspot: presentHotspot({ media: keyOf }, row),
      picture: picture && { ...picture, band },
      closeupSrc: (await inline(row.photoBundle, FILES.picture))?.src ?? null,
    });
  }
  const { name } = await getDealership(db, vehicle.dealershipId);
  return damageReportHtml({
    dealershipName: name,
    vehicle,
    date: new Date(),
    angleCount: vehicle.angleCount,
    findings,
  });
}

export async function printReport(
  services: Needs<'db' | 'storage' | 'settings'>,
  vehicle: VehicleRow,
  signal: AbortSignal,
) {
  const executablePath = requireTool(services.settings, 'chromium');
  const html = await reportHtml(services, vehicle);
  // Loaded here because it takes a second, and most processes never print.
  const { chromium } = await import('playwright-core');
  const browser = await chromium.launch({
    executablePath,
    args: ['--disable-gpu'],
    handleSIGHUP: false,
    handleSIGINT: false,
    handleSIGTERM: false,
  });
  // `page.pdf()` has no timeout. Closing the browser makes it reject.
  signal.addEventListener('abort', () => void browser.close().catch(() => {}));
  try {
    signal.throwIfAborted();
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html, { timeout: 120_000 });
    return await page.pdf({ preferCSSPageSize: true, printBackground: true });
  } finally {
    await browser.close();
  }
}
