import { randomUUID } from 'node:crypto';
import { createHttpApi } from '@/api/http';
import { Connection } from '@/sync/connection';
import { Lot } from '@/sync/lot';
import { systemClock } from '@/utils/clock';
import { memoryStorage } from '../../dev/mobile/memoryStorage.ts';
import { memoryPhotos } from '../../mobile/test/support/photos.ts';

export const FIXTURE_KEY = 'the key of the stored dealership, for tests only';
export const FIXTURE_OWNER = 'stored@dealer.test';

/** The app's data layer on a phone's stored values and files. A file is a photo in base64. */
export function openStoredPhone(
  url: string,
  { token, user }: { token: string; user: { id: string } },
  values: Map<string, string>,
  files: Map<string, string>,
) {
  const connection = new Connection(createHttpApi(url), systemClock);
  connection.authorise({ token, onRefused() {} });
  const photos = {
    ...memoryPhotos(files),
    part: async (name: string) => new Blob([Buffer.from(files.get(name)!, 'base64')]),
  };
  return Lot.open({
    userId: user.id,
    connection,
    clock: systemClock,
    newId: randomUUID,
    storage: memoryStorage(values),
    photos,
  });
}
