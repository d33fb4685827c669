import { useState } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { AppText } from '@/components/AppText';
import { colors, fonts, space, textSizes } from '@/constants/theme';
import { useSize } from '@/hooks/useSize';
import { FieldFrame } from '../FieldFrame';

const USUAL_LABEL_PT = 23;

type TextFieldProps<Values extends FieldValues, Output> = TextInputProps & {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  label: string;
  helper?: string;
  onLeave?: () => void;
};

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  helper,
  onLeave,
  style,
  ...rest
}: TextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [focused, setFocused] = useState(false);
  const [labelSize, onLabelLayout] = useSize();
  return (
    <FieldFrame focused={focused} filled={Boolean(value)} error={error?.message} helper={helper}>
      <TextInput
        ref={ref}
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={String(value ?? '')}
        placeholderTextColor={colors.hint}
        maxFontSizeMultiplier={2}
        style={[
          styles.input,
          { paddingTop: (labelSize.height || USUAL_LABEL_PT) + 2 },
          rest.multiline && styles.lines,
          style,
        ]}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onLeave?.();
          onBlur();
        }}
        {...rest}
      />
      <AppText
        aria-hidden
        size="caption"
        tone={error ? 'error' : 'muted'}
        numberOfLines={1}
        style={styles.label}
        onLayout={onLabelLayout}
      >
        {label}
      </AppText>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    paddingTop: space.row,
    pointerEvents: 'none',
    backgroundColor: colors.page,
  },
  input: {
    minHeight: 54,
    paddingHorizontal: space.gutter,
    paddingBottom: space.row,
    fontFamily: fonts.regular,
    fontSize: textSizes.body,
    color: colors.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  lines: { minHeight: 112, textAlignVertical: 'top' },
});
