import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { colors } from '@/constants/theme';

const LOOKS = {
  info: { icon: 'info', text: 'link', backgroundColor: colors.actionWash, borderColor: colors.actionTint },
  warning: {
    icon: 'alert-triangle',
    text: 'warning',
    backgroundColor: colors.warningWash,
    borderColor: colors.warningTint,
  },
  error: {
    icon: 'alert-circle',
    text: 'error',
    backgroundColor: colors.errorWash,
    borderColor: colors.errorTint,
  },
} as const;

type NoticeProps = {
  title?: string;
  message?: string | null;
  /** Defaults to info. */
  tone?: keyof typeof LOOKS;
  icon?: IconName;
  /** Buttons or a progress bar, under the text. */
  children?: ReactNode;
};

export function Notice({ title, message, tone = 'info', icon, children }: NoticeProps) {
  const { icon: usualIcon, text, ...surface } = LOOKS[tone];
  return (
    <Card style={surface}>
      <Row role={tone === 'error' ? 'alert' : undefined} style={styles.top}>
        <Icon name={icon ?? usualIcon} size={18} tone={text} />
        <Column gap="hair" grow>
          {title ? (
            <AppText size="small" weight="bold" tone={text}>
              {title}
            </AppText>
          ) : null}
          {message ? (
            <AppText size="small" tone="strong">
              {message}
            </AppText>
          ) : null}
        </Column>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ top: { alignItems: 'flex-start' } });
