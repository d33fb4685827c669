import { damageReportHtml, type Finding } from '@lotlap/domain';
import type { Printer } from '@/device/types';
import type { LotVehicle } from '@/sync/lot';
import type { PhotoLibrary } from '@/sync/photoLibrary';
import { pictureOfPlace, type PictureSource } from './frames';

/** Prints on the device, so it works offline. `lacking` counts the findings with a picture that it could not get. */
export async function printReport(
  vehicle: LotVehicle,
  dealershipName: string,
  library: PhotoLibrary,
  printer: Printer,
) {
  const inlined = new Map<string, string | null>();
  async function inline({ photoKey, url }: PictureSource) {
    const uri = (photoKey && (await library.preview(photoKey))) || url;
    if (!uri) return null;
    if (!inlined.has(uri)) inlined.set(uri, await printer.inline(uri).catch(() => null));
    return inlined.get(uri) ?? null;
  }

  const findings: Finding[] = [];
  for (const hotspot of vehicle.hotspots.filter(({ type }) => type === 'damage')) {
    const place = pictureOfPlace(vehicle, hotspot);
    const src = place && (await inline(place));
    const closeupSrc = await inline({ photoKey: hotspot.photoKey, url: hotspot.photoUrl });
    findings.push({ hotspot, picture: place && src ? { ...place, src } : null, closeupSrc });
  }
  const html = damageReportHtml({
    dealershipName,
    vehicle,
    date: new Date(),
    angleCount: vehicle.angleCount,
    findings,
  });
  const lacking = findings.filter(
    ({ hotspot, picture, closeupSrc }) => !picture || (hotspot.photoKey && !closeupSrc),
  );
  return { uri: await printer.print(html), lacking: lacking.length };
}
