import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { colors, space } from '@/constants/theme';
import type { Option } from '@/utils/options';

type FilterTabsProps<Value> = {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function FilterTabs<Value>({ label, options, value, onChange }: FilterTabsProps<Value>) {
  return (
    <View style={styles.rule}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        <View role="tablist" aria-label={label} style={styles.tabs}>
          {options.map((option) => {
            const active = option.value === value;
            return (
              <Touchable
                key={option.label}
                role="tab"
                aria-selected={active}
                style={[styles.tab, active && styles.active]}
                onPress={() => onChange(option.value)}
              >
                <AppText weight={active ? 'bold' : 'regular'} tone={active ? 'ink' : 'hint'}>
                  {option.label}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  rule: { borderBottomWidth: 1, borderColor: colors.rule },
  tabs: { flexDirection: 'row', paddingHorizontal: space.gutter },
  tab: {
    alignItems: 'center',
    // On most phones this clips the fifth tab, which shows that the row scrolls.
    paddingHorizontal: 14,
    paddingTop: space.card,
    paddingBottom: space.gutter,
    borderBottomWidth: 4,
    borderColor: 'transparent',
  },
  active: { borderColor: colors.action },
});
