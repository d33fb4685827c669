import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ComponentType, ReactNode } from 'react';
import { Button } from '@/components/Button';
import { DroppedWorkNotice } from '@/components/DroppedWorkNotice';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { BUSY_POLL_MS, IDLE_POLL_MS } from '@/constants/timing';
import { useInventory, useVehicle } from '@/context/InventoryContext';
import type { LotVehicle } from '@/sync/lot';
import type { ScreenProps, StackRoutes } from '../routes';

const serverIsBusy = ({ status, panorama, frames, unsent, detailed }: LotVehicle) =>
  !detailed ||
  (unsent.length === 0 &&
    (status === 'processing' ||
      panorama?.state === 'stitching' ||
      frames.some((frame) => !frame.previewUrl && !frame.analysisFailed)));

type VehicleGateProps = { vehicleId: string; children: (vehicle: LotVehicle) => ReactNode };

/** Keeps a vehicle fresh for the screen that shows it, and says why when there is none. */
function VehicleGate({ vehicleId, children }: VehicleGateProps) {
  const navigation = useNavigation();
  const { lot } = useInventory();
  const vehicle = useVehicle(vehicleId);
  const { data, error, refetch } = useQuery({
    // The key changes when the last unsent change has gone, which fetches the server's view of it.
    queryKey: ['vehicle', vehicleId, Boolean(vehicle?.unsent.length)],
    queryFn: () => lot.refresh(vehicleId),
    enabled: useIsFocused(),
    refetchInterval: vehicle && serverIsBusy(vehicle) ? BUSY_POLL_MS : IDLE_POLL_MS,
  });
  if (vehicle) return children(vehicle);
  return (
    <Screen title="Vehicle">
      <DroppedWorkNotice vehicleId={vehicleId} />
      <Loaded query={{ data, error, refetch }} what="this vehicle">
        {() => (
          <EmptyState icon="trash-2" title="This vehicle has been deleted">
            <Button
              label="Go to Inventory"
              onPress={() => navigation.navigate('Inventory', undefined, { pop: true })}
            />
          </EmptyState>
        )}
      </Loaded>
    </Screen>
  );
}

export type VehicleScreenProps<Name extends keyof StackRoutes> = ScreenProps<Name> & { vehicle: LotVehicle };

/** Makes a screen of a component that needs its route's vehicle. */
export function withVehicle<Props extends { route: { params: { vehicleId: string } } }>(
  Content: ComponentType<Props & { vehicle: LotVehicle }>,
) {
  return function VehicleScreen(props: Props) {
    const { vehicleId } = props.route.params;
    return (
      <VehicleGate key={vehicleId} vehicleId={vehicleId}>
        {(vehicle) => <Content {...props} vehicle={vehicle} />}
      </VehicleGate>
    );
  };
}
