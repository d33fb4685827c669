import { type Resolution, RESOLUTIONS, type Size, zoomLevels } from '@lotlap/domain';
import { useState } from 'react';
import { Segmented } from '@/components/Form/Segmented';
import { Cells } from '@/components/Layout';
import { Helper, Section } from '@/components/Section';
import { Tile } from '@/components/Tile';
import { useInventory } from '@/context/InventoryContext';
import { useAction } from '@/hooks/useAction';
import { useObstacle } from '@/hooks/useObstacle';
import { useRenders } from '@/hooks/useRenders';
import { optionsOf } from '@/utils/options';
import type { TabProps } from '../TabPage';
import { FORMATS } from './formats';
import { JobCard } from './JobCard';

const CHOICES = optionsOf(RESOLUTIONS);

function EnlargementNote({ pictures, resolution }: { pictures?: Size | null; resolution: Resolution }) {
  if (!pictures || !zoomLevels(pictures, resolution).at(-1)?.enlarged) return null;
  return (
    <Helper>
      This spin is {pictures.width} px wide, so {resolution} is an enlargement: bigger, with no more detail.
    </Helper>
  );
}

export function Exports({ vehicle }: TabProps) {
  const [resolution, setResolution] = useState<Resolution>('HD');
  const { jobs, start } = useRenders(vehicle);
  const obstacle = useObstacle(vehicle);
  return (
    <Section
      title="Export"
      helper={obstacle ?? 'Video goes up to 8K and zoom tiles to 16K. A GIF is at most 720 px wide.'}
    >
      <Segmented label="Export resolution" options={CHOICES} value={resolution} onChange={setResolution} />
      <Cells minWidth={88}>
        {(['mp4', 'gif', 'tiles'] as const).map((format) => (
          <Tile
            key={format}
            icon={FORMATS[format].icon}
            label={`Export ${FORMATS[format].name}`}
            disabled={obstacle !== null || (format === 'mp4' && resolution === '16K')}
            busy={start.input?.format === format}
            onPress={() => start.run(format === 'gif' ? { format } : { format, resolution })}
          />
        ))}
      </Cells>
      {resolution !== 'HD' && <EnlargementNote pictures={vehicle.spin?.pictures} resolution={resolution} />}
      {jobs.map((job) => (
        <JobCard key={job.id} vehicle={vehicle} job={job} />
      ))}
    </Section>
  );
}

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
      <Segmented label="Tour zoom" options={CHOICES} value={spin.maxResolution} onChange={save.run} />
      <EnlargementNote pictures={spin.pictures} resolution={spin.maxResolution} />
    </Section>
  );
}
