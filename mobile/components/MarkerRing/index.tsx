import { headingOf } from '@lotlap/domain';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { AppText } from '@/components/AppText';
import { colors, radius } from '@/constants/theme';

const SIZE_PT = 104;

type MarkerRingProps = {
  taken: boolean[];
  target: number | null;
  /** Where the photographer is, clockwise from the first marker. Null when that is not known. */
  headingDeg: number | null;
};

const Markers = memo(function Markers({ taken, target }: Omit<MarkerRingProps, 'headingDeg'>) {
  return (
    <Svg viewBox="-52 -52 104 104" style={StyleSheet.absoluteFill}>
      {taken.map((done, index) => (
        <Line
          key={index}
          y1={-48}
          y2={index === target ? -39 : -42}
          transform={`rotate(${headingOf(index, taken.length)})`}
          stroke={done ? colors.captured : index === target ? colors.inverse : colors.outline}
          strokeWidth={Math.min(6, 140 / taken.length)}
          strokeLinecap="round"
        />
      ))}
    </Svg>
  );
});

/** The lap from above, with the first marker at the top. */
export function MarkerRing({ taken, target, headingDeg }: MarkerRingProps) {
  const count = taken.filter(Boolean).length;
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Angles captured"
      aria-valuemin={0}
      aria-valuemax={taken.length}
      aria-valuenow={count}
      style={styles.ring}
    >
      <Markers taken={taken} target={target} />
      {headingDeg !== null && (
        <View style={[styles.hand, { transform: [{ rotate: `${headingDeg}deg` }] }]}>
          <View style={styles.you} />
        </View>
      )}
      <AppText size="page" weight="bold" tone="inverse" allowFontScaling={false}>
        {count}
      </AppText>
      <AppText size="caption" tone="border" allowFontScaling={false} style={styles.total}>
        of {taken.length}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE_PT, height: SIZE_PT, alignItems: 'center', justifyContent: 'center' },
  hand: { position: 'absolute', width: 8, height: 70 },
  you: { height: 8, borderRadius: radius.pill, backgroundColor: colors.inverse },
  total: { marginTop: -3 },
});
