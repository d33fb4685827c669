import { useState } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FrameGrid } from '@/components/FrameGrid';
import { Cells, Split } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { PanoramaView, STRAIGHT_AHEAD } from '@/components/PanoramaView';
import { Section } from '@/components/Section';
import { useInventory } from '@/context/InventoryContext';
import { useServices } from '@/context/ServicesContext';
import type { Photo } from '@/device/types';
import { useAction } from '@/hooks/useAction';
import { useShoot } from '@/hooks/useShoot';
import { cabinOf } from '@/utils/cabin';
import { lapOf } from '@/utils/frames';
import { pickPhoto } from '@/utils/pickPhoto';
import { countOf } from '@/utils/text';
import { TabPage, type TabProps } from './TabPage';

function StitchNotice({ vehicle }: TabProps) {
  const { panorama } = vehicle;
  const lap = lapOf(vehicle, 'interior');
  const missing = lap.filter((frame) => !frame).length;
  if (missing > 0 && missing < lap.length)
    return <Notice message={`${countOf(missing, 'photo')} to go before the panorama can be stitched.`} />;
  if (panorama?.state === 'stitching')
    return (
      <Notice icon="zap" title="Stitching the panorama" message="It shows here as soon as it is ready." />
    );
  if (panorama?.state === 'failed' && vehicle.unsent.length === 0)
    return <Notice tone="error" title="The panorama could not be made" message={panorama.error} />;
  if (cabinOf(vehicle)?.stitched === false)
    return (
      <Notice message="These are the separate photos, side by side. They are stitched once they have uploaded." />
    );
  return null;
}

export function Interior({ vehicle }: TabProps) {
  const { picker } = useServices().device;
  const { edits } = useInventory();
  const shoot = useShoot(vehicle);
  const [direction, setDirection] = useState(STRAIGHT_AHEAD);
  const cabin = cabinOf(vehicle);
  const lap = lapOf(vehicle, 'interior');
  const [replacement, setReplacement] = useState<Photo | null>(null);

  const keep = useAction(async (photo: Photo) => {
    setReplacement(null);
    await edits.importPanorama(vehicle.id, photo);
  });
  const pick = useAction(async () => {
    const photo = await pickPhoto(picker);
    if (!photo) return;
    if (cabin) setReplacement(photo);
    else keep.run(photo);
  });

  // Not a sheet: on iOS the picker resolves while it is still closing, when no Modal can be presented.
  const confirmation = replacement && (
    <Notice
      tone="warning"
      title="Replace the interior?"
      message="The picture you chose takes the place of the interior photos that this vehicle has now."
    >
      <Cells minWidth={120}>
        <Button label="Cancel" variant="secondary" onPress={() => setReplacement(null)} />
        <Button label="Replace" variant="destructive" onPress={() => keep.run(replacement)} />
      </Cells>
    </Notice>
  );

  const buttons = (
    <Cells minWidth={175}>
      <Button
        label="Shoot interior"
        icon="camera"
        variant={cabin?.stitched || !lap.includes(null) ? 'secondary' : 'primary'}
        onPress={() => shoot('interior')}
      />
      <Button
        label="Import 360°"
        icon="image"
        variant="secondary"
        busy={keep.busy}
        onPress={() => pick.run()}
      />
    </Cells>
  );

  return (
    <TabPage vehicle={vehicle}>
      <StitchNotice vehicle={vehicle} />
      {cabin ? (
        <Split
          lead={
            <>
              <PanoramaView cabin={cabin} direction={direction} onLook={setDirection} />
              {confirmation ?? buttons}
            </>
          }
        >
          {lap.some(Boolean) ? (
            <FrameGrid vehicle={vehicle} kind="interior" />
          ) : (
            <Section
              title="Imported 360° picture"
              helper="Drag to look round. Mark features and damage on the Hotspots tab."
            />
          )}
        </Split>
      ) : (
        <EmptyState
          icon="aperture"
          title="Show the cabin too"
          message="Hold the phone upright between the front seats and turn it once round. Or import a 2:1 picture from a 360° camera."
        >
          {buttons}
        </EmptyState>
      )}
    </TabPage>
  );
}
