import type { FrameKind } from '@lotlap/domain';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { toast } from '@/components/Toaster';
import { PICTURE_ASPECTS } from '@/constants/capture';
import { colors, space, TARGET_PT } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import type { Lens } from '@/device/types';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useSize } from '@/hooks/useSize';
import type { LotVehicle } from '@/sync/lot';
import { countHotspots, fitInside, isWhole } from '@/utils/frames';
import { countOf } from '@/utils/text';
import { ManualAngle, ModeSwitch, Progress, Prompt, ShutterButton } from './Controls';
import { Guides } from './Guides';
import { useCaptured, useCaptureSession } from './useCapture';

/** On Android, a camera view that unmounts unbinds every camera, so its successor must mount later. */
const CAMERA_RESTART_DELAY_MS = 300;

type ShootingProps = {
  vehicle: LotVehicle;
  kind: FrameKind;
  retake?: number;
  onFiled: () => void;
  onBroken: (message: string) => void;
  onClose: () => void;
  onDone: () => void;
};

export function Shooting({ vehicle, kind, retake, onFiled, onBroken, onClose, onDone }: ShootingProps) {
  const { Viewfinder } = useServices().device.camera;
  const session = useCaptureSession(vehicle, kind, retake, onFiled);
  const window = useWindowDimensions();
  const landscape = window.width > window.height;
  const [room, onLayout] = useSize();
  const [aspect, setAspect] = useState(PICTURE_ASPECTS[kind]);
  const cameraStarts = useCaptured(session, (state) => state.cameraStarts);
  const isRestarting = useDebouncedValue(cameraStarts, CAMERA_RESTART_DELAY_MS) !== cameraStarts;
  const settled = useCaptured(session, ({ saving, shooting }) => saving === 0 && !shooting);
  const allTaken = useCaptured(session, ({ taken }) => !taken.includes(false));

  const onReady = useCallback(
    (lens: Lens) => {
      setAspect(lens.aspect);
      session.setLens(lens);
    },
    [session],
  );

  const finishRetake = useEffectEvent((index: number) => {
    const hotspotCount = countHotspots(vehicle, { kind, index });
    if (hotspotCount > 0)
      toast.warning(
        `The new photo may have moved ${countOf(hotspotCount, 'hotspot')}. Check on the Hotspots tab.`,
      );
    onClose();
  });
  const retaken = retake !== undefined && allTaken && settled;
  useEffect(() => {
    if (retaken) finishRetake(retake);
  }, [retaken, retake]);

  return (
    <SafeAreaView style={[styles.screen, landscape && styles.sideways]}>
      <StatusBar hidden />
      <View style={styles.stage} onLayout={onLayout}>
        <View style={fitInside(room, aspect)}>
          {!isRestarting && <Viewfinder kind={kind} onReady={onReady} onError={onBroken} />}
          <Guides session={session} vehicle={vehicle} />
        </View>
        <Row style={[styles.top, landscape && styles.balanced]}>
          <Prompt session={session} />
        </Row>
        <IconButton icon="x" label="Close camera" tone="inverse" style={styles.close} onPress={onClose} />
        {retake === undefined && (
          <Row style={styles.bottom}>
            <ManualAngle session={session} />
          </Row>
        )}
      </View>
      <View style={[styles.bar, !landscape && styles.sideways]}>
        <Progress session={session} />
        <ShutterButton session={session} />
        <View style={styles.done}>
          {retake === undefined && <ModeSwitch session={session} />}
          <Button
            label="Done"
            disabled={!settled || !isWhole(vehicle, kind)}
            style={!isWhole(vehicle, kind) && styles.waiting}
            onPress={onDone}
          />
        </View>
      </View>
    </SafeAreaView>
  );
}

const CORNER_PT = TARGET_PT + space.card;

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.ink },
  sideways: { flexDirection: 'row' },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  top: { position: 'absolute', top: space.row, left: CORNER_PT, right: space.row, justifyContent: 'center' },
  balanced: { right: CORNER_PT },
  close: { position: 'absolute', top: space.row, left: space.row, backgroundColor: colors.scrim },
  bottom: {
    position: 'absolute',
    left: space.row,
    right: space.row,
    bottom: space.row,
    justifyContent: 'center',
  },
  bar: {
    alignItems: 'center',
    justifyContent: 'space-around',
    padding: space.gutter,
    backgroundColor: colors.strong,
  },
  done: { width: 104, height: 104, flexShrink: 1, justifyContent: 'center', paddingHorizontal: space.hair },
  waiting: { opacity: 0.35 },
});
