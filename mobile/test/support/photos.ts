import type { Photo, PhotoFiles } from '@/device/types';

export const photoNamed = (name: string, width = 1600, height = 1200): Photo => ({
  uri: name,
  name,
  width,
  height,
});

/** A kept file holds its temporary address as its content, so a test can tell which photo reached the server. */
export function memoryPhotos(files = new Map<string, string>()): PhotoFiles {
  const partAt = async (uri: string) => ({ uri, name: 'photo.jpg', type: 'image/jpeg' });
  return {
    partAt,
    keep: async (name, uri) => void files.set(name, uri),
    async shrink(from, to) {
      if (!files.has(from)) throw new Error(`No such file: ${from}`);
      files.set(to, `small-${files.get(from)}`);
    },
    uri: async (name) => files.get(name) ?? null,
    part: async (name) => (files.has(name) ? partAt(files.get(name)!) : null),
    remove: async (name) => void files.delete(name),
    list: async () => [...files.keys()],
    release() {},
    freeBytes: async () => 8 * 1024 ** 3,
  };
}
