import { focusManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { toast } from '@/components/Toaster';
import { useOnline } from './ServicesContext';

const createClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always', onError: toast.failure },
    },
  });

/** TanStack Query, with a cache of its own for each user. A failed mutation becomes a toast. */
export function RequestsProvider({ children }: { children: ReactNode }) {
  const [client] = useState(createClient);
  const online = useOnline();
  useEffect(() => {
    if (online) void client.invalidateQueries({}, { cancelRefetch: false });
  }, [client, online]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => {
      subscription.remove();
      client.clear();
    };
  }, [client]);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
