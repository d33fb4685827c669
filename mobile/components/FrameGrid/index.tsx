import { type Frame, type FrameKind } from '@lotlap/domain';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { FaultList } from '@/components/FaultList';
import { Icon } from '@/components/Icon';
import { Section } from '@/components/Section';
import { Thumbnail } from '@/components/Thumbnail';
import { Touchable } from '@/components/Touchable';
import { colors, space } from '@/constants/theme';
import { useOnline } from '@/context/ServicesContext';
import { useShoot } from '@/hooks/useShoot';
import type { LotVehicle } from '@/sync/lot';
import { type UploadState, uploadStateOf } from '@/sync/progress';
import { finishedSourceOf, lapOf, type PictureSource, sourceOf } from '@/utils/frames';
import { countOf } from '@/utils/text';
import { FrameSheet } from './FrameSheet';

const STATES = {
  missing: { label: 'Not shot', tone: 'hint' },
  pending: { label: 'Waiting', tone: 'warning' },
  uploading: { label: 'Uploading', tone: 'info' },
  done: { label: 'Done', tone: 'link' },
  error: { label: 'Failed', tone: 'error' },
} as const;

type CellProps = PictureSource & {
  index: number;
  state: UploadState | 'missing';
  hasFault: boolean;
  onOpen: (index: number) => void;
};

const Cell = memo(function Cell({ index, state, hasFault, onOpen, ...source }: CellProps) {
  const { label, tone } = STATES[state];
  return (
    <Touchable aria-label={`Frame ${index + 1}: ${label}`} style={styles.cell} onPress={() => onOpen(index)}>
      <Thumbnail width="100%" {...source}>
        <Icon name="camera" size={18} tone="outline" />
      </Thumbnail>
      <AppText size="caption" weight="semibold" tone="inverse" style={styles.number}>
        {index + 1}
      </AppText>
      {hasFault && (
        <View style={styles.faultBadge}>
          <Icon name="alert-triangle" size={14} tone="warning" />
        </View>
      )}
      <AppText size="caption" weight="medium" tone={tone} maxFontSizeMultiplier={1.2} centered>
        {label}
      </AppText>
    </Touchable>
  );
});

/** Each frame of a lap with its upload state, led by those that need another look. */
export function FrameGrid({ vehicle, kind }: { vehicle: LotVehicle; kind: FrameKind }) {
  const shoot = useShoot(vehicle);
  const online = useOnline();
  const [opened, setOpened] = useState<number | null>(null);
  const lap = lapOf(vehicle, kind);
  const stateOf = (frame: Frame | null) => (frame ? uploadStateOf(vehicle.unsent, frame.id) : 'missing');
  const faulty = lap.flatMap((frame) => (frame?.fault ? frame : []));

  // The spin preview downloads the finished pictures anyway, and they are far smaller than the frame previews.
  const getThumbnailSource = (each: Frame) => (online ? finishedSourceOf(vehicle, each) : sourceOf(each));

  function retake(index: number) {
    setOpened(null);
    shoot(kind, index);
  }

  return (
    <>
      {faulty.length > 0 && (
        <Section title={`${countOf(faulty.length, 'frame')} to check`}>
          <FaultList frames={faulty} vehicle={vehicle} onRetake={({ index }) => retake(index)} />
        </Section>
      )}
      <Section
        title="Frames"
        helper={`${lap.filter((each) => stateOf(each) === 'done').length} of ${lap.length} uploaded. Tap one to retake it.`}
      >
        <View style={styles.grid}>
          {lap.map((each, index) => (
            <Cell
              key={index}
              index={index}
              state={stateOf(each)}
              hasFault={Boolean(each?.fault)}
              onOpen={setOpened}
              {...(each && getThumbnailSource(each))}
            />
          ))}
        </View>
      </Section>
      {opened !== null && (
        <FrameSheet
          vehicle={vehicle}
          kind={kind}
          index={opened}
          onRetake={() => retake(opened)}
          onClose={() => setOpened(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.hair },
  cell: { width: '25%', gap: 2, padding: space.hair },
  number: {
    position: 'absolute',
    top: space.row,
    left: space.row,
    overflow: 'hidden',
    paddingHorizontal: space.hair,
    borderRadius: 4,
    backgroundColor: colors.scrim,
  },
  faultBadge: {
    position: 'absolute',
    top: space.row,
    right: space.row,
    padding: 2,
    borderRadius: 4,
    backgroundColor: colors.warningTint,
  },
});
