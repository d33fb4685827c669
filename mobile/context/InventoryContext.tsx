import { createContext, type ReactNode, useEffect, useState, useSyncExternalStore } from 'react';
import { createEdits, type Edits } from '@/sync/edits';
import { Lot } from '@/sync/lot';
import { systemClock } from '@/utils/clock';
import { newId } from '@/utils/ids';
import { useRequired } from './required';
import { useServices } from './ServicesContext';
import { useAccount } from './SessionContext';

type Inventory = { lot: Lot; edits: Edits };

const InventoryContext = createContext<Inventory | null>(null);

export function InventoryProvider({ children }: { children: ReactNode }) {
  const { connection, device } = useServices();
  const userId = useAccount().user.id;
  const [opened, setOpened] = useState<Inventory | { error: unknown } | null>(null);
  useEffect(() => {
    const { storage, photos } = device;
    Lot.open({ userId, connection, storage, photos, clock: systemClock, newId }).then(
      (lot) => setOpened({ lot, edits: createEdits(lot) }),
      (error) => setOpened({ error }),
    );
  }, [userId, connection, device]);
  if (opened && 'error' in opened) throw opened.error;
  return opened && <InventoryContext value={opened}>{children}</InventoryContext>;
}

export const useInventory = () => useRequired(InventoryContext, 'InventoryProvider');

export function useVehicle(id: string) {
  const { lot } = useInventory();
  return useSyncExternalStore(lot.subscribe, () => lot.vehicle(id));
}
