import { toRadians } from '@lotlap/domain';
import { READING_INTERVAL_MS } from '@/constants/capture';
import { aimOf, turnRateOf } from '../aim';
import { nicety } from '../nicety';
import type { Aim, Motion } from '../types';

type Guarded = { requestPermission?: () => Promise<string> };

export const motion: Motion = {
  prepare: () => nicety(() => (DeviceOrientationEvent as Guarded).requestPermission?.()),
  watch(listener) {
    let aim: Omit<Aim, 'turnDegPerS'> | null = null;
    let turnDegPerS: number | null = null;

    function read({ alpha, beta, gamma, absolute }: DeviceOrientationEvent) {
      // Without a sensor, one event arrives with null angles. The two kinds of event differ in their zero.
      if (alpha === null || beta === null || gamma === null || (aim?.absolute && !absolute)) return;
      aim = {
        ...aimOf({ alpha: toRadians(alpha), beta: toRadians(beta), gamma: toRadians(gamma) }),
        absolute,
      };
    }

    const listening = new AbortController();
    const { signal } = listening;
    window.addEventListener('deviceorientationabsolute', read, { signal });
    window.addEventListener('deviceorientation', read, { signal });
    window.addEventListener('devicemotion', (event) => (turnDegPerS = turnRateOf(event.rotationRate)), {
      signal,
    });
    // Orientation events come only on change.
    const ticking = setInterval(() => aim && listener({ ...aim, turnDegPerS }), READING_INTERVAL_MS);
    return () => {
      listening.abort();
      clearInterval(ticking);
    };
  },
};
