import { type RenderJob, zoomLevels } from '@lotlap/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Video from 'react-native-video';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Cells, Column, Row } from '@/components/Layout';
import { Picture } from '@/components/Picture';
import { ProgressBar } from '@/components/ProgressBar';
import { Helper } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { Stage } from '@/components/Stage';
import { useOnline } from '@/context/ServicesContext';
import { useOutput } from '@/hooks/useOutput';
import { isWorking, useRender } from '@/hooks/useRenders';
import { aspectOf } from '@/utils/frames';
import { countOf, fileName, formatBytes } from '@/utils/text';
import type { TabProps } from '../TabPage';
import { FORMATS } from './formats';

const STATES = {
  queued: { label: 'Queued', tone: 'neutral' },
  running: { label: 'Running', tone: 'warning' },
  done: { label: 'Done', tone: 'accent' },
  failed: { label: 'Failed', tone: 'error' },
} as const;

type JobProps = TabProps & { job: RenderJob };

const titleOf = ({ format, resolution }: RenderJob) =>
  format === 'gif' ? FORMATS.gif.name : `${resolution} ${FORMATS[format].name}`;

function Preview({ vehicle, job, uri, onClose }: JobProps & { uri: string; onClose: () => void }) {
  const [unplayable, setUnplayable] = useState(false);
  return (
    <Sheet title={titleOf(job)} onClose={onClose}>
      <Stage aspect={aspectOf(vehicle.spin?.pictures)}>
        {() =>
          job.format === 'gif' ? (
            <Picture
              url={uri}
              accessibilityLabel="The GIF"
              contentFit="contain"
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <Video
              source={{ uri }}
              repeat
              muted
              resizeMode="contain"
              style={StyleSheet.absoluteFill}
              onError={() => setUnplayable(true)}
            />
          )
        }
      </Stage>
      {unplayable && <Helper>This device cannot play the video. You can still save and share it.</Helper>}
    </Sheet>
  );
}

function Finished({ vehicle, job, uri }: JobProps & { uri: string }) {
  const { extension, mimeType } = FORMATS[job.format];
  const name = `${fileName(`${vehicle.stockNo}-spin${job.format === 'gif' ? '' : `-${job.resolution}`}`)}.${extension}`;
  const { save, share } = useOutput({ uri, name, mimeType });
  const [previewing, setPreviewing] = useState(false);
  const button = { variant: 'secondary', disabled: !useOnline(), style: styles.button } as const;
  return (
    <>
      <Cells minWidth={80}>
        {job.format !== 'tiles' && <Button {...button} label="Preview" onPress={() => setPreviewing(true)} />}
        {job.format !== 'tiles' && (
          <Button {...button} label="Save" busy={save.busy} onPress={() => save.run()} />
        )}
        <Button
          {...button}
          label={job.format === 'tiles' ? 'Share manifest' : 'Share'}
          busy={share.busy}
          onPress={() => share.run()}
        />
      </Cells>
      {previewing && <Preview vehicle={vehicle} job={job} uri={uri} onClose={() => setPreviewing(false)} />}
    </>
  );
}

export function JobCard({ vehicle, job: listed }: JobProps) {
  const job = useRender(listed);
  const pictures = vehicle.spin?.pictures;
  const levels = job.format === 'tiles' && pictures ? zoomLevels(pictures, job.resolution) : null;
  const detail = levels
    ? `${countOf(levels.length, 'zoom level')}, up to ${levels.at(-1)?.width} px wide`
    : job.bytes !== null && formatBytes(job.bytes);
  return (
    <Card role="group" aria-label={titleOf(job)}>
      <Row gap="gutter">
        <Icon name={FORMATS[job.format].icon} size={22} />
        <Column gap="hair" grow>
          <AppText weight="bold">{titleOf(job)}</AppText>
          {detail && <Helper>{detail}</Helper>}
        </Column>
        <Chip {...STATES[job.state]} />
      </Row>
      {isWorking(job) && <ProgressBar label="Rendered" fraction={job.progress} />}
      {job.state === 'failed' && (
        <AppText role="alert" size="small" tone="error">
          {job.error}
        </AppText>
      )}
      {job.state === 'done' && job.fileUrl !== null && (
        <Finished vehicle={vehicle} job={job} uri={job.fileUrl} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: 4 } });
