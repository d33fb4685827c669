import { useWindowDimensions } from 'react-native';
import { widths } from '@/constants/theme';

export const useIsWide = () => useWindowDimensions().width >= widths.twoColumns;
