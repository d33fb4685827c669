import { getDocumentAsync } from 'expo-document-picker';
import type { Photo, Picker } from '../types';

const measure = ({ uri, name }: { uri: string; name: string }) =>
  new Promise<Photo>((resolve) => {
    const image = new Image();
    image.onload = image.onerror = () =>
      resolve({ uri, name, width: image.naturalWidth, height: image.naturalHeight });
    image.src = uri;
  });

// expo-image-picker refuses a file whose type the browser does not know, and the server can read HEIC.
async function choose(multiple: boolean) {
  const { assets } = await getDocumentAsync({ type: ['image/*', '.heic', '.heif'], multiple, base64: false });
  return Promise.all((assets ?? []).map(measure));
}

/** A phone's browser offers its camera in the same dialog. */
export const picker: Picker = { choose, shoot: () => choose(false) };
