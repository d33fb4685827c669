import { VEHICLES_PER_PAGE, type VehicleStatus } from '@lotlap/domain';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo, useState, useSyncExternalStore } from 'react';
import { BACKFILL_INTERVAL_MS, BUSY_POLL_MS, IDLE_POLL_MS, SEARCH_DELAY_MS } from '@/constants/timing';
import { useInventory } from '@/context/InventoryContext';
import { useOnline } from '@/context/ServicesContext';
import type { Lot } from '@/sync/lot';
import { matcher, newestFirst } from '@/sync/rows';
import { KEPT_ROWS } from '@/sync/vehicleCache';
import { useDebouncedValue } from './useDebouncedValue';

const standStill = () => () => {};

const pageOf = (row: number) => Math.floor(row / VEHICLES_PER_PAGE) + 1;

/** Fetches the rows that the device keeps, so that a car nobody has opened can be found with no signal. */
async function backfill(lot: Lot) {
  let wanted = KEPT_ROWS;
  for (let page = 2; (page - 1) * VEHICLES_PER_PAGE < wanted; page++)
    wanted = Math.min(KEPT_ROWS, (await lot.loadPage({ page })).total);
  return wanted;
}

/** Rows come at once from what the device knows, while pages from the server fill in and correct that. */
export function useInventoryRows(typed: string, status?: VehicleStatus) {
  const { lot } = useInventory();
  const focused = useIsFocused();
  const online = useOnline();
  const search = typed.trim();
  const query = { search: useDebouncedValue(search, SEARCH_DELAY_MS) || undefined, status };

  // Under another screen the list does no work, which matters beside the camera.
  const vehicles = useSyncExternalStore(focused ? lot.subscribe : standStill, () => lot.all());
  const pages = useInfiniteQuery({
    queryKey: ['inventory', query],
    queryFn: async ({ pageParam: page }) => {
      const { items, total } = await lot.loadPage({ ...query, page });
      return { page, total, oldest: items.at(-1)?.createdAt };
    },
    initialPageParam: 1,
    getNextPageParam: ({ page, total }) => (page * VEHICLES_PER_PAGE < total ? page + 1 : undefined),
    refetchOnWindowFocus: false,
    gcTime: 0,
  });
  const last = pages.data?.pages.at(-1);
  const total = pages.data?.pages[0]?.total;

  // Past the last fetched page, the known vehicles would have gaps between them.
  const oldest = (online && !pages.error && pages.hasNextPage && last?.oldest) || '';
  const sorted = useMemo(() => [...vehicles].sort(newestFirst), [vehicles]);
  const settled = (query.search ?? '') === search;
  const rows = useMemo(() => {
    const matches = matcher({ search, status });
    return sorted.filter((vehicle) => (!settled || vehicle.createdAt >= oldest) && matches(vehicle));
  }, [sorted, search, status, oldest, settled]);

  const [topPage, setTopPage] = useState(1);
  const [bottomPage, setBottomPage] = useState(1);
  const busy = rows.some((vehicle) => vehicle.status === 'processing');
  useQuery({
    queryKey: ['inventory-in-view', query, topPage, bottomPage],
    queryFn: async () => {
      const top = await lot.loadPage({ ...query, page: topPage });
      if (bottomPage !== topPage) await lot.loadPage({ ...query, page: bottomPage });
      // Vehicles have come or gone, which moves the end of every page.
      if (top.total !== total) await pages.refetch({ cancelRefetch: false });
      return top.total;
    },
    enabled: focused,
    initialData: 0,
    staleTime: BUSY_POLL_MS,
    refetchInterval: busy ? BUSY_POLL_MS * 2 : IDLE_POLL_MS,
    notifyOnChangeProps: [],
  });
  useQuery({
    queryKey: ['inventory-backfill', total],
    queryFn: () => backfill(lot),
    enabled: focused && pages.hasNextPage && !query.search && !status,
    staleTime: BACKFILL_INTERVAL_MS,
    refetchInterval: BACKFILL_INTERVAL_MS,
    notifyOnChangeProps: [],
  });

  return {
    rows,
    /** The server has yet to say whether anything matches. */
    waiting: online && (!settled || pages.isPending),
    unanswered: !last,
    error: pages.error,
    refresh: () => pages.refetch(),
    loadMore: () => void (pages.hasNextPage && !pages.isFetching && pages.fetchNextPage()),
    showing(topRow: number, bottomRow: number) {
      setTopPage(pageOf(topRow));
      setBottomPage(pageOf(bottomRow));
    },
  };
}
