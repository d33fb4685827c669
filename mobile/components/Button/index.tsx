import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import { colors, radius, space } from '@/constants/theme';

const LABEL_TONES = {
  primary: 'inverse',
  secondary: 'ink',
  destructive: 'inverse',
  link: 'link',
  destructiveLink: 'error',
} as const;

type ButtonProps = Omit<TouchableProps, 'children'> & {
  label: string;
  /** Defaults to primary. */
  variant?: keyof typeof LABEL_TONES;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
};

export function Button({ label, variant = 'primary', icon, busy, disabled, style, ...rest }: ButtonProps) {
  const off = Boolean(disabled || busy);
  const bare = variant === 'link' || variant === 'destructiveLink';
  const tone = off ? 'muted' : LABEL_TONES[variant];
  return (
    <Touchable
      disabled={off}
      aria-busy={busy}
      style={[styles.button, !bare && styles[off ? 'off' : variant], style]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors.action} />
      ) : (
        icon && <Icon name={icon} size={20} tone={tone} />
      )}
      <AppText size="small" weight="bold" tone={tone} centered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.row,
    paddingHorizontal: space.card,
    paddingVertical: space.hair,
    borderRadius: radius.button,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.action },
  secondary: { borderWidth: 1, borderColor: colors.actionOutline, backgroundColor: colors.page },
  destructive: { backgroundColor: colors.danger },
  off: { backgroundColor: colors.rule },
});
