import AsyncStorage from '@react-native-async-storage/async-storage';
import { impactAsync } from 'expo-haptics';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { keepAwake } from '../keepAwake';
import { createNetwork } from '../network';
import { nicety } from '../nicety';
import type { Device } from '../types';
import { camera } from './camera';
import { motion } from './motion';
import { outputs } from './outputs';
import { photos } from './photos';
import { picker } from './picker';

const turnUpright = () => nicety(() => lockAsync(OrientationLock.PORTRAIT_UP));

export function createNativeDevice(apiUrl: string): Device {
  turnUpright();
  return {
    camera,
    motion,
    photos,
    picker,
    outputs,
    network: createNetwork(apiUrl),
    storage: {
      get: AsyncStorage.getItem,
      set: AsyncStorage.setItem,
      remove: AsyncStorage.removeItem,
      keys: AsyncStorage.getAllKeys,
    },
    secrets: { get: getItemAsync, set: setItemAsync, remove: deleteItemAsync },
    keepAwake,
    holdScreen(orientation) {
      const releaseWakeLock = keepAwake();
      if (orientation === 'landscape') nicety(() => lockAsync(OrientationLock.LANDSCAPE));
      return () => {
        releaseWakeLock();
        turnUpright();
      };
    },
    buzz: () => nicety(impactAsync),
  };
}
