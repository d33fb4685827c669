import { createContext, type ReactNode, useEffect, useMemo, useSyncExternalStore } from 'react';
import type { Api, ApiFactory } from '@/api/types';
import type { Device } from '@/device/types';
import { Connection } from '@/sync/connection';
import { systemClock } from '@/utils/clock';
import { useRequired } from './required';

export type ServicesProps = { createApi: ApiFactory; device: Device };

const ServicesContext = createContext<{ api: Api; device: Device; connection: Connection } | null>(null);

export function ServicesProvider({ createApi, device, children }: ServicesProps & { children: ReactNode }) {
  const services = useMemo(() => {
    const connection = new Connection(createApi, systemClock);
    return { api: connection.api, device, connection };
  }, [createApi, device]);
  useEffect(() => services.connection.follow(services.device.network), [services]);
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export const useServices = () => useRequired(ServicesContext, 'ServicesProvider');

export function useOnline() {
  const { connection } = useServices();
  return useSyncExternalStore(connection.subscribe, () => connection.online);
}
