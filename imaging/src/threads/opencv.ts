import { createRequire } from 'node:module';

export type OpenCv = typeof import('@techstark/opencv-js');

let loading: Promise<OpenCv> | undefined;

/** For threaded functions only: loading blocks for a moment, and so does every call. Delete each Mat. */
export function loadOpenCv() {
  loading ??= new Promise((resolve) => {
    const cv: OpenCv & { then?(ready: () => void): void } = createRequire(import.meta.url)(
      '@techstark/opencv-js',
    );
    cv.then?.(() => {
      // The module is a thenable that resolves to itself, so awaiting it would never end.
      delete cv.then;
      resolve(cv);
    });
  });
  return loading;
}
