import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Runs each time the app comes back from the background, such as after a phone call or Settings. */
export function useForeground(run: () => void) {
  const onReturn = useEffectEvent(run);
  useEffect(() => {
    let away = false;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' && away) onReturn();
      if (state !== 'inactive') away = state === 'background';
    });
    return () => subscription.remove();
  }, []);
}
