import { countOf } from '@/utils/text';
import { type Entry, photoOf } from './changes';
import type { LotVehicle } from './lot';

export type UploadState = 'pending' | 'uploading' | 'done' | 'error';

/** What holds photos back, apart from their own failures. */
export type Hold = 'offline' | 'wifi' | null;

export const entryOfPhoto = (unsent: Entry[], photoId: string) =>
  unsent.find(({ change }) => photoOf(change) === photoId);

export function uploadStateOf(unsent: Entry[], photoId: string): UploadState {
  const entry = entryOfPhoto(unsent, photoId);
  if (!entry) return 'done';
  return entry.problem ? 'error' : entry.sending ? 'uploading' : 'pending';
}

/** One line on a vehicle's unsent work, or null when it has none. `fraction` is of its photos. */
export function progressOf({ unsent, photoCount }: LotVehicle, hold: Hold) {
  if (unsent.length === 0) return null;
  const photos = unsent.filter(({ change }) => photoOf(change)).length;
  const frames = unsent.filter(({ change }) => change.type === 'frame').length;
  const total = frames > 0 ? Math.max(photoCount, frames) + photos - frames : photos;
  const what = photos > 0 ? countOf(photos, 'photo') : countOf(unsent.length, 'change');
  const stuck = unsent.filter(({ problem }) => problem);

  function describe() {
    if (stuck.some(({ problem }) => problem?.code === 'stock_taken')) return 'Needs another stock number';
    if (stuck.length > 0) return `${countOf(stuck.length, 'upload')} failed`;
    if (hold === 'offline') return `${what} waiting to upload`;
    if (hold === 'wifi' && photos > 0) return `${what} waiting for Wi-Fi`;
    if (unsent.some(({ failures }) => failures > 0) && !unsent.some(({ sending }) => sending))
      return `${what} left. Trying again shortly`;
    return photos > 0 ? `Uploading ${total - photos + 1} of ${total}` : 'Saving changes';
  }

  return { label: describe(), fraction: photos > 0 ? 1 - photos / total : null, stuck };
}
