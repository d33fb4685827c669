import { zodResolver } from '@hookform/resolvers/zod';
import {
  EXTERIOR_PANELS,
  type Hotspot,
  type HotspotPlace,
  hotspotSchema,
  INTERIOR_PANELS,
  type Panel,
  settleHotspot,
  SEVERITY_LABELS,
  suggestPanel,
} from '@lotlap/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import type { z } from 'zod';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { CloseupField } from '@/components/Form/CloseupField';
import { Segmented } from '@/components/Form/Segmented';
import { Select } from '@/components/Form/Select';
import { TextField } from '@/components/Form/TextField';
import { HotspotCrop } from '@/components/HotspotCrop';
import { Column } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Stage } from '@/components/Stage';
import { useConfirm } from '@/context/ConfirmContext';
import { useInventory } from '@/context/InventoryContext';
import type { Photo } from '@/device/types';
import { useAction } from '@/hooks/useAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import type { LotVehicle } from '@/sync/lot';
import { changedFields } from '@/utils/changedFields';
import { pictureOfPlace } from '@/utils/frames';
import { labelledOptions, optionsOf } from '@/utils/options';
import { type VehicleScreenProps, withVehicle } from './withVehicle';

const TYPES = labelledOptions({ feature: 'Feature', damage: 'Damage' });
const SEVERITIES = labelledOptions(SEVERITY_LABELS);
const PANELS = { exterior: optionsOf<Panel>(EXTERIOR_PANELS), interior: optionsOf<Panel>(INTERIOR_PANELS) };

const formSchema = hotspotSchema.pick({ type: true, title: true, note: true, severity: true, panel: true });

type FormProps = { vehicle: LotVehicle; hotspotId: string; place: HotspotPlace; existing?: Hotspot };

function Form({ vehicle, hotspotId, place, existing }: FormProps) {
  const navigation = useNavigation();
  const { edits } = useInventory();
  const confirm = useConfirm();
  const [opened] = useState(existing);
  /** Undefined while it is as it was, and null once removed. */
  const [closeup, setCloseup] = useState<Photo | null>();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    mode: 'onChange',
    defaultValues: {
      type: opened?.type ?? 'feature',
      title: opened?.title ?? '',
      note: opened?.note ?? '',
      severity: opened?.severity ?? 'minor',
      panel: opened?.panel ?? suggestPanel(place, vehicle.angleCount),
    },
  });
  const { value: type, onChange: setType } = useController({ control, name: 'type' }).field;
  const { value: severity, onChange: setSeverity } = useController({ control, name: 'severity' }).field;
  const { value: panel, onChange: setPanel } = useController({ control, name: 'panel' }).field;
  const allowLeaving = useLeaveGuard(formState.isDirty || closeup !== undefined);
  const picture = pictureOfPlace(vehicle, place);

  function leave() {
    allowLeaving();
    navigation.goBack();
  }

  const save = useAction(async (typed: z.output<typeof formSchema>) => {
    const photoKey = closeup === null ? null : opened?.photoKey;
    const fields = settleHotspot({ ...(opened ?? place), ...typed, photoKey }, vehicle.angleCount);
    if (existing) await edits.editHotspot(vehicle.id, hotspotId, changedFields(opened ?? existing, fields));
    else await edits.addHotspot(vehicle.id, hotspotId, fields);
    if (closeup) await edits.setCloseup(vehicle.id, hotspotId, closeup);
    leave();
  });
  const remove = useAction(async () => {
    leave();
    await edits.deleteHotspot(vehicle.id, hotspotId);
  });
  const askToRemove = () =>
    confirm({
      title: 'Delete this hotspot?',
      message: `"${existing?.title}" is removed, with its note and close-up.`,
      action: 'Delete',
      onConfirm: remove.run,
    });

  return (
    <Screen
      title={opened ? 'Edit hotspot' : 'New hotspot'}
      footer={<Button label="Save" busy={save.busy} onPress={() => handleSubmit(save.run)()} />}
    >
      <Column gap="gutter">
        {picture && (
          <Stage aspect={3}>{(size) => <HotspotCrop picture={picture} point={place} size={size} />}</Stage>
        )}
        <Segmented label="Type" options={TYPES} value={type} onChange={setType} />
        <TextField
          control={control}
          name="title"
          label="Title"
          placeholder={type === 'damage' ? 'What is wrong?' : 'What should shoppers notice?'}
        />
        <TextField control={control} name="note" label="Note" placeholder="Optional" multiline />
      </Column>
      {type === 'damage' && (
        <Section title="Severity and panel">
          <Column gap="gutter">
            <Segmented label="Severity" options={SEVERITIES} value={severity} onChange={setSeverity} />
            <Select label="Panel" options={PANELS[place.target]} value={panel} onChange={setPanel} />
          </Column>
        </Section>
      )}
      <CloseupField
        source={
          closeup === undefined
            ? { photoKey: existing?.photoKey, url: existing?.photoUrl }
            : { url: closeup?.uri }
        }
        onChange={setCloseup}
      />
      {opened && (
        <Button label="Delete hotspot" icon="trash-2" variant="destructiveLink" onPress={askToRemove} />
      )}
    </Screen>
  );
}

function FormOrGone({ vehicle, route }: VehicleScreenProps<'Hotspot'>) {
  const { hotspotId } = route.params;
  const existing = vehicle.hotspots.find(({ id }) => id === hotspotId);
  const place = existing ?? route.params.place;
  if (place) return <Form vehicle={vehicle} hotspotId={hotspotId} place={place} existing={existing} />;
  return (
    <Screen title="Hotspot">
      <EmptyState icon="map-pin" title="This hotspot has been deleted" />
    </Screen>
  );
}

export const HotspotForm = withVehicle(FormOrGone);
