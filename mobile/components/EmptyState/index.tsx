import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { CarOutline } from '@/components/CarOutline';
import { Icon, type IconName } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { Helper } from '@/components/Section';
import { space } from '@/constants/theme';

type EmptyStateProps = {
  title: string;
  message?: string;
  /** Without one, the car is drawn. */
  icon?: IconName;
  /** The next action. */
  children?: ReactNode;
};

export function EmptyState({ title, message, icon, children }: EmptyStateProps) {
  return (
    <Column gap="card" style={styles.empty}>
      <View style={[styles.picture, !icon && styles.car]}>
        {icon ? <Icon name={icon} size={42} tone="outline" /> : <CarOutline look="drawing" />}
      </View>
      <Column gap="hair">
        <AppText weight="semibold" tone="strong" centered>
          {title}
        </AppText>
        {message ? <Helper centered>{message}</Helper> : null}
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 320,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingVertical: space.card,
  },
  picture: { alignSelf: 'center' },
  car: { width: 256, height: 128 },
});
