import { createStore, del, get, keys, set } from 'idb-keyval';
import { keepAwake } from '../keepAwake';
import { createNetwork } from '../network';
import { nicety } from '../nicety';
import type { Device, Storage } from '../types';
import { camera } from './camera';
import { motion } from './motion';
import { outputs } from './outputs';
import { photos } from './photos';
import { picker } from './picker';

const BUZZ_MS = 20;

/** IndexedDB, since localStorage holds only 5 MB. */
function database(name: string): Storage {
  const store = createStore(`lotlap-${name}`, name);
  return {
    get: async (key) => (await get<string>(key, store)) ?? null,
    set: (key, value) => set(key, value, store),
    remove: (key) => del(key, store),
    keys: () => keys<string>(store),
  };
}

export const createBrowserDevice = (apiUrl: string): Device => ({
  camera,
  motion,
  photos,
  picker,
  outputs,
  network: createNetwork(apiUrl),
  storage: database('records'),
  secrets: database('session'),
  keepAwake,
  // A page cannot turn the screen, so the camera screen asks the user to.
  holdScreen() {
    nicety(() => navigator.storage.persist());
    return keepAwake();
  },
  buzz: () => nicety(() => navigator.vibrate(BUZZ_MS)),
});
