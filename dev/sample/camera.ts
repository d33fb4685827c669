import { toRadians } from '@lotlap/domain/angles';
import type { Point, Size } from '@lotlap/domain/geometry';
import { along, cross, dot, scaled, unit, type Vector, vector } from './vector.ts';

export type Camera = Size & {
  position: Vector;
  /** Where the lens points, clockwise from the car's forward direction seen from above. */
  yawDeg: number;
  /** Above the horizon. */
  pitchDeg: number;
  /** Clockwise as the photographer sees it. */
  rollDeg: number;
  /** Across the picture's width. */
  fieldOfViewDeg: number;
};

function axesOf({ yawDeg, pitchDeg, rollDeg, fieldOfViewDeg, width }: Camera) {
  const [yaw, pitch, roll] = [toRadians(yawDeg), toRadians(pitchDeg), toRadians(rollDeg)];
  const forward = vector(Math.cos(yaw) * Math.cos(pitch), Math.sin(pitch), Math.sin(yaw) * Math.cos(pitch));
  const level = vector(-Math.sin(yaw), 0, Math.cos(yaw));
  const right = along(scaled(level, Math.cos(roll)), cross(forward, level), Math.sin(roll));
  const focalPx = width / 2 / Math.tan(toRadians(fieldOfViewDeg / 2));
  return { forward, right, down: cross(forward, right), focalPx };
}

/** Where a point in front of the camera shows, in fractions of the picture. */
export function project(camera: Camera, point: Vector): Point {
  const { forward, right, down, focalPx } = axesOf(camera);
  const sight = along(point, camera.position, -1);
  const scale = focalPx / dot(sight, forward);
  return {
    x: 0.5 + (dot(sight, right) * scale) / camera.width,
    y: 0.5 + (dot(sight, down) * scale) / camera.height,
  };
}

/** The direction of the ray through a place in the picture, given in pixels. */
export function raysOf(camera: Camera) {
  const { forward, right, down, focalPx } = axesOf(camera);
  return (x: number, y: number) =>
    unit(
      along(along(forward, right, (x - camera.width / 2) / focalPx), down, (y - camera.height / 2) / focalPx),
    );
}
