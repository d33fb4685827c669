import { randomUUID } from 'node:crypto';
import { ApiError } from '@/api/error';
import type { ApiFactory } from '@/api/types';
import { Connection } from '@/sync/connection';
import { createEdits } from '@/sync/edits';
import { Lot } from '@/sync/lot';
import { systemClock } from '@/utils/clock';
import { vi } from 'vitest';
import { createMemoryApi } from '../../../dev/memory-api/index';
import { memoryStorage } from '../../../dev/mobile/memoryStorage';
import { memoryPhotos, photoNamed } from './photos';

/** Lets time pass under vitest's timers. A second is long enough for any amount of work that does not wait. */
export const pass = (ms = 1000) => vi.advanceTimersByTimeAsync(ms);

export async function finish<Result>(work: Promise<Result>, ms?: number) {
  await Promise.allSettled([work, pass(ms)]);
  return work;
}

const wrapCalls = (object, around, path = '') =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [
      key,
      typeof value === 'function'
        ? (...args) => around(`${path}${key}`, args, () => value(...args))
        : wrapCalls(value, around, `${key}.`),
    ]),
  );

/** One in-memory server, and phones whose signal, storage and life a test controls. Needs vitest's timers. */
export async function openDealership() {
  const memory = createMemoryApi({ jobMs: 100 });
  let token = null;
  const api = memory.factory({ token: () => token, onUnauthorised() {}, onReachable() {} });
  await finish(api.auth.requestCode('owner@lotlap.test'));
  ({ token } = await finish(api.auth.verify('owner@lotlap.test', memory.codesFor('owner@lotlap.test')[0])));

  /** `lifeSteps` is how many steps of storage or network work the app lives for. */
  async function openPhone({
    values = new Map(),
    files = new Map(),
    online = true,
    lifeSteps = Infinity,
    clockOffsetMs = 0,
  } = {}) {
    let report;
    let stepsLeft = Infinity;
    const signal = { connected: online, wifi: true };
    const state = { calls: [] as string[], dead: false, intercept: (_name, _args, call) => call() };

    const step = () => ((state.dead ||= stepsLeft-- <= 0) ? new Promise(() => {}) : null);
    async function mortal(_name, _args, call) {
      await step();
      const result = await call();
      await step();
      return result;
    }
    const createApi: ApiFactory = (listener) =>
      wrapCalls(memory.factory(listener), (name, args, call) =>
        mortal(name, args, () => {
          if (!signal.connected) {
            listener.onReachable(false);
            throw new ApiError(null);
          }
          state.calls.push(name);
          return state.intercept(name, args, call);
        }),
      );

    const clock = { ...systemClock, now: () => Date.now() + clockOffsetMs };
    const connection = new Connection(createApi, clock);
    connection.authorise({ token, onRefused() {} });
    connection.follow({ watch: (listener) => ((report = listener)(signal), () => {}) });
    const lot = await Lot.open({
      userId: 'user',
      connection,
      clock,
      newId: randomUUID,
      storage: wrapCalls(memoryStorage(values), mortal),
      photos: wrapCalls(memoryPhotos(files), mortal),
    });
    stepsLeft = lifeSteps;
    lot.outbox.setWifiOnly(false);
    const stop = lot.outbox.start();
    const edits = createEdits(lot);

    return Object.assign(state, {
      lot,
      edits,
      values,
      files,
      setSignal: (changes) => report(Object.assign(signal, changes)),
      uploads: () => state.calls.filter((name) => name === 'vehicles.upload').length,
      originals: () => [...files.keys()].filter((name) => name.includes('.original.')),
      shoot: (id, index, name = `photo-${index}`, kind = 'exterior') =>
        edits.addFrame(id, { kind, index, headingDeg: index * 15, photo: photoNamed(name) }),
      restart(options = {}) {
        state.dead = true;
        stop();
        return openPhone({ values, files, ...options });
      },
    });
  }

  return {
    api,
    switches: memory.switches,
    openPhone,
    onServer: (id) => finish(api.vehicles.get(id).catch(() => null)),
  };
}
