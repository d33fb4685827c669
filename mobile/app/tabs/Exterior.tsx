import { ANGLE_COUNTS, type AngleCount } from '@lotlap/domain';
import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Segmented } from '@/components/Form/Segmented';
import { FrameGrid } from '@/components/FrameGrid';
import { Cells, Column, Split } from '@/components/Layout';
import { Helper, Section } from '@/components/Section';
import { SpinView } from '@/components/SpinView';
import { useConfirm } from '@/context/ConfirmContext';
import { useInventory } from '@/context/InventoryContext';
import { useAction } from '@/hooks/useAction';
import { useShoot } from '@/hooks/useShoot';
import { useTurntable } from '@/hooks/useTurntable';
import { lapOf } from '@/utils/frames';
import { countOf } from '@/utils/text';
import { TabPage, type TabProps } from './TabPage';

const ANGLES = ANGLE_COUNTS.map((value) => ({ value, label: `${value} angles` }));

function AngleChoice({ vehicle, shot }: TabProps & { shot: number }) {
  const { edits } = useInventory();
  const confirm = useConfirm();
  const restart = useAction((angleCount: AngleCount) => edits.editVehicle(vehicle.id, { angleCount }));
  const ask = (angleCount: AngleCount) =>
    confirm({
      title: `Start again with ${angleCount} angles?`,
      message: `This deletes the ${countOf(shot, 'exterior photo')} you have, and the hotspots on them.`,
      action: 'Start again',
      onConfirm: () => restart.run(angleCount),
    });
  return (
    <Segmented
      label="Angles"
      options={ANGLES}
      value={vehicle.angleCount}
      onChange={shot > 0 ? ask : restart.run}
    />
  );
}

export function Exterior({ vehicle }: TabProps) {
  const navigation = useNavigation();
  const shoot = useShoot(vehicle);
  const { view } = useTurntable(vehicle);
  const { id: vehicleId, angleCount, status } = vehicle;
  const shot = lapOf(vehicle, 'exterior').filter(Boolean).length;
  const whole = shot === angleCount;

  const shootButton = (
    <Button
      label="Shoot spin"
      icon="camera"
      variant={whole ? 'secondary' : 'primary'}
      onPress={() => shoot('exterior')}
    />
  );
  const importButton = (
    <Button
      label="Import photos"
      icon="image"
      variant="secondary"
      onPress={() => navigation.navigate('ImportPhotos', { vehicleId })}
    />
  );

  if (shot === 0) {
    return (
      <TabPage vehicle={vehicle}>
        <EmptyState
          title="Walk once round the car"
          message="Start at the nose, a few steps back. The phone takes each photo for you."
        >
          {vehicle.detailed && <AngleChoice vehicle={vehicle} shot={shot} />}
          <Column>
            {shootButton}
            {vehicle.detailed && importButton}
          </Column>
        </EmptyState>
      </TabPage>
    );
  }

  const lead = (
    <>
      <SpinView {...view} />
      {whole ? (
        <Button
          label="Edit spin"
          icon="sliders"
          variant={status === 'captured' || status === 'failed' ? 'primary' : 'secondary'}
          onPress={() => navigation.navigate('SpinEditor', { vehicleId })}
        />
      ) : (
        <Helper centered>
          {countOf(angleCount - shot, 'angle')} to go. The camera carries on where you stopped.
        </Helper>
      )}
      <Cells minWidth={160}>
        {shootButton}
        {importButton}
      </Cells>
    </>
  );
  return (
    <TabPage vehicle={vehicle}>
      <Split lead={lead}>
        <FrameGrid vehicle={vehicle} kind="exterior" />
        <Section title="Angles" helper="Another number starts the spin again.">
          <AngleChoice vehicle={vehicle} shot={shot} />
        </Section>
      </Split>
    </TabPage>
  );
}
