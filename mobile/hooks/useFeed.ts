import type { Feed } from '@lotlap/domain';
import { useQuery } from '@tanstack/react-query';
import { RENDER_POLL_MS } from '@/constants/timing';
import { useServices } from '@/context/ServicesContext';

export const isSyncing = ({ syncing, enabled, nextSyncAt }: Feed) =>
  syncing || (enabled && Date.parse(nextSyncAt) <= Date.now());

/** The scheduled feed and the latest syncs. */
export function useFeed() {
  const { api } = useServices();
  return useQuery({
    queryKey: ['feed'],
    queryFn: () => api.inventory.status(),
    refetchInterval: ({ state }) => (state.data?.feed ? RENDER_POLL_MS : false),
  });
}
