import type { FrameKind } from '@lotlap/domain';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { CaptureSession } from '@/capture/session';
import type { CaptureState } from '@/capture/state';
import { useInventory } from '@/context/InventoryContext';
import { usePreferences } from '@/context/PreferencesContext';
import { useServices } from '@/context/ServicesContext';
import { useForeground } from '@/hooks/useForeground';
import type { LotVehicle } from '@/sync/lot';
import { systemClock } from '@/utils/clock';
import { isWhole, lapOf } from '@/utils/frames';

/** Joins a capture session to the sensors, the screen and the outbox. */
export function useCaptureSession(
  vehicle: LotVehicle,
  kind: FrameKind,
  retake: number | undefined,
  onFiled: () => void,
) {
  const { device } = useServices();
  const { edits } = useInventory();
  const { automaticShutter } = usePreferences();
  const [session] = useState(() => {
    const again = isWhole(vehicle, kind);
    return new CaptureSession({
      kind,
      taken: lapOf(vehicle, kind).map((frame, index) =>
        retake === undefined ? !again && frame !== null : index !== retake,
      ),
      automatic: automaticShutter && retake === undefined,
      clock: systemClock,
      release: ({ uri }) => device.photos.release(uri),
      async file(shot) {
        device.buzz();
        await edits.addFrame(vehicle.id, shot).finally(onFiled);
      },
    });
  });
  useEffect(() => {
    const orientation = kind === 'exterior' ? 'landscape' : 'portrait';
    const stops = [session.start(), device.motion.watch(session.read), device.holdScreen(orientation)];
    return () => stops.forEach((stop) => stop());
  }, [session, device, kind]);
  useForeground(() => session.resume());
  return session;
}

/** The state changes with every sensor reading, so each part of the screen follows only the value it draws. */
export const useCaptured = <Value>(session: CaptureSession, select: (state: CaptureState) => Value) =>
  useSyncExternalStore(session.subscribe, () => select(session.state));
