import type { Lens, Photo } from '@/device/types';
import type { Clock } from '@/utils/clock';

const HUNG_MS = 6_000;

/** `latestAt` is the last moment at which the photo can have been exposed. */
type Exposure = { photo: Photo; latestAt: number };

export class Shutter {
  /** Of the last photo. */
  lagMs = 0;

  constructor(
    private readonly clock: Clock,
    private readonly discard: (photo: Photo) => void,
  ) {}

  /** Null when the camera fails or never answers. A photo that comes after that could be of anything. */
  release(lens: Lens) {
    const releasedAt = this.clock.now();
    return new Promise<Exposure | null>((resolve) => {
      let hung = false;
      const cancel = this.clock.after(HUNG_MS, () => {
        hung = true;
        resolve(null);
      });
      const accept = (photo: Photo) => {
        if (hung) return this.discard(photo);
        this.lagMs = lens.instant ? 0 : this.clock.now() - releasedAt;
        resolve({ photo, latestAt: releasedAt + this.lagMs });
      };
      lens
        .shoot()
        .then(accept, () => resolve(null))
        .finally(cancel);
    });
  }
}
