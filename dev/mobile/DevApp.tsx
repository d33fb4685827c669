import { createMemoryApi } from '@lotlap/dev/memory-api/index';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createHttpApi } from '@/api/http';
import { App } from '@/app/App';
import { TOKEN_KEY } from '@/context/SessionContext';
import type { Device, KeyValues } from '@/device/types';
import { API_URL } from './addresses';
import { DevPanel } from './DevPanel';
import { memoryStorage } from './memoryStorage';
import type { Walk } from './walk';

const realApi = createHttpApi(API_URL);
const memoryApi = createMemoryApi();
const forgetful = { storage: memoryStorage(), secrets: memoryStorage() };

/** Reports whether a session token is stored. */
function watched(secrets: KeyValues, onToken: (present: boolean) => void): KeyValues {
  async function report<Result>(work: Promise<Result>) {
    const result = await work;
    onToken((await secrets.get(TOKEN_KEY)) !== null);
    return result;
  }
  return {
    get: (key) => report(secrets.get(key)),
    set: (key, value) => report(secrets.set(key, value)),
    remove: (key) => report(secrets.remove(key)),
  };
}

type DevAppProps = { device: Device; walk?: Walk; basePath?: string };

export function DevApp({ device, walk, basePath }: DevAppProps) {
  const [inMemory, setInMemory] = useState(false);
  const [signedIn, setSignedIn] = useState(true);
  const services = useMemo(() => {
    const chosen = inMemory ? { ...device, ...forgetful } : device;
    const secrets = watched(chosen.secrets, setSignedIn);
    return { createApi: inMemory ? memoryApi.factory : realApi, device: { ...chosen, secrets } };
  }, [inMemory, device]);
  return (
    <View style={StyleSheet.absoluteFill}>
      <App key={String(inMemory)} {...services} basePath={basePath} />
      <DevPanel
        key={`panel-${signedIn}`}
        signedIn={signedIn}
        walk={walk}
        memoryApi={inMemory ? memoryApi : null}
        onUseMemory={setInMemory}
      />
    </View>
  );
}
