import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { type ColorRole, colors, radius } from '@/constants/theme';

const LOOKS = {
  neutral: { text: 'strong', fill: 'rule', edge: 'rule' },
  info: { text: 'info', fill: 'infoWash', edge: 'infoTint' },
  warning: { text: 'warning', fill: 'warningTint', edge: 'warningTint' },
  accent: { text: 'link', fill: 'actionTint', edge: 'actionTint' },
  success: { text: 'inverse', fill: 'success', edge: 'success' },
  error: { text: 'error', fill: 'errorWash', edge: 'errorTint' },
} satisfies Record<string, Record<string, ColorRole>>;

export type ChipTone = keyof typeof LOOKS;

type ChipProps = {
  label: string;
  /** Defaults to neutral. */
  tone?: ChipTone;
};

export function Chip({ label, tone = 'neutral' }: ChipProps) {
  const { text, fill, edge } = LOOKS[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[fill], borderColor: colors[edge] }]}>
      <AppText size="caption" weight="semibold" tone={text}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 24,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 9,
    borderWidth: 1,
    borderRadius: radius.button,
  },
});
