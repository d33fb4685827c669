import { NEXT_STEP } from '@lotlap/domain';
import { useOnline } from '@/context/ServicesContext';
import type { LotVehicle } from '@/sync/lot';

/** Why a vehicle cannot be published or exported now, or null if it can. */
export function useObstacle({ status, unsent }: LotVehicle) {
  const online = useOnline();
  if (status !== 'processing' && NEXT_STEP[status]) return NEXT_STEP[status];
  if (!online) return 'Needs a connection';
  if (unsent.some(({ problem }) => problem)) return 'An upload needs your attention';
  return unsent.length > 0 ? 'Waiting for uploads' : NEXT_STEP[status];
}
