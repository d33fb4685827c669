import { ANGLE_COUNTS, type AngleCount } from '@lotlap/domain';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Segmented } from '@/components/Form/Segmented';
import { Split } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { SpinView } from '@/components/SpinView';
import { Thumbnail } from '@/components/Thumbnail';
import { evenLap, inNameOrder } from '@/capture/importedLap';
import { storageWarning } from '@/capture/room';
import { useInventory } from '@/context/InventoryContext';
import { useServices } from '@/context/ServicesContext';
import type { Photo } from '@/device/types';
import { useAction } from '@/hooks/useAction';
import { aspectOf, lapOf } from '@/utils/frames';
import { optionsOf } from '@/utils/options';
import { countOf } from '@/utils/text';
import { type VehicleScreenProps, withVehicle } from './withVehicle';

const FEWEST = ANGLE_COUNTS[0];
const DIRECTIONS = [
  { value: true, label: 'Clockwise' },
  { value: false, label: 'Counterclockwise' },
];

type ArrangeProps = VehicleScreenProps<'ImportPhotos'> & { photos: Photo[]; onChooseAgain: () => void };

function Arrange({ vehicle, navigation, photos, onChooseAgain }: ArrangeProps) {
  const { edits } = useInventory();
  const counts = ANGLE_COUNTS.filter((each) => each <= photos.length);
  const [count, setCount] = useState<AngleCount>(
    counts.findLast((each) => each <= vehicle.angleCount) ?? FEWEST,
  );
  const [nose, setNose] = useState(0);
  const [clockwise, setClockwise] = useState(true);
  const [replaced] = useState(() => lapOf(vehicle, 'exterior').filter(Boolean).length);
  const lap = evenLap(photos, nose, clockwise, count);
  const restarts = count !== vehicle.angleCount;

  const save = useAction(async () => {
    await edits.importLap(vehicle.id, count, lap);
    if (navigation.isFocused()) navigation.replace('SpinEditor', { vehicleId: vehicle.id });
  });

  return (
    <Screen
      title="Import photos"
      layout="wide"
      footer={<Button label={`Import ${count} photos`} busy={save.busy} onPress={() => save.run()} />}
    >
      <Split
        lead={
          <Section title="Find the nose" helper="Drag until the car faces you head-on.">
            <SpinView
              aspect={aspectOf(photos[0])}
              pictures={photos.map(({ uri }) => ({ url: uri }))}
              index={nose}
              caption={photos[nose]?.name || 'Photo'}
              reach={2}
              onTurn={setNose}
            />
          </Section>
        }
      >
        <Section
          title="Direction of the walk"
          helper="In the photo below, the nose should point to the right. If it points left, change the direction."
        >
          <Segmented label="Direction" options={DIRECTIONS} value={clockwise} onChange={setClockwise} />
          <Thumbnail width="100%" fit="contain" url={lap[count / 4]?.uri} />
        </Section>
        <Section title="Angles" helper={`Taken evenly from your ${photos.length} photos.`}>
          <Segmented label="Angles" options={optionsOf(counts)} value={count} onChange={setCount} />
        </Section>
        {replaced > 0 && (
          <Notice
            tone="warning"
            message={`These replace the ${countOf(replaced, 'exterior photo')} this vehicle has${restarts ? ', and the hotspots on them are deleted' : ''}.`}
          />
        )}
        <Button label="Choose other photos" variant="link" disabled={save.busy} onPress={onChooseAgain} />
      </Split>
    </Screen>
  );
}

function Import(props: VehicleScreenProps<'ImportPhotos'>) {
  const { device } = useServices();
  const [photos, setPhotos] = useState<Photo[]>([]);
  const choose = useAction(async () => {
    const picked = await device.picker.choose(true);
    if (picked.length === 0) return;
    if (picked.length < FEWEST)
      throw new Error(`A spin needs at least ${FEWEST} photos. You chose ${picked.length}.`);
    const warning = await storageWarning(device.photos);
    if (warning) throw new Error(warning);
    setPhotos(inNameOrder(picked));
  });

  if (photos.length > 0)
    return <Arrange key={photos[0]?.uri} {...props} photos={photos} onChooseAgain={() => choose.run()} />;
  return (
    <Screen title="Import photos">
      <EmptyState
        title="Use a lap you already have"
        message={`Choose every photo of one walk round the car, ${FEWEST} or more. They are put in order by file name.`}
      >
        <Button label="Choose photos" icon="image" busy={choose.busy} onPress={() => choose.run()} />
      </EmptyState>
    </Screen>
  );
}

export const ImportPhotos = withVehicle(Import);
