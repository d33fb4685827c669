import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { nicety } from './nicety';

let lockCount = 0;

/** Each call takes a lock with its own tag, so that closing the camera does not release the uploads' lock. */
export function keepAwake() {
  const tag = `lotlap-${++lockCount}`;
  nicety(() => activateKeepAwakeAsync(tag));
  return () => nicety(() => deactivateKeepAwake(tag));
}
