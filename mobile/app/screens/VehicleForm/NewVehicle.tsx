import { useInventory } from '@/context/InventoryContext';
import { useAccount } from '@/context/SessionContext';
import type { ScreenProps } from '../../routes';
import { VehicleForm } from './VehicleForm';

export function NewVehicle({ navigation }: ScreenProps<'NewVehicle'>) {
  const { edits } = useInventory();
  const { defaultAngles } = useAccount().dealership;
  return (
    <VehicleForm
      title="New vehicle"
      save={(fields) => edits.addVehicle(fields, defaultAngles)}
      onSaved={(vehicleId) => navigation.replace('Vehicle', { vehicleId, screen: 'Exterior' })}
    />
  );
}
