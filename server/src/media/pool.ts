import { availableParallelism } from 'node:os';
import { Refusal } from '@lotlap/domain';
import pLimit from 'p-limit';

/** Picture work that a request waits for gets half the cores at most, and a queue that cannot grow without end. */
export function createPicturePool(maxWaiting: number) {
  const limit = pLimit(availableParallelism() < 4 ? 1 : 2);
  return <Result>(work: () => Promise<Result>) => {
    if (limit.pendingCount >= maxWaiting)
      throw new Refusal('unavailable', 'The server is busy. Try again shortly');
    return limit(work);
  };
}
