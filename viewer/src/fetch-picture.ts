/** Decodes off the main thread, so that drawing never waits for it. */
export async function fetchPicture(url: string, request?: RequestInit, decoding: ImageBitmapOptions = {}) {
  const response = await fetch(url, request);
  if (!response.ok) throw new Error(`${url} answered ${response.status}`);
  return createImageBitmap(await response.blob(), decoding);
}
