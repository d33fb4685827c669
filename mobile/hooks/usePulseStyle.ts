import { useEffect } from 'react';
import { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

/** Animates opacity between 1 and `minOpacity`, taking `durationMs` each way. It is static under reduced motion. */
export function usePulseStyle(minOpacity: number, durationMs: number) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(minOpacity, { duration: durationMs }), -1, true));
  }, [opacity, minOpacity, durationMs]);
  return useAnimatedStyle(() => ({ opacity: opacity.get() }));
}
