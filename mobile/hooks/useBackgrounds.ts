import type { Background } from '@lotlap/domain';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/context/ServicesContext';
import { useAccount } from '@/context/SessionContext';
import { Records } from '@/sync/records';

/** The dealership's library. Without the server, it is the last list that this device saw. */
export function useBackgrounds() {
  const { api, device } = useServices();
  const records = new Records<Background[]>(device.storage, useAccount().user.id);
  const remembered = useQuery({
    queryKey: ['remembered-backgrounds'],
    queryFn: () => records.get('backgrounds'),
  });
  const { data, error, refetch } = useQuery({
    queryKey: ['backgrounds'],
    async queryFn() {
      const backgrounds = await api.backgrounds.list();
      await records.set('backgrounds', backgrounds);
      return backgrounds;
    },
  });
  return { data: data ?? remembered.data ?? undefined, error, refetch };
}
