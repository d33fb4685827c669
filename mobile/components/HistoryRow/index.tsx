import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Chip, type ChipTone } from '@/components/Chip';
import { Column, Row } from '@/components/Layout';
import { colors, space } from '@/constants/theme';
import { formatMoment } from '@/utils/moment';

type HistoryRowProps = {
  title: string;
  chip: { label: string; tone: ChipTone };
  detail?: string;
  problem?: string | null;
  time: string;
  children?: ReactNode;
};

export function HistoryRow({ title, chip, detail, problem, time, children }: HistoryRowProps) {
  return (
    <Column gap="hair" style={styles.row}>
      <Row>
        <Column grow>
          <AppText weight="medium" tone="strong">
            {title}
          </AppText>
        </Column>
        <Chip {...chip} />
      </Row>
      {detail ? (
        <AppText size="small" tone="muted">
          {detail}
        </AppText>
      ) : null}
      {problem ? (
        <AppText selectable size="small" tone={chip.tone === 'error' ? 'error' : 'warning'}>
          {problem}
        </AppText>
      ) : null}
      <AppText size="caption" tone="hint">
        {formatMoment(time)}
      </AppText>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingTop: space.hair,
    paddingBottom: space.gutter,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
});
