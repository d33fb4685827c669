import { createContext, type ReactNode, useEffect, useMemo, useSyncExternalStore } from 'react';
import type { Hold } from '@/sync/progress';
import { useInventory } from './InventoryContext';
import { useRequired } from './required';
import { useServices } from './ServicesContext';
import { useAccount } from './SessionContext';

const UploadsContext = createContext<{ hold: Hold } | null>(null);

/** Keeps the outbox sending for as long as its user is signed in. */
export function UploadsProvider({ children }: { children: ReactNode }) {
  const { connection, device } = useServices();
  const { outbox } = useInventory().lot;
  const { wifiOnly } = useAccount().dealership;
  useEffect(() => outbox.setWifiOnly(wifiOnly), [outbox, wifiOnly]);
  useEffect(() => outbox.start(), [outbox]);
  const hold = useSyncExternalStore(connection.subscribe, (): Hold => {
    if (!connection.online) return 'offline';
    return wifiOnly && !connection.wifi ? 'wifi' : null;
  });
  // Auto-lock suspends the app, and the uploads with it.
  const isSending = useSyncExternalStore(outbox.subscribe, () =>
    outbox.entries.some(({ sending }) => sending),
  );
  useEffect(() => (isSending ? device.keepAwake() : undefined), [device, isSending]);
  const value = useMemo(() => ({ hold }), [hold]);
  return <UploadsContext value={value}>{children}</UploadsContext>;
}

export const useUploads = () => useRequired(UploadsContext, 'UploadsProvider');

/** Every unsent change, of every vehicle. */
export function useUnsent() {
  const { outbox } = useInventory().lot;
  return useSyncExternalStore(outbox.subscribe, () => outbox.entries);
}
