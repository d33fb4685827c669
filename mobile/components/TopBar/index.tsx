import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { OFFLINE_MESSAGE } from '@/constants/labels';
import { colors, space, TARGET_PT, TOP_BAR_PT } from '@/constants/theme';
import { useOnline } from '@/context/ServicesContext';

type TopBarProps = { title: string; left?: ReactNode; right?: ReactNode };

export function TopBar({ title, left, right }: TopBarProps) {
  const { top } = useSafeAreaInsets();
  const online = useOnline();
  return (
    <View style={{ paddingTop: top }}>
      <Row style={styles.bar}>
        <View style={styles.slot}>{left}</View>
        <AppText role="heading" size="header" weight="medium" centered numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        <View style={styles.slot}>{right}</View>
      </Row>
      {!online && (
        <Row role="alert" style={styles.banner}>
          <Icon name="wifi-off" size={16} tone="warning" />
          <AppText size="small" weight="semibold" tone="warning" style={styles.bannerText}>
            {OFFLINE_MESSAGE}
          </AppText>
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: TOP_BAR_PT,
    paddingHorizontal: space.hair,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  slot: { minWidth: TARGET_PT, alignItems: 'center' },
  title: { flex: 1 },
  banner: { justifyContent: 'center', padding: space.row, backgroundColor: colors.warningTint },
  bannerText: { flexShrink: 1 },
});
