import { execFileSync } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { landmarks, sampleLap } from '@lotlap/dev/sample/index';
import { getVideoSize, makeGif, makeVideo, renderTurn } from '@lotlap/imaging/video';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { median, times } from '../../imaging/src/raster/numbers.ts';
import { findTool } from '../support/needs.ts';
import { sampleMotion } from '../support/sample-lap.ts';
import { projectSpot } from './marker-error.ts';
import { loadSampleSpin } from './sample-spin.ts';

const { layout, spin } = await loadSampleSpin();
const motion = await sampleMotion();
const [width, height] = [640, 480];
const smallSpin = { ...spin, width, height, large: spin.small };

const getMeanDifference = (a, b) =>
  a.reduce((sum, value, index) => sum + Math.abs(value - b[index]), 0) / a.length;

/** The luma of 32 × 16 pixels around a point. */
function readPatch(picture, { x, y }) {
  const start = (Math.round(y * height) - 8) * width + Math.round(x * width) - 16;
  return times(32 * 16, (index) => picture[start + Math.floor(index / 32) * width + (index % 32)]);
}

/** How unlike `patch` the picture is at its best position within two pixels of `centre`. */
function getMatchError(picture, patch, centre) {
  const candidates = [-2, -1, 0, 1, 2].flatMap((dx) =>
    [-1, 0, 1].map((dy) => ({ x: centre.x + dx / width, y: centre.y + dy / height })),
  );
  return Math.min(...candidates.map((point) => getMeanDifference(readPatch(picture, point), patch)));
}

describe('an in-between', () => {
  const pictures = [];
  beforeAll(async () => {
    const pictureCounts = times(landmarks.rearPlate.frameIndex + 2, () => 2);
    for await (const picture of renderTurn(smallSpin, motion, { width, height }, pictureCounts))
      pictures.push(picture);
  });

  test.each(['frontPlate', 'rightFrontHub', 'rearPlate'])('shows one %s, halfway along its path', (name) => {
    const { frameIndex, point } = landmarks[name];
    const [first, between, second] = pictures.slice(2 * frameIndex);
    const from = projectSpot(layout, { frameIndex, point });
    const to = projectSpot(layout, { frameIndex: frameIndex + 1, point });
    const halfway = { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 };
    const expected = readPatch(first, from);
    const crossFade = first.map((value, index) => (value + second[index]) / 2);
    expect(getMatchError(between, expected, halfway)).toBeLessThan(
      getMatchError(crossFade, expected, halfway) / 2,
    );
  });
});

test('in-betweens leave the stripes of a backdrop where they are', async () => {
  const isLightColumn = (x) => x % 16 < 8;
  const stripes = Buffer.from(times(width * height, (index) => (isLightColumn(index % width) ? 255 : 0)));
  const backdrop = await sharp(stripes, { raw: { width, height, channels: 1 } })
    .png()
    .toBuffer();
  const large = async (index) => {
    const alpha = await sharp(await spin.mask(index))
      .toColourspace('b-w')
      .toBuffer();
    const car = await sharp(await spin.small(index))
      .joinChannel(alpha)
      .png()
      .toBuffer();
    return sharp(backdrop)
      .composite([{ input: car }])
      .jpeg({ quality: 100 })
      .toBuffer();
  };
  const stripedSpin = { ...smallSpin, large, backdrop: async () => backdrop };
  const pictures = [];
  for await (const picture of renderTurn(stripedSpin, motion, { width, height }, [2])) pictures.push(picture);

  const mask = await sharp(await spin.mask(0))
    .toColourspace('b-w')
    .raw()
    .toBuffer();
  const rowBelowCar = Math.floor(mask.findLastIndex(Boolean) / width) + 10;
  const luma = pictures[1].subarray(rowBelowCar * width, (rowBelowCar + 1) * width);
  expect([...luma].map((value) => value > 30)).toEqual(times(width, isLightColumn));
});

test('a GIF of 72 frames with a busy background has 36, lasts 6 s and stays under 5 MB', async () => {
  const gif = await makeGif({ ...spin, count: 72, large: (index) => readFile(sampleLap[index >> 1].path) });
  const { width, pages, delay, loop } = await sharp(gif).metadata();
  expect({ pages, loop, ms: delay.reduce((sum, ms) => sum + ms) }).toEqual({ pages: 36, loop: 0, ms: 6000 });
  expect(gif.length).toBeLessThan(5_000_000);
  expect(width).toBeGreaterThan(400);
  expect(width).toBeLessThanOrEqual(720);
});

test.each([
  ['4K', { width: 4032, height: 3024 }, { width: 2880, height: 2160 }],
  ['8K', { width: 1920, height: 1080 }, { width: 7680, height: 4320 }],
  ['HD', { width: 2001, height: 701 }, { width: 1920, height: 672 }],
])('the %s video of %o fits its screen with even sides', (resolution, size, expected) => {
  expect(getVideoSize(size, resolution)).toEqual(expected);
});

const ffmpeg = findTool('ffmpeg');

describe.skipIf(!ffmpeg)('a video', () => {
  const THUMBNAIL_BYTES = 80 * 60;
  let directory, thumbnails;

  const exportVideo = (name, overrides) =>
    makeVideo({
      spin: smallSpin,
      motion,
      resolution: 'HD',
      ffmpeg,
      outPath: join(directory, name),
      signal: new AbortController().signal,
      onProgress() {},
      ...overrides,
    });
  const decodeVideo = (args) =>
    execFileSync(ffmpeg, ['-v', 'error', '-i', join(directory, 'turn.mp4'), ...args.split(' ')]);

  beforeAll(async () => {
    directory = await mkdtemp(join(tmpdir(), 'lotlap-video-'));
    await exportVideo('turn.mp4');
    const bytes = decodeVideo('-s 80x60 -pix_fmt gray -f rawvideo -');
    thumbnails = times(bytes.length / THUMBNAIL_BYTES, (index) =>
      bytes.subarray(index * THUMBNAIL_BYTES, (index + 1) * THUMBNAIL_BYTES),
    );
  });
  afterAll(() => rm(directory, { recursive: true }));

  test('is 180 pictures of H.264 at 30 a second', () => {
    // Each packet lasts 512 ticks of 1/15360 s.
    expect(decodeVideo('-c copy -f framecrc -').toString()).toMatch(
      /#tb 0: 1\/15360[^]*h264[^]*1440x1080[^]*, +512,/,
    );
    expect(thumbnails).toHaveLength(180);
  });

  test('keeps a white background white', () => {
    expect(thumbnails[0][0]).toBeGreaterThan(252);
  });

  test('loops without a pause or a jump', () => {
    const changes = thumbnails.map((thumbnail, index) =>
      getMeanDifference(thumbnail, thumbnails.at(index - 1)),
    );
    expect(Math.min(...changes)).toBeGreaterThan(median(changes) / 4);
    expect(Math.max(...changes)).toBeLessThan(median(changes) * 2.5);
  });

  test('rejects with ffmpeg’s message when ffmpeg fails', async () => {
    await expect(exportVideo('missing/turn.mp4')).rejects.toThrow(/ffmpeg failed: .*No such file/s);
  });

  test('rejects with the storage error when a frame cannot be read', async () => {
    const large = (index) => (index < 2 ? spin.small(index) : Promise.reject(new Error('Storage is down')));
    await expect(exportVideo('unreadable.mp4', { spin: { ...smallSpin, large } })).rejects.toThrow(
      'Storage is down',
    );
  });

  test('stops when its signal is aborted', async () => {
    const controller = new AbortController();
    const overrides = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(exportVideo('aborted.mp4', overrides)).rejects.toThrow(/aborted/);
  });
});
