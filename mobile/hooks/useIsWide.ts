import { useWindowDimensions } from 'react-native';
import { widths } from '@/constants/theme';

/** A phone on its side is not wide, or turning it for the camera would rearrange every screen underneath. */
const PHONE_SIDE_PT = 480;

export function useIsWide() {
  const { width, height } = useWindowDimensions();
  return width >= widths.twoColumns && height > PHONE_SIDE_PT;
}
