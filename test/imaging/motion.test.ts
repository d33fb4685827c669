import { landmarks, randomSpots, sampleLap, sight } from '@lotlap/dev/sample/index';
import { wrap } from '@lotlap/domain';
import { followPoints, measureMotion } from '@lotlap/imaging/motion';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { decodeMotion, encodeMotion } from '../../imaging/src/motion/record.ts';
import { sampleMotion } from '../support/sample-lap.ts';
import { getMarkerErrors, projectSpot } from './marker-error.ts';
import { loadSampleSpin } from './sample-spin.ts';

/** As a fraction of the car's length. */
const MAX_ERROR = 0.015;

const { layout, spin } = await loadSampleSpin();
const motion = await sampleMotion();

const followSpots = (spots) =>
  followPoints(
    motion,
    spots.map((spot) => projectSpot(layout, spot)),
  );

test.each(Object.entries(landmarks))(
  'a marker on the %s follows it for 40° either way',
  async (_name, spot) => {
    const [markers] = await followSpots([spot]);
    const errors = getMarkerErrors(layout, spot, markers);
    expect(errors).toHaveLength(9);
    expect(Math.max(...errors)).toBeLessThan(MAX_ERROR);
  },
);

test('most markers from random taps, at any slant, stay within 1.5%', async () => {
  const spots = randomSpots(200);
  const tracks = await followSpots(spots);
  const worstErrors = spots.map((spot, index) => Math.max(...getMarkerErrors(layout, spot, tracks[index])));
  expect(worstErrors.filter((error) => error < MAX_ERROR).length).toBeGreaterThan(170);
});

test('a marker is gone within a frame of its spot turning out of sight', async () => {
  const spots = Object.values(landmarks);
  const tracks = await followSpots(spots);
  // From the side, the fender hides the hood by a few millimetres.
  const isVisible = ({ point }, frameIndex) =>
    sight(sampleLap[wrap(frameIndex, spin.count)].camera, { ...point, y: point.y + 0.02 });
  const farSideMarkers = tracks.flatMap((markers, index) =>
    markers.filter(
      ({ frameIndex }) => ![-1, 0, 1].some((offset) => isVisible(spots[index], frameIndex + offset)),
    ),
  );
  expect(farSideMarkers).toEqual([]);
});

test('markers follow a lap shot anticlockwise in steps of 20°', async () => {
  const toSampleIndex = (index) => wrap(-2 * index, spin.count);
  const reversed = await measureMotion({
    ...spin,
    count: spin.count / 2,
    small: (index) => spin.small(toSampleIndex(index)),
    mask: (index) => spin.mask(toSampleIndex(index)),
  });
  const spot = landmarks.rightFrontHub;
  const anchor = { ...projectSpot(layout, spot), frameIndex: (spin.count - spot.frameIndex) / 2 };
  const [markers] = await followPoints(reversed, [anchor]);
  const errors = getMarkerErrors(
    layout,
    spot,
    markers.map((marker) => ({ ...marker, frameIndex: toSampleIndex(marker.frameIndex) })),
  );
  expect(errors).toHaveLength(5);
  expect(Math.max(...errors)).toBeLessThan(MAX_ERROR);
});

test('a marker follows the nose when a crop cuts it off in the side views', async () => {
  const [left, width] = [0.1875, 0.625];
  const cropImage = async (image) =>
    sharp(await image)
      .extract({ left: 640 * left, top: 0, width: 640 * width, height: 480 })
      .png({ compressionLevel: 0 })
      .toBuffer();
  const cropped = await measureMotion({
    ...spin,
    width: spin.width * width,
    small: (index) => cropImage(spin.small(index)),
    mask: (index) => cropImage(spin.mask(index)),
  });
  const anchor = projectSpot(layout, landmarks.frontBadge);
  const [markers] = await followPoints(cropped, [{ ...anchor, x: (anchor.x - left) / width }]);
  const uncropped = markers.map((marker) => ({ ...marker, x: left + marker.x * width }));
  const errors = getMarkerErrors(layout, landmarks.frontBadge, uncropped);
  expect(errors.length).toBeGreaterThanOrEqual(5);
  expect(Math.max(...errors)).toBeLessThan(MAX_ERROR);
});

test('a marker does not cross a step that no feature tracks confirm', async () => {
  const decoded = decodeMotion(motion);
  const verifiedSteps = decoded.verifiedSteps.with(7, false).with(11, false);
  const anchor = projectSpot(layout, landmarks.rightDoorHandle);
  const [markers] = await followPoints(encodeMotion({ ...decoded, verifiedSteps }), [anchor]);
  expect(markers.map(({ frameIndex }) => frameIndex)).toEqual([8, 9, 10, 11]);
});

test('a marker beside the car stays in its own frame', async () => {
  const anchor = { frameIndex: 3, x: 0.05, y: 0.05 };
  expect(await followPoints(motion, [anchor])).toEqual([[anchor]]);
});

test('a marker on a spin with no car stays in its own frame', async () => {
  const makeBlank = (background) =>
    sharp({ create: { width: 64, height: 20, channels: 3, background } })
      .png()
      .toBuffer();
  const blankSpin = {
    width: 64,
    height: 20,
    count: 4,
    small: () => makeBlank('#fff'),
    mask: () => makeBlank('#000'),
  };
  const anchor = { frameIndex: 1, x: 0.5, y: 0.5 };
  expect(await followPoints(await measureMotion(blankSpin), [anchor])).toEqual([[anchor]]);
});
