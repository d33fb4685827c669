import { FRAME_FAULT_LABELS, type FrameKind, headingOf } from '@lotlap/domain';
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
import { countOf } from '@/utils/text';

/** Most browsers cannot read HEIC, which the server can. */
const HEIC_EXTENSION = /\.hei[cf]$/i;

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

  const choosePhoto = useAction(async () => {
    const [photo] = await picker.choose(false);
    if (!photo) return;
    // Checked here because the new photo displaces one that has not uploaded yet.
    if (photo.width === 0 && !HEIC_EXTENSION.test(photo.name))
      throw new Error(`${photo.name} is damaged or is not a picture`);
    const warning = await storageWarning(photos);
    if (warning) throw new Error(warning);
    await edits.addFrame(vehicle.id, {
      kind,
      index,
      headingDeg: headingOf(index, vehicle.angleCount),
      photo,
    });
  });

  return (
    <Sheet title={frameName({ kind, index }, vehicle.angleCount)} onClose={onClose}>
      {frame && <Thumbnail width="100%" fit="contain" {...sourceOf(frame)} />}
      {frame?.fault && <Notice tone="warning" message={FRAME_FAULT_LABELS[frame.fault]} />}
      {problem && <Notice tone="error" title="Upload failed" message={problem.message} />}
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
