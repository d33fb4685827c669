import { PROBLEM_STATUS, Refusal } from '@lotlap/domain';
import { ApiError } from '@/api/error';
import type { Api, ApiFactory, ApiListener } from '@/api/types';
import { createSignIn, settingsApi } from './accounts.ts';
import { outputsApi } from './outputs.ts';
import { createStore } from './store.ts';
import { vehiclesApi } from './vehicles.ts';

const OPEN_CALLS = /^auth\.(requestCode|verify)/;
const OWNER_CALLS = /^(dealership|staff|targets|inventory|keys|backgrounds\.(add|remove))/;

const mapValues = <From, To>(object: object, map: (value: From, key: string) => To) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, map(value, key)]));

/** The app's API with no server behind it. Set `switches` at any time. */
export function createMemoryApi({ jobMs = 2000 } = {}) {
  const switches = { delayMs: 0, offline: false, failing: false, failRenders: false };
  const store = createStore(jobMs);
  const { auth, userOf, codesFor } = createSignIn(store);

  async function answer(listener: ApiListener, name: string, work: () => Promise<unknown>) {
    await new Promise((resolve) => setTimeout(resolve, switches.delayMs));
    listener.onReachable(!switches.offline);
    if (switches.offline) throw new ApiError(null);
    const open = OPEN_CALLS.test(name);
    try {
      if (switches.failing) throw new Refusal('internal', 'The failure switch is on');
      if (!open && userOf(listener.token()).role !== 'owner' && OWNER_CALLS.test(name))
        throw new Refusal('forbidden', 'Only an owner can do this');
      const reply = await work();
      return reply && JSON.parse(JSON.stringify(reply));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      if (error.code === 'unauthorised' && !open && listener.token()) listener.onUnauthorised();
      throw new ApiError(PROBLEM_STATUS[error.code], error);
    }
  }

  const factory: ApiFactory = (listener) => {
    const api: Api = {
      auth: auth(() => listener.token()),
      ...settingsApi(store),
      ...vehiclesApi(store),
      ...outputsApi(store, switches),
    };
    type Call = (...args: unknown[]) => Promise<unknown>;
    return mapValues(api, (calls: object, group) =>
      mapValues(
        calls,
        (call: Call, name): Call =>
          (...args) =>
            answer(listener, `${group}.${name}`, () => call(...args)),
      ),
    ) as unknown as Api;
  };

  return { factory, switches, codesFor };
}
