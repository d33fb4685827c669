import { isInside } from '@lotlap/domain/geometry';
import { type Grid, valueAt } from './grid.ts';
import { Lens, type Place, placeAlong, type Ray, type Viewpoint } from './viewpoint.ts';

/** In car lengths: the half sides of a box that holds any car, and the stride of a ray through it. */
const HALF_LENGTH = 0.6;
const HALF_WIDTH = 0.32;
const STRIDE = 0.024;
const HALVINGS = 3;

/** The share of the masks that may disagree about a place, since neither they nor the cameras are exact. */
const DISSENT = 0.03;

/** A hood or roof is cut down by whichever of many cameras errs lowest, so it is raised by this much. */
const LIFT = 0.004;

/** The visual hull: whatever lies inside the car's mask from every side. */
export class Hull {
  readonly lenses: Lens[];
  private readonly masks: Grid[];
  /** The masks that ruled out one place usually rule out the next, so they are asked first. */
  private firstAsked = 0;

  constructor(masks: Grid[], viewpoints: Viewpoint[]) {
    this.masks = masks;
    this.lenses = viewpoints.map((viewpoint) => new Lens(viewpoint));
  }

  /** How far a ray goes before it meets the car. */
  lengthTo(ray: Ray, dissent = DISSENT): number | null {
    const [toEnd, toSide] = [HALF_LENGTH / Math.abs(ray.x), HALF_WIDTH / Math.abs(ray.z)];
    const near = Math.max(0, -ray.from.x / ray.x - toEnd, -ray.from.z / ray.z - toSide);
    const far = Math.min(-ray.from.x / ray.x + toEnd, -ray.from.z / ray.z + toSide, near + 2);
    for (let length = near; length < far; length += STRIDE) {
      if (!this.holds(placeAlong(ray, length), dissent)) continue;
      let middle = length - STRIDE / 2;
      for (let step = 0; step < HALVINGS; step++)
        middle += (this.holds(placeAlong(ray, middle), dissent) ? -STRIDE : STRIDE) / (4 << step);
      return middle;
    }
    return null;
  }

  private holds({ x, y, z }: Place, dissent: number) {
    const place = { x, y: y - LIFT, z };
    const { masks, lenses } = this;
    let allowed = dissent * masks.length;
    for (let asked = 0; asked < masks.length; asked++) {
      const index = (this.firstAsked + asked) % masks.length;
      const point = lenses[index]!.pointOf(place);
      // Beyond the picture's edge a cut-off car may go on, but not for ever.
      allowed -= Math.max(1 - valueAt(masks[index]!, point.x, point.y), isInside(point) ? 0 : 0.05);
      if (allowed >= 0) continue;
      this.firstAsked = index + masks.length - Math.floor(dissent * masks.length);
      return false;
    }
    return true;
  }
}
