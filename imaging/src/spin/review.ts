import type { FrameFault } from '@lotlap/domain/frame';
import type { FrameFacts } from '../cutout/facts.ts';

export const reviewLap = (lap: (FrameFacts | null)[]) =>
  lap.map((facts): FrameFault | null => {
    if (!facts) return null;
    if (!facts.car) return 'no_car';
    return facts.car.outline.filter((value) => value < 0.002 || value > 0.998).length > 2 ? 'cut_off' : null;
  });
