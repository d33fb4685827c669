import { FRAME_FAULT_LABELS, type FrameKind, headingOf } from '@lotlap/domain';
import { useState } from 'react';
import { storageWarning } from '@/capture/room';
import { Button } from '@/components/Button';
import { Cells } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { Helper } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { Thumbnail } from '@/components/Thumbnail';
import { useInventory } from '@/context/InventoryContext';
import { useServices } from '@/context/ServicesContext';
import { useAction } from '@/hooks/useAction';
import type { LotVehicle } from '@/sync/lot';
import { entryOfPhoto } from '@/sync/progress';
import { countHotspots, frameName, lapOf, sourceOf } from '@/utils/frames';
import { pickPhoto } from '@/utils/pickPhoto';
import { countOf, messageOf } from '@/utils/text';

type FrameSheetProps = {
  vehicle: LotVehicle;
  kind: FrameKind;
  index: number;
  onRetake: () => void;
  onClose: () => void;
};

/** One frame at full width, with the ways to replace it. */
export function FrameSheet({ vehicle, kind, index, onRetake, onClose }: FrameSheetProps) {
  const { picker, photos } = useServices().device;
  const { edits } = useInventory();
  const frame = lapOf(vehicle, kind)[index];
  const problem = frame && entryOfPhoto(vehicle.unsent, frame.id)?.problem;
  const hotspotCount = countHotspots(vehicle, { kind, index });

  // A toast would lie under the sheet's scrim.
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function replaceWithChosenPhoto() {
    setErrorMessage(null);
    const photo = await pickPhoto(picker);
    if (!photo) return;
    const warning = await storageWarning(photos);
    if (warning) throw new Error(warning);
    await edits.addFrame(vehicle.id, {
      kind,
      index,
      headingDeg: headingOf(index, vehicle.angleCount),
      photo,
    });
  }
  const choosePhoto = useAction(() =>
    replaceWithChosenPhoto().catch((error) => setErrorMessage(messageOf(error))),
  );

  return (
    <Sheet title={frameName({ kind, index }, vehicle.angleCount)} onClose={onClose}>
      {frame && <Thumbnail width="100%" fit="contain" {...sourceOf(frame)} />}
      {frame?.fault && <Notice tone="warning" message={FRAME_FAULT_LABELS[frame.fault]} />}
      {problem && <Notice tone="error" title="Upload failed" message={problem.message} />}
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      {hotspotCount > 0 && (
        <Helper>This frame has {countOf(hotspotCount, 'hotspot')}, which a new photo may move.</Helper>
      )}
      <Cells minWidth={160}>
        <Button label={frame ? 'Retake' : 'Shoot this angle'} icon="camera" onPress={onRetake} />
        {kind === 'exterior' && (
          <Button
            label="Choose photo"
            icon="image"
            variant="secondary"
            busy={choosePhoto.busy}
            onPress={() => choosePhoto.run()}
          />
        )}
      </Cells>
    </Sheet>
  );
}
