import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import { type ColorRole, colors, radius } from '@/constants/theme';

type IconButtonProps = Omit<TouchableProps, 'children'> & {
  icon: IconName;
  /** Read out by screen readers. */
  label: string;
  /** Defaults to ink. */
  tone?: ColorRole;
  /** Defaults to 24. */
  size?: number;
  outlined?: boolean;
};

export function IconButton({ icon, label, tone, size, outlined, style, ...rest }: IconButtonProps) {
  return (
    <Touchable aria-label={label} style={[styles.button, outlined && styles.outlined, style]} {...rest}>
      <Icon name={icon} size={size} tone={rest.disabled ? 'outline' : tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.page },
});
