import { Directory, File, Paths } from 'expo-file-system';
import { getFreeDiskStorageAsync } from 'expo-file-system/legacy';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { PREVIEW_QUALITY } from '@/constants/capture';
import type { PhotoFiles } from '../types';

// The system may empty the cache folder, and iOS moves the app's folders at each update. So photos live
// under the documents folder, and only their names are stored.
const folder = () => new Directory(Paths.document, 'photos');
const fileOf = (name: string) => new File(folder(), `${name}.jpg`);

function erase(file: File) {
  if (file.exists) file.delete();
}

async function keep(name: string, temporaryUri: string) {
  folder().create({ idempotent: true });
  await new File(temporaryUri).copy(fileOf(name), { overwrite: true });
}

function release(temporaryUri: string) {
  try {
    erase(new File(temporaryUri));
  } catch (error) {
    // The file is in the cache directory, which the system purges anyway.
    console.warn(`Failed to delete ${temporaryUri}`, error);
  }
}

async function uri(name: string) {
  const file = fileOf(name);
  return file.exists ? file.uri : null;
}

// The server tells a picture's format from its bytes.
const partAt = async (fileUri: string) => ({ uri: fileUri, name: 'photo.jpg', type: 'image/jpeg' });

export const photos: PhotoFiles = {
  partAt,
  keep,
  release,
  uri,
  async shrink(from, to, maxSide) {
    const context = ImageManipulator.manipulate(fileOf(from).uri);
    const whole = await context.renderAsync();
    const scale = Math.min(1, maxSide / Math.max(whole.width, whole.height));
    const small = await context.resize({ width: Math.round(whole.width * scale) }).renderAsync();
    const saved = await small.saveAsync({ format: SaveFormat.JPEG, compress: PREVIEW_QUALITY });
    // Each holds a decoded photo, which the garbage collector would be slow to free.
    for (const held of [context, whole, small]) held.release();
    await keep(to, saved.uri);
    release(saved.uri);
  },
  async part(name) {
    const found = await uri(name);
    return found === null ? null : partAt(found);
  },
  remove: async (name) => erase(fileOf(name)),
  list: async () =>
    folder().exists
      ? folder()
          .list()
          .map(({ name }) => name.replace(/\.jpg$/, ''))
      : [],
  // Unlike `Paths.availableDiskSpace`, this counts the space that iOS frees on demand.
  freeBytes: () => getFreeDiskStorageAsync(),
};
