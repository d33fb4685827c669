import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { colors, radius, space } from '@/constants/theme';

type TabBarProps = BottomTabBarProps & { icons: Record<string, IconName> };

export function TabBar({ state, navigation, insets, icons }: TabBarProps) {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: 6 + insets.bottom }]}>
      {state.routes.map(({ key, name }, at) => (
        <Touchable
          key={key}
          role="tab"
          aria-selected={at === state.index}
          style={[styles.tab, at === state.index && styles.active]}
          onPress={() => navigation.navigate(name)}
        >
          <Icon name={icons[name] ?? 'circle'} />
          <AppText size="caption" weight="semibold" maxFontSizeMultiplier={1.25}>
            {name}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: space.hair,
    paddingTop: 6,
    paddingHorizontal: space.row,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
  tab: {
    flex: 1,
    maxWidth: 90,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.tab,
  },
  active: { borderColor: colors.ink },
});
