import { StackActions, useNavigation } from '@react-navigation/native';
import type { Vehicle } from '@lotlap/domain';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useInventory } from '@/context/InventoryContext';
import { useAction } from '@/hooks/useAction';
import { useSameVin } from '@/hooks/useSameVin';
import type { Entry } from '@/sync/changes';

type ClashNoticeProps = { title: string; vehicle: Vehicle; clash: Entry };

/** A stock number is taken either by another car, or by this very car, which a feed or a colleague added first. */
export function ClashNotice({ title, vehicle, clash }: ClashNoticeProps) {
  const navigation = useNavigation();
  const { edits } = useInventory();
  const twin = useSameVin(clash.change.type === 'addVehicle' ? vehicle.vin : '', vehicle.id);
  const merge = useAction(async (into: Vehicle) => {
    navigation.dispatch(StackActions.replace('Vehicle', { vehicleId: into.id, screen: 'Exterior' }));
    await edits.mergeInto(vehicle.id, into);
  });
  if (twin) {
    const warning = twin.photoCount > 0 ? ' Yours may replace the photos that it has.' : '';
    return (
      <Notice
        tone="warning"
        title="This car is already in the inventory"
        message={`Stock ${twin.stockNo} has the same VIN.${warning}`}
      >
        <Button
          label="Add my photos to it"
          variant="secondary"
          busy={merge.busy}
          onPress={() => merge.run(twin)}
        />
      </Notice>
    );
  }
  return (
    <Notice
      tone="error"
      title={title}
      message={`${clash.problem?.message}. Its photos are safe, and upload once you change it.`}
    >
      <Button
        label="Change stock number"
        variant="secondary"
        onPress={() => navigation.navigate('EditVehicle', { vehicleId: vehicle.id })}
      />
    </Notice>
  );
}
