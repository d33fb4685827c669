import type { Size } from '@lotlap/domain';
import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's size, and the `onLayout` that measures it. Zero until the first layout. */
export function useSize() {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A browser reports zero for a screen that another one covers.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  };
  return [size, onLayout] as const;
}
