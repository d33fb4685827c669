import { heroIndex, NEXT_STEP, type Spin, type SpinSettings } from '@lotlap/domain';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button } from '@/components/Button';
import { CropBox } from '@/components/CropBox';
import { SwitchRow } from '@/components/Form/SwitchRow';
import { Split } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Helper, Section } from '@/components/Section';
import { SpinView } from '@/components/SpinView';
import { useInventory } from '@/context/InventoryContext';
import { useAccount } from '@/context/SessionContext';
import { useAction } from '@/hooks/useAction';
import { useBackgrounds } from '@/hooks/useBackgrounds';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { originalTurntable } from '@/utils/frames';
import { type VehicleScreenProps, withVehicle } from '../withVehicle';
import { BackgroundPicker } from './BackgroundPicker';
import { usePreview } from './usePreview';

const FIRST_CROP = { x: 0.04, y: 0.08, width: 0.92, height: 0.84 };

/** A first spin opens aligned and on the dealer's default, so that one tap finishes it. */
function openingSettings(spin: Spin | null, defaultBackgroundId: string | null): SpinSettings {
  const {
    backgroundMode = 'custom',
    backgroundId = defaultBackgroundId,
    aligned = true,
    crop = null,
  } = spin ?? {};
  return backgroundMode === 'custom' && backgroundId
    ? { backgroundMode, backgroundId, aligned, crop }
    : {
        backgroundMode: backgroundMode === 'original' ? 'original' : 'white',
        backgroundId: null,
        aligned,
        crop,
      };
}

function Editor({ vehicle, navigation }: VehicleScreenProps<'SpinEditor'>) {
  const { edits } = useInventory();
  const { defaultBackgroundId } = useAccount().dealership;
  const backgrounds = useBackgrounds();
  const [changes, setChanges] = useState<Partial<SpinSettings>>({});
  const [index, setIndex] = useState(heroIndex(vehicle.angleCount));
  const opening = openingSettings(vehicle.spin, defaultBackgroundId);
  const settings = { ...opening, ...changes };
  // The background and the alignment decide where the car stands, and the crop does not follow it.
  const [isCropOutdated, setCropOutdated] = useState(false);
  function changeSettings(more: Partial<SpinSettings>) {
    setChanges((made) => ({ ...made, ...more }));
    setCropOutdated(more.crop === undefined);
  }
  const { turntable, note } = usePreview(vehicle, settings);
  const allowLeaving = useLeaveGuard(JSON.stringify(settings) !== JSON.stringify(opening));
  const unfinished = vehicle.status === 'draft';
  const { crop } = settings;
  const { width, height } = useWindowDimensions();
  const upright = height > width;

  const save = useAction(async () => {
    await edits.saveSpin(vehicle.id, settings);
    allowLeaving();
    navigation.popTo('Vehicle', { vehicleId: vehicle.id, screen: 'Hotspots' });
  });

  const footer = (
    <>
      {(unfinished || note !== null) && <Helper centered>{unfinished ? NEXT_STEP.draft : note}</Helper>}
      {crop && isCropOutdated && <Notice tone="warning" message="The car may have moved. Check the crop." />}
      <Button label="Save" disabled={unfinished} busy={save.busy} onPress={() => save.run()} />
    </>
  );
  const preview = (
    <SpinView {...turntable} index={index} maxShare={upright ? 0.36 : undefined} onTurn={setIndex}>
      {(size) =>
        crop && <CropBox crop={crop} size={size} onChange={(next) => changeSettings({ crop: next })} />
      }
    </SpinView>
  );
  return (
    <Screen title="Spin editor" layout="wide" lead={upright && preview} footer={footer}>
      <Split lead={!upright && preview}>
        <Section title="Background">
          <BackgroundPicker
            backgrounds={backgrounds.data ?? []}
            original={originalTurntable(vehicle).pictures[heroIndex(vehicle.angleCount)]}
            value={settings}
            onChange={changeSettings}
          />
        </Section>
        <SwitchRow
          label="Auto-align"
          helper="Centers and scales the car so it turns smoothly."
          value={settings.aligned}
          onChange={(aligned) => changeSettings({ aligned })}
        />
        <SwitchRow
          label="Crop"
          helper={
            crop
              ? 'Drag the corners, then turn the car to check its sides.'
              : 'Trims every frame the same way.'
          }
          value={Boolean(crop)}
          onChange={(on) => changeSettings({ crop: on ? FIRST_CROP : null })}
        />
      </Split>
    </Screen>
  );
}

export const SpinEditor = withVehicle(Editor);
