import { DeviceMotion } from 'expo-sensors';
import { READING_INTERVAL_MS } from '@/constants/capture';
import { aimOf, turnRateOf } from '../aim';
import type { Motion } from '../types';

export const motion: Motion = {
  // Listening needs no permission. Asking would prompt Android users for activity recognition.
  prepare() {},
  watch(listener) {
    DeviceMotion.setUpdateInterval(READING_INTERVAL_MS);
    let measuredAt: number | undefined;
    const subscription = DeviceMotion.addListener(({ rotation, rotationRate }) => {
      // Android's first events lack a rotation, and it repeats the last one when the sensor is slower than asked.
      if (!rotation || rotation.timestamp === measuredAt) return;
      measuredAt = rotation.timestamp;
      listener({ ...aimOf(rotation), turnDegPerS: turnRateOf(rotationRate), absolute: true });
    });
    return () => subscription.remove();
  },
};
