import { clamp } from '@lotlap/domain';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/theme';

const LEVEL_WITHIN_DEG = 3;
const POINTS_PER_DEG = 2.5;

/** The horizon, which lines up with two fixed marks and turns teal when the phone is level. */
export function LevelGuide({ rollDeg, pitchDeg }: { rollDeg: number; pitchDeg: number }) {
  const level = Math.max(Math.abs(rollDeg), Math.abs(pitchDeg) / 2) <= LEVEL_WITHIN_DEG;
  const horizon = {
    backgroundColor: level ? colors.captured : colors.warningFill,
    transform: [{ translateY: clamp(pitchDeg, -30, 30) * POINTS_PER_DEG }, { rotate: `${-rollDeg}deg` }],
  };
  return (
    <View style={styles.guide}>
      <View style={styles.mark} />
      <View style={[styles.mark, styles.horizon, horizon]} />
      <View style={styles.mark} />
    </View>
  );
}

const styles = StyleSheet.create({
  guide: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  mark: { width: 16, height: 2, backgroundColor: colors.inverse, boxShadow: `0 0 2px ${colors.scrim}` },
  horizon: { width: 88 },
});
