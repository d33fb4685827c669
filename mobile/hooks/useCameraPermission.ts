import { useEffect, useState } from 'react';
import { toast } from '@/components/Toaster';
import { useServices } from '@/context/ServicesContext';
import type { Permission } from '@/device/types';
import { useForeground } from './useForeground';

/** Asks on first use, and looks again whenever the user comes back. Null until there is an answer. */
export function useCameraPermission() {
  const { camera } = useServices().device;
  const [permission, setPermission] = useState<Permission | null>(null);
  useEffect(() => {
    camera
      .permission()
      .then((found) => (found === 'undecided' ? camera.ask() : found))
      .then(setPermission, toast.failure);
  }, [camera]);
  useForeground(() => {
    camera.permission().then((found) => found !== 'undecided' && setPermission(found), toast.failure);
  });
  return { permission, ask: () => camera.ask().then(setPermission, toast.failure) };
}
