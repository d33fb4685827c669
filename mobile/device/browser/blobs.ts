export async function blobAt(uri: string) {
  const reply = await fetch(uri);
  if (!reply.ok) throw new Error(`The file could not be fetched (${reply.status})`);
  return reply.blob();
}

/** The source is read before this returns, so a video's frame is the one showing now. */
export function jpegOf(source: CanvasImageSource, width: number, height: number, quality: number) {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d')!;
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, width, height);
  // toBlob waits for idle time, which can be seconds away beside a live viewfinder.
  return canvas.toDataURL('image/jpeg', quality);
}
