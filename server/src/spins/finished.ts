import { requireAllowed } from '@lotlap/domain';
import type { SpinFrames } from '@lotlap/imaging/motion';
import type { SpinRow, SpinSet, VehicleRow } from '../db/schema/index.ts';
import { FILES, keyOf } from '../media/files.ts';
import type { Storage } from '../storage/storage.ts';

export function setOf(spin?: SpinRow): SpinSet | null {
  if (!spin?.picturesBundle || !spin.layout) return null;
  const { width, height, transforms } = spin.layout;
  return {
    bundle: spin.picturesBundle,
    width,
    height,
    count: transforms.length,
    backgroundMode: spin.backgroundMode,
  };
}

/** Refuses with the step that is still missing. A vehicle that may be published always has pictures. */
export function requireFinished(vehicle: VehicleRow, spin?: SpinRow) {
  requireAllowed(vehicle.status, 'published');
  return { set: setOf(spin)!, transforms: spin!.layout!.transforms, resolution: spin!.maxResolution };
}

export function framesIn(storage: Storage, { bundle, backgroundMode, ...shape }: SpinSet): SpinFrames {
  const reader = (name: (index: number) => string) => (index: number) =>
    storage.read(keyOf(bundle, name(index)));
  return {
    ...shape,
    small: reader(FILES.small),
    mask: reader(FILES.mask),
    large: reader(FILES.large),
    master: reader(FILES.master),
    backdrop: async () =>
      backgroundMode === 'original' ? null : storage.read(keyOf(bundle, FILES.backdrop)),
  };
}
