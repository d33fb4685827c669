import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { Helper } from '@/components/Section';
import { Touchable } from '@/components/Touchable';
import { space } from '@/constants/theme';

type GroupProps = { title: string; detail?: string; children: ReactNode };

/** A card that folds away under its title. It starts open. */
export function Group({ title, detail, children }: GroupProps) {
  const [open, setOpen] = useState(true);
  const turn = useAnimatedStyle(() => ({
    transform: [{ rotate: withTiming(open ? '90deg' : '0deg', { duration: 180 }) }],
  }));
  return (
    <Card style={styles.card}>
      <Touchable aria-expanded={open} style={styles.header} onPress={() => setOpen(!open)}>
        <AppText weight="bold" style={styles.title}>
          {title}
        </AppText>
        {detail ? <Helper>{detail}</Helper> : null}
        <Animated.View style={turn}>
          <Icon name="chevron-right" size={20} />
        </Animated.View>
      </Touchable>
      {open && (
        <Column gap="gutter" style={styles.body}>
          {children}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.row, paddingHorizontal: space.gutter },
  title: { flex: 1 },
  body: { padding: space.gutter, paddingTop: 0 },
});
