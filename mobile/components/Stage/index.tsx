import type { Size } from '@lotlap/domain';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radius } from '@/constants/theme';
import { useSize } from '@/hooks/useSize';

type StageProps = {
  aspect: number;
  /** Of the window's height. Defaults to 0.58. */
  maxShare?: number;
  children: (size: Size) => ReactNode;
};

/** A picture's frame: as wide as its column, unless that would push the controls off the screen. */
export function Stage({ aspect, maxShare = 0.58, children }: StageProps) {
  const [size, onLayout] = useSize();
  const maxWidth = useWindowDimensions().height * maxShare * aspect;
  return (
    <View style={[styles.frame, { maxWidth }]}>
      <View style={{ aspectRatio: aspect }} onLayout={onLayout}>
        {children(size)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    alignSelf: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.button,
    backgroundColor: colors.surface,
  },
});
