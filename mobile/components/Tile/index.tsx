import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { colors, radius, space } from '@/constants/theme';

type TileProps = { icon: IconName; label: string; busy?: boolean; disabled?: boolean; onPress: () => void };

export function Tile({ icon, label, busy, disabled, onPress }: TileProps) {
  return (
    <Touchable disabled={disabled || busy} style={[styles.tile, disabled && styles.off]} onPress={onPress}>
      {busy ? (
        <ActivityIndicator aria-hidden size={24} color={colors.action} />
      ) : (
        <Icon name={icon} tone={disabled ? 'muted' : 'link'} />
      )}
      <AppText size="small" weight="bold" tone={disabled ? 'muted' : 'strong'} centered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.row,
    paddingVertical: 18,
    paddingHorizontal: space.hair,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.button,
  },
  off: { borderColor: colors.rule, backgroundColor: colors.rule },
});
