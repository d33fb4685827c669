import { type Resolution, RESOLUTIONS } from '@lotlap/domain';
import { useState } from 'react';
import { Segmented } from '@/components/Form/Segmented';
import { Cells } from '@/components/Layout';
import { Section } from '@/components/Section';
import { Tile } from '@/components/Tile';
import { useObstacle } from '@/hooks/useObstacle';
import { useRenders } from '@/hooks/useRenders';
import { optionsOf } from '@/utils/options';
import type { TabProps } from '../TabPage';
import { EnlargementNote } from './EnlargementNote';
import { FORMATS } from './formats';
import { JobCard } from './JobCard';

export function Exports({ vehicle }: TabProps) {
  const [resolution, setResolution] = useState<Resolution>('HD');
  const { jobs, start } = useRenders(vehicle);
  const obstacle = useObstacle(vehicle);
  return (
    <Section
      title="Export"
      helper={obstacle ?? 'Video goes up to 8K and zoom tiles to 16K. A GIF is at most 720 px wide.'}
    >
      <Segmented
        label="Export resolution"
        options={optionsOf(RESOLUTIONS)}
        value={resolution}
        onChange={setResolution}
      />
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
