import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Column } from '@/components/Layout';
import { colors, radius } from '@/constants/theme';

type FieldFrameProps = {
  focused?: boolean;
  filled?: boolean;
  error?: string;
  helper?: string;
  children: ReactNode;
};

/** The outline of an input or select, and the line under it. The outline overlays, so it never moves the text. */
export function FieldFrame({ focused, filled, error, helper, children }: FieldFrameProps) {
  return (
    <Column gap="hair">
      <View style={styles.field}>
        {children}
        <View
          style={[
            styles.outline,
            filled && styles.filled,
            focused && styles.focused,
            Boolean(error) && styles.wrong,
          ]}
        />
      </View>
      {error ? <FieldError message={error} /> : null}
      {helper && !error ? (
        <AppText size="caption" tone="muted">
          {helper}
        </AppText>
      ) : null}
    </Column>
  );
}

function FieldError({ message }: { message: string }) {
  return (
    <AppText role="alert" size="caption" weight="medium" tone="error">
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  field: { borderRadius: radius.field, backgroundColor: colors.page },
  outline: {
    ...StyleSheet.absoluteFill,
    pointerEvents: 'none',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.field,
  },
  filled: { borderColor: colors.focus },
  focused: { borderWidth: 2, borderColor: colors.focus },
  wrong: { borderWidth: 2, borderColor: colors.danger },
});
