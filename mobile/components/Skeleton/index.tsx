import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Card } from '@/components/Card';
import { Column } from '@/components/Layout';
import { colors, radius, space } from '@/constants/theme';
import { usePulseStyle } from '@/hooks/usePulseStyle';

/** List cards that are still loading, three by default. */
export function Skeleton({ rows = 3 }: { rows?: number }) {
  const pulse = usePulseStyle(0.5, 600);
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[styles.list, pulse]}>
      {Array.from({ length: rows }, (_, row) => (
        <Card key={row} style={styles.row}>
          <View style={[styles.block, styles.picture]} />
          <Column grow>
            <View style={[styles.block, styles.title]} />
            <View style={[styles.block, styles.detail]} />
          </Column>
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.row },
  row: { flexDirection: 'row', alignItems: 'center', borderColor: colors.rule },
  block: { borderRadius: radius.field, backgroundColor: colors.rule },
  picture: { width: 96, height: 72 },
  title: { width: '75%', height: 16 },
  detail: { width: '45%', height: 14 },
});
