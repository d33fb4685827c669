import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createPicturePool } from './pool.ts';

test('a full queue refuses further work instead of growing', async () => {
  const submit = createPicturePool(5);
  const neverFinish = () => new Promise(() => {});

  await expect(async () => {
    // At most two tasks run and five wait.
    for (let count = 0; count < 8; count++) {
      void submit(neverFinish);
      await setImmediate();
    }
  }).rejects.toMatchObject({ code: 'unavailable' });
});
