import { type Resolution, RESOLUTIONS } from '@lotlap/domain';
import { Segmented } from '@/components/Form/Segmented';
import { Section } from '@/components/Section';
import { useInventory } from '@/context/InventoryContext';
import { useAction } from '@/hooks/useAction';
import { optionsOf } from '@/utils/options';
import type { TabProps } from '../TabPage';
import { EnlargementNote } from './EnlargementNote';

export function TourZoom({ vehicle: { id, spin } }: TabProps) {
  const { edits } = useInventory();
  const save = useAction(async (maxResolution: Resolution) => {
    if (!spin) return;
    const { backgroundMode, backgroundId, aligned, crop } = spin;
    await edits.saveSpin(id, { backgroundMode, backgroundId, aligned, crop, maxResolution });
  });
  if (!spin) return null;
  return (
    <Section title="Tour zoom" helper="How far shoppers can zoom in. A change shows once you publish.">
      <Segmented
        label="Tour zoom"
        options={optionsOf(RESOLUTIONS)}
        value={spin.maxResolution}
        onChange={save.run}
      />
      <EnlargementNote pictures={spin.pictures} resolution={spin.maxResolution} />
    </Section>
  );
}
