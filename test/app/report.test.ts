import { readFile } from 'node:fs/promises';
import { sampleCloseupPath, sampleLap } from '@lotlap/dev/sample/index';
import { damageReportHtml, SEVERITIES, settleHotspot } from '@lotlap/domain';
import { extractText } from 'unpdf';
import { expect, onTestFinished, test } from 'vitest';
import { launchBrowser } from '../support/browser.ts';
import { newCar } from '../support/seed.ts';

const inline = async (path) => `data:image/jpeg;base64,${await readFile(path, 'base64')}`;

test('forty findings with long and non-Latin notes each print whole on one page', async () => {
  const picture = { src: await inline(sampleLap[9].path), width: 1600, height: 1200 };
  const closeupSrc = await inline(sampleCloseupPath);
  const notes = [
    'Глубокая царапина. '.repeat(25),
    'W'.repeat(480),
    'Βαθούλωμα στην πόρτα',
    'x\n'.repeat(240),
  ];
  const findings = Array.from({ length: 40 }, (_, n) => {
    const place = { target: 'exterior', frameIndex: n % 36, x: (n % 10) / 9, y: 0.3 + (n % 4) / 8 };
    const words = { title: `Finding-${n}.`, note: `${notes[n % 4]} End-${n}.`, severity: SEVERITIES[n % 3] };
    return { hotspot: settleHotspot({ type: 'damage', ...place, ...words }, 36), picture, closeupSrc };
  });
  const vehicle = { ...newCar(), trim: null, color: null, mileage: null };
  const html = damageReportHtml({
    dealershipName: 'Автосалон Север',
    vehicle,
    date: new Date(),
    angleCount: 36,
    findings,
  });

  const browser = await launchBrowser();
  onTestFinished(() => browser.close());
  const page = await browser.newPage();
  await page.setContent(html);
  const pdf = await page.pdf();
  const pages = (await extractText(new Uint8Array(pdf))).text.map((text) => text.replace(/\s/g, ''));

  expect(pages[0]).toContain('АвтосалонСевер');
  for (const [at, text] of pages.entries()) {
    expect(text).toContain(`VIN${vehicle.vin}`);
    expect(text).toContain(`Page${at + 1}of${pages.length}`);
  }
  for (let n = 0; n < 40; n++)
    expect(pages.find((text) => text.includes(`Finding-${n}.`))).toContain(`End-${n}.`);
  expect(pdf.length).toBeLessThan(2_000_000);
});
