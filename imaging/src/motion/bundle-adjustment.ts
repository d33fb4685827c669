import { CholeskyDecomposition, Matrix } from 'ml-matrix';
import { addScaled, Camera, dot, type Pose, POSE_PARAMETERS, type Vector3 } from './camera.ts';
import type { Track } from './tracks.ts';

/** The standard deviation of each parameter about its estimate from the outlines. */
const PRIOR_DEVIATIONS = {
  bearing: 0.04,
  elevation: 0.03,
  distance: 0.15,
  keystone: 0.02,
  roll: 0.02,
  scale: 0.02,
  x: 0.01,
  y: 0.01,
};
const OBSERVATION_DEVIATION_PX = 0.5;
/** The step for numerical derivatives. */
const EPSILON = 1e-6;
const PARAMETER_COUNT = POSE_PARAMETERS.length;

/** One residual of one observation, in pixels, and the gradient of its prediction by the track's position. */
type Residual = { error: number; gradient: Vector3 };

function getResiduals({ position, observations }: Track, cameras: Camera[]): Residual[] {
  const { x, y, z } = position;
  const residuals = [];
  for (const { frameIndex, point, residualAxes } of observations) {
    const camera = cameras[frameIndex]!;
    const predicted = camera.project(position);
    const alongX = camera.project({ x: x + EPSILON, y, z });
    const alongY = camera.project({ x, y: y + EPSILON, z });
    const alongZ = camera.project({ x, y, z: z + EPSILON });
    for (const axis of residualAxes) {
      const value = predicted.x * axis.x + predicted.y * axis.y;
      residuals.push({
        error: point.x * axis.x + point.y * axis.y - value,
        gradient: {
          x: (alongX.x * axis.x + alongX.y * axis.y - value) / EPSILON,
          y: (alongY.x * axis.x + alongY.y * axis.y - value) / EPSILON,
          z: (alongZ.x * axis.x + alongZ.y * axis.y - value) / EPSILON,
        },
      });
    }
  }
  return residuals;
}

/** The columns of the gradients' pseudo-inverse: how far an error of one pixel in each residual moves the position. */
function getPseudoInverse(residuals: Residual[]): Vector3[] {
  let [xx, yy, zz, xy, xz, yz] = [EPSILON, EPSILON, EPSILON, 0, 0, 0];
  for (const { gradient } of residuals) {
    const { x, y, z } = gradient;
    xx += x * x;
    yy += y * y;
    zz += z * z;
    xy += x * y;
    xz += x * z;
    yz += y * z;
  }
  // The rows of the adjugate.
  const rowX = { x: yy * zz - yz * yz, y: xz * yz - xy * zz, z: xy * yz - xz * yy };
  const rowY = { x: rowX.y, y: xx * zz - xz * xz, z: xy * xz - xx * yz };
  const rowZ = { x: rowX.z, y: rowY.z, z: xx * yy - xy * xy };
  const determinant = xx * rowX.x + xy * rowX.y + xz * rowX.z;
  return residuals.map(({ gradient }) => ({
    x: dot(rowX, gradient) / determinant,
    y: dot(rowY, gradient) / determinant,
    z: dot(rowZ, gradient) / determinant,
  }));
}

/** One Gauss-Newton step on `track.position`, in place. Returns the residuals that remain. */
function stepPosition(track: Track, cameras: Camera[]) {
  const residuals = getResiduals(track, cameras);
  const pseudoInverse = getPseudoInverse(residuals);
  const step = residuals.reduce((sum, { error }, index) => addScaled(sum, pseudoInverse[index]!, error), {
    x: 0,
    y: 0,
    z: 0,
  });
  track.position = addScaled(track.position, step, 1);
  let squares = 0;
  for (const residual of residuals) {
    residual.error -= dot(residual.gradient, step);
    squares += residual.error ** 2;
  }
  return { residuals, pseudoInverse, rmsError: Math.sqrt(squares / (track.observations.length - 2)) };
}

/** For each residual of a track, the derivatives of its prediction by its frame's pose parameters. */
function getPoseJacobian({ position, observations }: Track, cameras: Camera[], perturbedCameras: Camera[][]) {
  const jacobian = [];
  for (const { frameIndex, residualAxes } of observations) {
    const { x, y } = cameras[frameIndex]!.project(position);
    const moved = perturbedCameras[frameIndex]!.map((camera) => camera.project(position));
    for (const axis of residualAxes) {
      jacobian.push({
        offset: frameIndex * PARAMETER_COUNT,
        derivatives: moved.map((point) => ((point.x - x) * axis.x + (point.y - y) * axis.y) / EPSILON),
      });
    }
  }
  return jacobian;
}

/** One Gauss-Newton step on all poses, with the track positions eliminated by the Schur complement. */
function stepPoses(poses: Pose[], priors: Pose[], tracks: Track[], tolerancePx: number): Pose[] {
  const cameras = poses.map((pose) => new Camera(pose));
  const perturbedCameras = poses.map((pose) =>
    POSE_PARAMETERS.map((name) => new Camera({ ...pose, [name]: pose[name] + EPSILON })),
  );
  const size = poses.length * PARAMETER_COUNT;
  const hessian = Array.from({ length: size }, () => new Float64Array(size));
  const gradient = new Float64Array(size);
  poses.forEach((pose, frameIndex) =>
    POSE_PARAMETERS.forEach((name, parameter) => {
      const index = frameIndex * PARAMETER_COUNT + parameter;
      const weight = (OBSERVATION_DEVIATION_PX / PRIOR_DEVIATIONS[name]) ** 2;
      hessian[index]![index] = weight;
      gradient[index] = weight * (priors[frameIndex]![name] - pose[name]);
    }),
  );

  for (const track of tracks) {
    const { residuals, pseudoInverse, rmsError } = stepPosition(track, cameras);
    // The Geman-McClure weight, which discounts mismatches and reflections.
    const weight = 1 / (1 + (rmsError / tolerancePx) ** 2) ** 2;
    if (!(weight > 0.01)) continue;
    const jacobian = getPoseJacobian(track, cameras, perturbedCameras);
    for (let a = 0; a < jacobian.length; a++) {
      const { offset, derivatives } = jacobian[a]!;
      for (let i = 0; i < PARAMETER_COUNT; i++)
        gradient[offset + i]! += weight * derivatives[i]! * residuals[a]!.error;
      for (let b = 0; b < jacobian.length; b++) {
        const other = jacobian[b]!;
        if (other.offset > offset) continue;
        const coupling = weight * (Number(a === b) - dot(pseudoInverse[a]!, residuals[b]!.gradient));
        for (let i = 0; i < PARAMETER_COUNT; i++) {
          const row = hessian[offset + i]!;
          const gain = coupling * derivatives[i]!;
          for (let j = 0; j < PARAMETER_COUNT; j++) row[other.offset + j]! += gain * other.derivatives[j]!;
        }
      }
    }
  }

  for (let i = 0; i < size; i++) for (let j = 0; j < i; j++) hessian[j]![i] = hessian[i]![j]!;
  const system = new CholeskyDecomposition(new Matrix(hessian));
  if (!system.isPositiveDefinite()) return poses;
  const steps = system.solve(Matrix.columnVector([...gradient])).to1DArray();
  return poses.map((pose, frameIndex) => {
    const next = { ...pose };
    POSE_PARAMETERS.forEach(
      (name, parameter) => (next[name] += steps[frameIndex * PARAMETER_COUNT + parameter]!),
    );
    return next;
  });
}

/**
 * Bundle adjustment: corrects the poses so that each track is one fixed point on the car. Runs one iteration for
 * each of `tolerancesPx`, the reprojection error beyond which a track counts for little. Returns the poses and the
 * tracks that end within the last tolerance, whose positions are updated in place.
 */
export function adjustBundle(start: Pose[], priors: Pose[], tracks: Track[], tolerancesPx: number[]) {
  const poses = tolerancesPx.reduce(
    (current, tolerance) => stepPoses(current, priors, tracks, tolerance),
    start,
  );
  const cameras = poses.map((pose) => new Camera(pose));
  const inliers = tracks.filter((track) => stepPosition(track, cameras).rmsError < tolerancesPx.at(-1)!);
  return { poses, inliers };
}
