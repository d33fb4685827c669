import {
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { JPEG_QUALITY } from '@/constants/capture';
import type { Photo, Picker } from '../types';

/** Android reports a size of -1 for a file that it cannot decode. */
const toPhotos = ({ assets }: ImagePickerResult): Photo[] =>
  (assets ?? []).map(({ uri, width, height, fileName }) => ({
    uri,
    width: Math.max(0, width),
    height: Math.max(0, height),
    name: fileName ?? '',
  }));

export const picker: Picker = {
  // The system's picker needs no access to the photo library.
  choose: async (many) =>
    toPhotos(await launchImageLibraryAsync({ allowsMultipleSelection: many, quality: 1 })),
  async shoot() {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) throw new Error('Camera access is off. Turn it on in Settings, or choose a photo instead.');
    return toPhotos(await launchCameraAsync({ quality: JPEG_QUALITY }));
  },
};
