import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Output, Outputs } from '../types';

/** iOS ignores the page's own margins. */
const MARGINS_PT = { top: 40, right: 40, bottom: 40, left: 40 };

const isLocal = (uri: string) => uri.startsWith('file:');

/** The share sheet and the photo library take only local files, and show their names. */
async function localCopy({ uri, name }: Pick<Output, 'uri' | 'name'>) {
  const file = new File(Paths.cache, name);
  if (isLocal(uri)) await new File(uri).copy(file, { overwrite: true });
  else await File.downloadFileAsync(uri, file, { idempotent: true });
  return file;
}

async function pictureFile(uri: string) {
  if (isLocal(uri)) return new File(uri);
  const cached = await Image.getCachePathAsync(uri);
  return cached ? new File(`file://${cached}`) : localCopy({ uri, name: 'picture.jpg' });
}

export const outputs: Outputs = {
  async save(output) {
    const { granted } = await requestPermissionsAsync(true);
    if (!granted) return null;
    await Asset.create((await localCopy(output)).uri);
    return 'your photos';
  },
  share: async (output) => shareAsync((await localCopy(output)).uri, { mimeType: output.mimeType }),
  async shareLink(url, title) {
    await Share.share({ message: url, title });
    return true;
  },
  printer: {
    inline: async (uri) => `data:image/jpeg;base64,${await (await pictureFile(uri)).base64()}`,
    print: async (html) => (await printToFileAsync({ html, margins: MARGINS_PT })).uri,
  },
};
