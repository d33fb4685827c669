import { type VehicleFields, vehicleTitle } from '@lotlap/domain';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { toast } from '@/components/Toaster';
import { useConfirm } from '@/context/ConfirmContext';
import { useInventory } from '@/context/InventoryContext';
import { useAction } from '@/hooks/useAction';
import { changedFields } from '@/utils/changedFields';
import { type VehicleScreenProps, withVehicle } from '../withVehicle';
import { VehicleForm } from './VehicleForm';

function Editing({ vehicle, navigation }: VehicleScreenProps<'EditVehicle'>) {
  const { edits } = useInventory();
  const confirm = useConfirm();
  const [opened] = useState(vehicle);
  const remove = useAction(async () => {
    await edits.deleteVehicle(vehicle.id);
    navigation.popToTop();
    toast.success('Vehicle deleted');
  });
  const ask = () =>
    confirm({
      title: `Delete the ${vehicleTitle(vehicle)}?`,
      message: `Stock ${vehicle.stockNo} and all its photos, hotspots and exports go for good. Its share link stops working.`,
      action: 'Delete',
      onConfirm: remove.run,
    });
  async function save(fields: VehicleFields) {
    await edits.editVehicle(vehicle.id, changedFields(opened, fields));
    return vehicle.id;
  }
  return (
    <VehicleForm title="Edit vehicle" vehicle={opened} save={save} onSaved={() => navigation.goBack()}>
      <Button
        label="Delete vehicle"
        variant="destructiveLink"
        icon="trash-2"
        busy={remove.busy}
        onPress={ask}
      />
    </VehicleForm>
  );
}

export const EditVehicle = withVehicle(Editing);
