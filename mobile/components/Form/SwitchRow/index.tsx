import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { AppText } from '@/components/AppText';
import { Column } from '@/components/Layout';
import { Helper } from '@/components/Section';
import { Touchable } from '@/components/Touchable';
import { colors, radius, space } from '@/constants/theme';

type SwitchRowProps = {
  label: string;
  helper?: string;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
};

export function SwitchRow({ label, helper, value, disabled, onChange }: SwitchRowProps) {
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? 20 : 0, { duration: 180 }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      style={styles.row}
      onPress={() => onChange(!value)}
    >
      <Column gap="hair" grow>
        <AppText weight="semibold">{label}</AppText>
        {helper ? <Helper>{helper}</Helper> : null}
      </Column>
      <View style={[styles.track, value && styles.on, disabled && styles.disabled]}>
        <Animated.View style={[styles.knob, slide]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.gutter },
  track: { width: 48, padding: 2, borderRadius: radius.pill, backgroundColor: colors.outline },
  on: { backgroundColor: colors.ink },
  disabled: { opacity: 0.45 },
  knob: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: colors.page },
});
