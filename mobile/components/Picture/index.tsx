import { Image, type ImageProps } from 'expo-image';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useInventory } from '@/context/InventoryContext';
import { useOnline } from '@/context/ServicesContext';
import type { PictureSource } from '@/utils/frames';

type PictureProps = PictureSource & Omit<ImageProps, 'source'>;

/** Shows this device's own copy where there is one, and otherwise the server's. */
export function Picture({ photoKey, url, ...rest }: PictureProps) {
  const { library } = useInventory().lot;
  const local = useSyncExternalStore(library.subscribe, () => (photoKey ? library.peek(photoKey) : null));
  useEffect(() => {
    if (photoKey) void library.preview(photoKey);
  }, [library, photoKey]);
  const uri = local === undefined ? null : (local ?? url);
  // One that failed is fetched again when the connection comes back.
  const [failed, setFailed] = useState(false);
  const online = useOnline();
  return (
    <Image
      key={String(failed && online)}
      onError={() => setFailed(true)}
      source={uri ? { uri } : null}
      accessibilityLabel=""
      draggable={false}
      {...rest}
    />
  );
}
