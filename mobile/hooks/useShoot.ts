import { frameCountOf, type FrameKind } from '@lotlap/domain';
import { useNavigation } from '@react-navigation/native';
import { useConfirm } from '@/context/ConfirmContext';
import { useServices } from '@/context/ServicesContext';
import type { LotVehicle } from '@/sync/lot';
import { isWhole } from '@/utils/frames';

/** Opens the camera: for the angles that are missing, for all of them again, or to retake one. */
export function useShoot(vehicle: LotVehicle) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { motion } = useServices().device;
  return (kind: FrameKind, retake?: number) => {
    const open = () => {
      motion.prepare();
      navigation.navigate('Capture', {
        vehicleId: vehicle.id,
        kind,
        ...(retake !== undefined && { retake }),
      });
    };
    if (retake !== undefined || !isWhole(vehicle, kind)) return open();
    confirm({
      title: `Shoot the ${kind} again?`,
      message: `Each new photo replaces one of the ${frameCountOf(kind, vehicle.angleCount)} you have. To redo a single angle, tap its frame instead.`,
      action: 'Shoot again',
      onConfirm: open,
    });
  };
}
