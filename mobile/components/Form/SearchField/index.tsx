import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { colors, fonts, space, textSizes } from '@/constants/theme';
import { FieldFrame } from '../FieldFrame';

type SearchFieldProps = { label: string; value: string; onChange: (text: string) => void };

export function SearchField({ label, value, onChange }: SearchFieldProps) {
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame focused={focused}>
      <Row style={styles.row}>
        <Icon name="search" size={18} tone="muted" />
        <TextInput
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.hint}
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="search"
          maxLength={100}
          maxFontSizeMultiplier={2}
          value={value}
          style={styles.input}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
        />
        {value ? <IconButton icon="x" label="Clear" size={18} onPress={() => onChange('')} /> : null}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: space.gutter },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    color: colors.ink,
    fontFamily: fonts.regular,
    fontSize: textSizes.body,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
