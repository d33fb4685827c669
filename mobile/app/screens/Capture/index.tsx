import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { storageWarning } from '@/capture/room';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { toast } from '@/components/Toaster';
import { colors } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { useCameraPermission } from '@/hooks/useCameraPermission';
import { messageOf } from '@/utils/text';
import { type VehicleScreenProps, withVehicle } from '../withVehicle';
import { PermissionCard } from './PermissionCard';
import { Shooting } from './Shooting';

/** Spin capture and Interior capture: the camera, or the reason why it cannot open. */
function CameraOrReason({ vehicle, route, navigation }: VehicleScreenProps<'Capture'>) {
  const { kind, retake } = route.params;
  const { camera, photos } = useServices().device;
  const { permission, ask } = useCameraPermission();
  const [breakdown, setBreakdown] = useState<string | null>(null);
  const room = useQuery({ queryKey: ['storage'], queryFn: () => storageWarning(photos), gcTime: 0 });

  const blocked = (reason: ReactNode) => (
    <Screen title={kind === 'exterior' ? 'Spin capture' : 'Interior capture'}>{reason}</Screen>
  );
  if (room.data) {
    return blocked(
      <EmptyState icon="hard-drive" title="Storage is almost full" message={room.data}>
        <Button label="Check again" variant="secondary" onPress={() => room.refetch()} />
      </EmptyState>,
    );
  }
  if (permission === null || room.isPending) return <View style={styles.opening} />;
  if (permission !== 'granted') {
    return blocked(
      <PermissionCard
        onOpenSettings={() => camera.openSettings().catch((error) => toast.warning(messageOf(error)))}
        onRetry={ask}
      />,
    );
  }
  if (breakdown !== null) {
    return blocked(
      <EmptyState icon="camera-off" title="The camera could not start" message={breakdown}>
        <Button label="Try again" variant="secondary" onPress={() => setBreakdown(null)} />
      </EmptyState>,
    );
  }

  const back = () =>
    navigation.popTo('Vehicle', {
      vehicleId: vehicle.id,
      screen: kind === 'exterior' ? 'Exterior' : 'Interior',
    });
  const toEditor = () => navigation.replace('SpinEditor', { vehicleId: vehicle.id });
  return (
    <Shooting
      vehicle={vehicle}
      kind={kind}
      retake={retake}
      onFiled={() => void room.refetch()}
      onBroken={setBreakdown}
      onClose={back}
      onDone={kind === 'exterior' && retake === undefined ? toEditor : back}
    />
  );
}

export const Capture = withVehicle(CameraOrReason);

const styles = StyleSheet.create({ opening: { flex: 1, backgroundColor: colors.ink } });
