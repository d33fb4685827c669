import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { Helper } from '@/components/Section';
import { Touchable } from '@/components/Touchable';
import { space } from '@/constants/theme';

type ListCardProps = {
  title: string;
  detail?: string;
  icon?: IconName;
  /** A picture or badge, in place of an icon. */
  leading?: ReactNode;
  /** Buttons of its own, outside the row's target. Without them, a row that can be pressed has a chevron. */
  actions?: ReactNode;
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
  /** Shown under the detail. */
  children?: ReactNode;
};

export function ListCard({ title, detail, icon, leading, actions, style, onPress, children }: ListCardProps) {
  const body = (
    <>
      {icon ? <Icon name={icon} size={22} /> : leading}
      <Column gap="hair" grow>
        <AppText weight="bold">{title}</AppText>
        {detail ? <Helper>{detail}</Helper> : null}
        {children}
      </Column>
      {onPress && actions === undefined && <Icon name="chevron-right" size={20} tone="muted" />}
    </>
  );
  return (
    <Card style={[styles.card, style]}>
      {onPress ? (
        <Touchable style={styles.body} onPress={onPress}>
          {body}
        </Touchable>
      ) : (
        <View style={styles.body}>{body}</View>
      )}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: 0 },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.gutter, padding: space.gutter },
  actions: { flexDirection: 'row', alignItems: 'center', paddingRight: space.hair },
});
