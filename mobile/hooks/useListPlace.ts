import { useFocusEffect } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef } from 'react';

/**
 * In a browser a covered list measures its rows as empty, and so loses its place. Call `markPlace`
 * before leaving, and the list is put back on return.
 */
export function useListPlace<Item>() {
  const list = useRef<FlashListRef<Item>>(null);
  const place = useRef<{ index: number; viewOffset: number } | null>(null);
  useFocusEffect(
    useCallback(() => {
      if (place.current) void list.current?.scrollToIndex({ ...place.current, animated: false });
      place.current = null;
    }, []),
  );
  const markPlace = useCallback(() => {
    const rows = list.current;
    const index = rows?.getFirstVisibleIndex() ?? 0;
    const top = rows?.getLayout(index)?.y;
    if (rows && top)
      place.current = {
        index,
        viewOffset: rows.getAbsoluteLastScrollOffset() - rows.getFirstItemOffset() - top,
      };
  }, []);
  return [list, markPlace] as const;
}
