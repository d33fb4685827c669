import { CODE_LENGTH } from '@lotlap/domain';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { AppText } from '@/components/AppText';
import { colors, radius, space, textSizes } from '@/constants/theme';
import { usePulseStyle } from '@/hooks/usePulseStyle';

type CodeBoxesProps = { value: string; busy: boolean; wrong: boolean; onChange: (digits: string) => void };

function Caret() {
  const pulse = usePulseStyle(0, 500);
  return <Animated.View style={[styles.caret, pulse]} />;
}

/** One input lies unseen over the boxes, so that paste and autofill work as in any field. */
export function CodeBoxes({ value, busy, wrong, onChange }: CodeBoxesProps) {
  const [focused, setFocused] = useState(false);
  return (
    <View>
      <View aria-hidden style={styles.row}>
        {Array.from({ length: CODE_LENGTH }, (_, at) => {
          const next = focused && at === value.length;
          return (
            <View
              key={at}
              style={[styles.box, next && styles.next, busy && styles.busy, wrong && styles.wrong]}
            >
              {next ? (
                <Caret />
              ) : (
                <AppText size="page" weight="semibold" maxFontSizeMultiplier={1.4}>
                  {value[at]}
                </AppText>
              )}
            </View>
          );
        })}
      </View>
      <TextInput
        aria-label="Six-digit code"
        autoFocus
        caretHidden
        autoComplete="one-time-code"
        inputMode="numeric"
        value={value}
        style={styles.input}
        onChangeText={(typed) => !busy && onChange(typed.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.gutter },
  box: {
    flex: 1,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.ink,
    borderRadius: radius.field,
  },
  next: { borderWidth: 2, borderColor: colors.focus },
  busy: { borderColor: colors.outline, backgroundColor: colors.surface },
  wrong: { borderColor: colors.danger },
  caret: { width: 2, height: 24, backgroundColor: colors.ink },
  // iOS sends no touches to a view whose opacity is under 0.01.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: 'transparent', fontSize: textSizes.body },
});
