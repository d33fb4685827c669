import type { Picker } from '@/device/types';

/** Most browsers cannot read HEIC, which the server can. */
const HEIC_EXTENSION = /\.hei[cf]$/i;

/**
 * Resolves with undefined if the user cancels. An unreadable file is rejected here, because in the outbox it would
 * supersede a photo that has not uploaded yet.
 */
export async function pickPhoto(picker: Picker) {
  const [photo] = await picker.choose(false);
  if (photo?.width === 0 && !HEIC_EXTENSION.test(photo.name))
    throw new Error('That file is damaged or is not a picture');
  return photo;
}
