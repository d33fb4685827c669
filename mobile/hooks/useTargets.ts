import type { DeliveryTarget, NewTarget } from '@lotlap/domain';
import { useQuery } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { useServices } from '@/context/ServicesContext';

export function useTargets() {
  const { api, device } = useServices();
  const query = useQuery({ queryKey: ['targets'], queryFn: () => api.targets.list() });
  // A browser has no secure storage, so there the server holds the only copy.
  const keychain = Platform.OS === 'web' ? null : device.secrets;

  return {
    query,
    async save(id: string | undefined, fields: NewTarget) {
      const { secretRef } = await (id ? api.targets.update(id, fields) : api.targets.add(fields));
      if (fields.secret) await keychain?.set(secretRef, fields.secret);
      await query.refetch();
    },
    async remove({ id, secretRef }: DeliveryTarget) {
      await api.targets.remove(id);
      await keychain?.remove(secretRef);
      void query.refetch();
    },
    async test(id: string) {
      const result = await api.targets.test(id);
      await query.refetch();
      return result;
    },
  };
}
