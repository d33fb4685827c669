import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useInventory } from '@/context/InventoryContext';
import { useOnline } from '@/context/ServicesContext';
import type { LotVehicle } from '@/sync/lot';

/**
 * Caches the previews of frames that another device shot, so that the editors and the damage report work offline.
 * The requests are sequential, which leaves bandwidth for the pictures on screen.
 */
export function usePreviewPrefetch({ frames }: LotVehicle) {
  const { library } = useInventory().lot;
  const previews = frames.flatMap(({ id, previewUrl }) => (previewUrl ? { id, previewUrl } : []));
  useQuery({
    queryKey: ['preview-prefetch', previews],
    async queryFn({ signal }) {
      for (const { id, previewUrl } of previews) {
        if (signal.aborted) break;
        if (!(await library.preview(id))) await Image.prefetch(previewUrl, 'disk');
      }
      return null;
    },
    enabled: useOnline(),
    staleTime: Infinity,
    notifyOnChangeProps: [],
  });
}
