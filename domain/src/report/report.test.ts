import { expect, test } from 'vitest';
import { settleHotspot } from '../hotspot.ts';
import { MAX_HOTSPOTS } from '../limits.ts';
import { damageReportHtml } from './index.ts';

const vehicle = {
  vin: '1HGCM82633A004352',
  stockNo: 'A1',
  year: 2021,
  make: 'Honda',
  model: 'Accord',
  trim: null,
  color: null,
  mileage: 0,
  mileageUnit: 'km',
};
const picture = { src: 'data:image/jpeg;base64,FRAME', width: 4, height: 3 };

const finding = (fields) => ({
  hotspot: settleHotspot(
    { target: 'exterior', frameIndex: 0, x: 0.5, y: 0.5, type: 'damage', title: 'Dent', ...fields },
    36,
  ),
  picture,
  closeupSrc: null,
});
const report = (findings, dealershipName = 'Harbor Motors') =>
  damageReportHtml({ dealershipName, vehicle, date: new Date(2026, 2, 4), angleCount: 36, findings });

test('with no damage it says so, and still names the dealership, vehicle and date', () => {
  const html = report([finding({ type: 'feature', title: 'Sunroof' })]);
  for (const text of [
    'No damage was recorded',
    'Harbor Motors',
    '2021 Honda Accord',
    vehicle.vin,
    '0 km',
    'March 4, 2026',
  ])
    expect(html).toContain(text);
  expect(html).not.toContain('Sunroof');
});

test('findings are grouped by panel from the nose round, and numbered in that order', () => {
  const html = report([
    finding({ panel: 'Rear bumper', title: 'B' }),
    finding({ panel: 'Hood', title: 'A' }),
    finding({ panel: 'Rear bumper', title: 'C', severity: 'severe' }),
  ]);
  const headings = html.match(/<h[23]>.*?<\/h[23]>/g).map((heading) => heading.replace(/<.*?>/g, ''));
  expect(headings).toEqual(['Hood', '1 A Minor', 'Rear bumper', '2 B Minor', '3 C Severe']);
});

test('typed text stays text', () => {
  const typed = '<img src=x onerror="alert(1)">';
  expect(report([finding({ title: typed, note: typed })], typed)).not.toContain('<img');
});

test('a picture that many findings share is in the page once, and each number has its own place', () => {
  const html = report(Array.from({ length: MAX_HOTSPOTS }, () => finding({ panel: 'Hood' })));
  expect(html.split(picture.src)).toHaveLength(2);
  expect(new Set(html.match(/<circle [^>]*r="10.5"/g)).size).toBe(MAX_HOTSPOTS);
});

const inside = (yawDeg, pitchDeg, band?) => ({
  ...finding({ target: 'interior', yawDeg, pitchDeg, panel: 'Dashboard' }),
  picture: { ...picture, width: 2, height: 1, band },
});

test.each([
  [-28, 35, -30],
  [34, 35, -30],
  [0, 15, -15],
])('at pitch %d, an interior picture stays inside a band from %d to %d', (pitchDeg, topDeg, bottomDeg) => {
  const html = report([inside(0, pitchDeg, { topDeg, bottomDeg })]);
  const [top, height] = html
    .match(/<use [^>]* y="(.*?)" width=".*?" height="(.*?)"/)
    .slice(1)
    .map(Number);
  const pitchAt = (y) => 90 - ((y - top) / height) * 180;
  expect(pitchAt(0)).toBeLessThan(topDeg + 1e-6);
  expect(pitchAt(200)).toBeGreaterThan(bottomDeg - 1e-6);
  expect(pitchAt(Number(html.match(/class="ring" cx=".*?" cy="(.*?)"/)[1]))).toBeCloseTo(pitchDeg);
});

test("an interior finding's dot is on the side of its yaw, with the car's right at the top", () => {
  const dotY = (yawDeg) => Number(report([inside(yawDeg, -20)]).match(/cy="([\d.]+)" r="10.5"/)[1]);
  expect(dotY(-30)).toBeGreaterThan(dotY(0));
  expect(dotY(30)).toBeLessThan(dotY(0));
});
