import { useSyncExternalStore } from 'react';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useInventory } from '@/context/InventoryContext';
import { useAction } from '@/hooks/useAction';
import type { DroppedWork } from '@/sync/droppedWork';
import { countOf } from '@/utils/text';

function describeWork({ photoCount, hotspotCount }: DroppedWork) {
  const counts = [
    photoCount > 0 && countOf(photoCount, 'photo'),
    hotspotCount > 0 && countOf(hotspotCount, 'hotspot'),
  ];
  return counts.filter(Boolean).join(' and ') || 'changes';
}

/** Shows the item for `vehicleId`. Without `vehicleId` it shows every item, one at a time. */
export function DroppedWorkNotice({ vehicleId }: { vehicleId?: string }) {
  const { droppedWork } = useInventory().lot;
  const items = useSyncExternalStore(droppedWork.subscribe, () => droppedWork.items);
  const dismiss = useAction((id: string) => droppedWork.dismiss(id));
  const work = vehicleId ? items.find((item) => item.vehicleId === vehicleId) : items[0];
  if (!work) return null;
  return (
    <Notice
      tone="error"
      title={`Someone deleted the ${work.title}`}
      message={`Stock ${work.stockNo} is no longer in the inventory, so your ${describeWork(work)} could not be uploaded.`}
    >
      <Button label="Got it" variant="secondary" onPress={() => dismiss.run(work.vehicleId)} />
    </Notice>
  );
}
