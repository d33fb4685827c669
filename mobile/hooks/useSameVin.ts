import { vinSchema } from '@lotlap/domain';
import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useInventory } from '@/context/InventoryContext';

/** Another vehicle with this VIN, as far as the device knows or can ask. */
export function useSameVin(typed: string | undefined, ownId?: string) {
  const { lot } = useInventory();
  const vin = vinSchema.safeParse(typed).data;
  useQuery({
    queryKey: ['same-vin', vin],
    queryFn: () => lot.loadPage({ search: vin }),
    enabled: Boolean(vin),
    notifyOnChangeProps: [],
  });
  const vehicles = useSyncExternalStore(lot.subscribe, () => lot.all());
  return vehicles.find((other) => other.vin === vin && other.id !== ownId);
}
