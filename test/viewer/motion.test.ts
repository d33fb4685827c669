import { execFileSync } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { landmarks, project, sampleLap, sight } from '@lotlap/dev/sample/index';
import { mapPoint, wrap } from '@lotlap/domain';
import { followPoints, measureMotion } from '@lotlap/imaging/motion';
import { makeGif, makeVideo, picturesOfTurn } from '@lotlap/imaging/video';
import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import { FILES } from '../../server/src/media/files.ts';
import { findTool } from '../support/needs.ts';
import { composedSampleSpin, sampleMotion } from '../support/sample-lap.ts';

const folder = await composedSampleSpin();
const { transforms, ...size } = JSON.parse(await readFile(join(folder, FILES.spinSize), 'utf8'));
const stored = (kind) => (index) => readFile(join(folder, FILES[kind](index)));
const spin = {
  ...size,
  count: 36,
  small: stored('small'),
  mask: stored('mask'),
  large: stored('large'),
  master: stored('master'),
};
const motion = await sampleMotion();

const shown = (frameIndex, point) => ({
  frameIndex,
  ...mapPoint(transforms[frameIndex], project(sampleLap[frameIndex].camera, point)),
});
const difference = (a, b) => a.reduce((sum, value, at) => sum + Math.abs(value - b[at]), 0) / a.length;

describe('a hotspot', () => {
  // The hood is seen at a slant of 7°, where a centimetre of height is eight of distance.
  const LIMITS = { hood: 0.035 };
  const carLength = shown(9, landmarks.frontBadge.point).x - shown(9, landmarks.rearPlate.point).x;

  test.each(Object.entries(landmarks))(
    'on the %s rides on its spot for 40° either way',
    async (name, { frameIndex, point }) => {
      const [track] = await followPoints(motion, [shown(frameIndex, point)]);
      for (let apart = -4; apart <= 4; apart++) {
        const truth = shown(wrap(frameIndex + apart, 36), point);
        const marker = track.find((each) => each.frameIndex === truth.frameIndex);
        expect(
          Math.hypot(marker.x - truth.x, ((marker.y - truth.y) * size.height) / size.width) / carLength,
        ).toBeLessThan(LIMITS[name] ?? 0.015);
      }
    },
  );

  test('is gone within a frame of its spot turning out of sight', async () => {
    const spots = Object.values(landmarks);
    const tracks = await followPoints(
      motion,
      spots.map(({ frameIndex, point }) => shown(frameIndex, point)),
    );
    // From the side, the fender hides the hood by a few millimetres.
    const above = ({ point }) => ({ ...point, y: point.y + 0.02 });
    const farSide = tracks.flatMap((track, at) =>
      track.filter(({ frameIndex }) =>
        [-1, 0, 1].every((by) => !sight(sampleLap[wrap(frameIndex + by, 36)].camera, above(spots[at]))),
      ),
    );
    expect(farSide).toEqual([]);
  });

  test('beside the car stays in its own frame', async () => {
    const sky = { frameIndex: 3, x: 0.05, y: 0.05 };
    expect(await followPoints(motion, [sky])).toEqual([[sky]]);
  });
});

const [width, height] = [640, 480];
const pictures = [];
for await (const picture of picturesOfTurn(spin, motion, { width, height }, 72)) {
  if (pictures.push(picture) > 40) break;
}

test.each(['frontPlate', 'rightFrontHub', 'rearPlate'])(
  'an in-between shows one %s, halfway along its path',
  async (name) => {
    const { frameIndex, point } = landmarks[name];
    const [first, between, second] = pictures.slice(2 * frameIndex);
    const [from, to] = [shown(frameIndex, point), shown(frameIndex + 1, point)];
    const patch = (picture, { x, y }) =>
      Array.from(
        { length: 32 * 16 },
        (_, at) =>
          picture[(Math.round(y * height) + (at >> 5) - 8) * width + Math.round(x * width) + (at % 32) - 16],
      );
    const nearHalfway = [-2, -1, 0, 1, 2].flatMap((across) =>
      [-1, 0, 1].map((down) => ({
        x: (from.x + to.x) / 2 + across / width,
        y: (from.y + to.y) / 2 + down / height,
      })),
    );
    const unlikeness = (picture) =>
      Math.min(...nearHalfway.map((at) => difference(patch(picture, at), patch(first, from))));
    expect(unlikeness(between)).toBeLessThan(
      unlikeness(first.map((value, at) => (value + second[at]) / 2)) / 2,
    );
  },
);

test('a spin with no car in it still has motion to follow', async () => {
  const plain = (background) => () =>
    sharp({ create: { width: 64, height: 20, channels: 3, background } })
      .png()
      .toBuffer();
  const empty = await measureMotion({
    width: 64,
    height: 20,
    count: 4,
    small: plain('#fff'),
    mask: plain('#000'),
  });
  const anchor = { frameIndex: 1, x: 0.5, y: 0.5 };
  expect(await followPoints(empty, [anchor])).toEqual([[anchor]]);
});

test('a GIF of 72 frames with a busy background has 36, lasts 6 s and stays under 5 MB', async () => {
  const gif = await makeGif({ ...size, count: 72, large: (index) => readFile(sampleLap[index >> 1].path) });
  const { width, pages, delay, loop } = await sharp(gif).metadata();
  expect({ pages, loop, ms: delay.reduce((sum, ms) => sum + ms) }).toEqual({ pages: 36, loop: 0, ms: 6000 });
  expect(gif.length).toBeLessThan(5_000_000);
  expect(width).toBeGreaterThan(400);
  expect(width).toBeLessThanOrEqual(720);
});

const ffmpeg = findTool('ffmpeg');

describe.skipIf(!ffmpeg)('a video', async () => {
  const home = await mkdtemp(join(tmpdir(), 'lotlap-video-'));
  afterAll(() => rm(home, { recursive: true }));
  const outPath = join(home, 'turn.mp4');
  const small = { ...spin, width: 640, height: 480, large: spin.small };
  const make = (changes) =>
    makeVideo({
      spin: small,
      motion,
      resolution: 'HD',
      ffmpeg,
      outPath,
      signal: new AbortController().signal,
      onProgress() {},
      ...changes,
    });

  test('is 180 different pictures of H.264 in 6 s, and loops without a jump', async () => {
    await make();
    const listing = execFileSync(ffmpeg, [
      '-v',
      'error',
      '-i',
      outPath,
      ...'-c copy -f framecrc -'.split(' '),
    ]).toString();
    expect(listing).toMatch(/#tb 0: 1\/15360[^]*h264[^]*1440x1080[^]*, +512,/);

    const all = execFileSync(ffmpeg, [
      '-v',
      'error',
      '-i',
      outPath,
      ...'-s 80x60 -pix_fmt gray -f rawvideo -'.split(' '),
    ]);
    expect(all.length / 4800).toBe(180);
    expect(all[0]).toBeGreaterThan(252);
    const picture = (index) => all.subarray((index % 180) * 4800, ((index % 180) + 1) * 4800);
    const changes = Array.from({ length: 180 }, (_, index) => difference(picture(index), picture(index + 1)));
    const usual = changes.toSorted((a, b) => a - b)[90];
    expect(Math.min(...changes)).toBeGreaterThan(usual / 4);
    expect(Math.max(...changes)).toBeLessThan(usual * 2.5);
  });

  test('that fails says why', async () => {
    await expect(make({ outPath: join(home, 'missing/turn.mp4') })).rejects.toThrow(
      /ffmpeg failed: .*No such file/s,
    );
    const large = (index) => (index < 2 ? spin.small(index) : Promise.reject(new Error('Storage is down')));
    await expect(make({ spin: { ...small, large } })).rejects.toThrow('Storage is down');
    const stopper = new AbortController();
    await expect(make({ signal: stopper.signal, onProgress: () => stopper.abort() })).rejects.toThrow(
      /aborted/,
    );
  });
});
