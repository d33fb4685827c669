import type { DealershipChanges } from '@lotlap/domain';
import { useOnline, useServices } from '@/context/ServicesContext';
import { useAccount, useSession } from '@/context/SessionContext';
import { useAction } from './useAction';

/** A change shows at once, and goes back if the server refuses it. */
export function useDealership() {
  const { api } = useServices();
  const { refresh } = useSession();
  const { dealership, isOwner } = useAccount();
  const online = useOnline();
  const update = useAction(async (changes: DealershipChanges) => {
    await api.dealership.update(changes);
    await refresh();
  });
  return { dealership: { ...dealership, ...update.input }, update: update.run, canChange: isOwner && online };
}
