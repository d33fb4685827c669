import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import { colors, space } from '@/constants/theme';
import type { Option } from '@/utils/options';
import { FieldFrame } from '../FieldFrame';

type SelectProps<Value> = {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function Select<Value>({ label, options, value, onChange }: SelectProps<Value>) {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? 'Choose';
  return (
    <FieldFrame focused={open} filled={Boolean(chosen)}>
      <Touchable
        aria-label={`${label}: ${shown}`}
        style={[styles.row, styles.field]}
        onPress={() => setOpen(true)}
      >
        <View style={styles.text}>
          <AppText size="caption" tone="muted">
            {label}
          </AppText>
          <AppText>{shown}</AppText>
        </View>
        <Icon name="chevron-down" />
      </Touchable>
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label={label}>
            {options.map((option) => (
              <Touchable
                key={option.label}
                role="radio"
                aria-checked={option === chosen}
                style={[styles.row, styles.option]}
                onPress={() => {
                  setOpen(false);
                  onChange(option.value);
                }}
              >
                <AppText weight={option === chosen ? 'bold' : 'regular'} style={styles.text}>
                  {option.label}
                </AppText>
                {option === chosen && <Icon name="check" size={20} />}
              </Touchable>
            ))}
          </View>
        </Sheet>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  field: { minHeight: 54, paddingHorizontal: space.gutter, paddingVertical: space.row },
  text: { flex: 1, gap: 2 },
  option: { paddingVertical: space.gutter, borderTopWidth: 1, borderColor: colors.rule },
});
