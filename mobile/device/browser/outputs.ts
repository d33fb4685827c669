import type { Output, Outputs } from '../types';
import { blobAt } from './blobs';

const DOWNLOAD_GRACE_MS = 60_000;

const fileOf = async ({ uri, name, mimeType }: Output) =>
  new File([await blobAt(uri)], name, { type: mimeType });

function download(file: File) {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
}

/** False when there is no share sheet, or the tap that allowed it is too long ago. */
async function offer(data: ShareData) {
  if (!navigator.canShare?.(data)) return false;
  return navigator.share(data).then(
    () => true,
    (error: Error) => error.name === 'AbortError',
  );
}

export const outputs: Outputs = {
  async save(output) {
    download(await fileOf(output));
    return 'your downloads';
  },
  async share(output) {
    const file = await fileOf(output);
    if (!(await offer({ files: [file] }))) download(file);
  },
  shareLink: (url, title) => offer({ url, title }),
  printer: null,
};
