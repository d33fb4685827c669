import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { colors, radius, space } from '@/constants/theme';
import type { Option } from '@/utils/options';

type SegmentedProps<Value> = {
  /** Read out by screen readers. */
  label: string;
  /** Two to four. */
  options: Option<Value>[];
  value: Value;
  disabled?: boolean;
  onChange: (value: Value) => void;
};

export function Segmented<Value>({ label, options, value, disabled, onChange }: SegmentedProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            disabled={disabled}
            style={styles.segment}
            onPress={() => !chosen && onChange(option.value)}
          >
            <View style={[styles.thumb, chosen && { backgroundColor: disabled ? colors.hint : colors.ink }]}>
              <AppText size="small" weight="semibold" tone={chosen ? 'inverse' : 'strong'} centered>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: 22, backgroundColor: colors.rule },
  segment: { flexGrow: 1, padding: 3, borderRadius: radius.pill },
  thumb: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.row, borderRadius: 19 },
});
