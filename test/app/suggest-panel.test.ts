import { landmarks, project, sampleLap } from '@lotlap/dev/sample/index';
import { suggestPanel } from '@lotlap/domain';
import { expect, test } from 'vitest';

test.each([
  ['leftFrontDoor', 'Left front door'],
  ['rightRearDoor', 'Right rear door'],
  ['leftFuelFlap', 'Left rear quarter'],
])('a tap on the %s suggests the same panel from 30° either way', (name, expectedPanel) => {
  const { frameIndex: facingIndex, point } = landmarks[name];
  const panels = [facingIndex - 3, facingIndex, facingIndex + 3].map((frameIndex) =>
    suggestPanel({ target: 'exterior', frameIndex, ...project(sampleLap[frameIndex].steady, point) }, 36),
  );
  expect(panels).toEqual(Array(3).fill(expectedPanel));
});
