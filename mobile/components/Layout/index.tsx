import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { space } from '@/constants/theme';
import { useIsWide } from '@/hooks/useIsWide';

type GroupProps = ViewProps & {
  /** Defaults to row. */
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
};

export function Column({ gap = 'row', grow, style, ...rest }: GroupProps) {
  return <View style={[{ gap: space[gap] }, grow && styles.grow, style]} {...rest} />;
}

export function Row({ wrap, style, ...rest }: GroupProps & { wrap?: boolean }) {
  return <Column style={[styles.row, wrap && styles.wrap, style]} {...rest} />;
}

/** Equal cells side by side, which stack when each would be narrower than `minWidth` (140 by default). */
export function Cells({
  children,
  minWidth = 140,
  gap = 'gutter',
}: Pick<GroupProps, 'children' | 'gap'> & { minWidth?: number }) {
  const flexBasis = minWidth * useWindowDimensions().fontScale;
  return (
    <View style={[styles.cells, { gap: space[gap] }]}>
      {Children.map(
        children,
        (child) => child && <View style={{ flexGrow: 1, flexShrink: 1, flexBasis }}>{child}</View>,
      )}
    </View>
  );
}

/** A picture above its controls on a phone, and beside them in a wide window. */
export function Split({ lead, children }: { lead: ReactNode; children: ReactNode }) {
  const wide = useIsWide();
  return (
    <Column gap={wide ? 'page' : 'block'} style={wide && styles.split}>
      {lead ? (
        <Column gap="gutter" style={wide && styles.lead}>
          {lead}
        </Column>
      ) : null}
      <Column gap="block" grow={wide}>
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  cells: { flexDirection: 'row', flexWrap: 'wrap' },
  split: { flexDirection: 'row', alignItems: 'flex-start' },
  lead: { flex: 1.4 },
});
