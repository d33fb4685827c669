import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import type { ColorRole } from '@/constants/theme';

type StepperProps = {
  label: string;
  detail?: string;
  /** Defaults to strong. */
  tone?: ColorRole;
  onStep: (by: 1 | -1) => void;
};

/** One angle at a time, for when a drag is too coarse or not possible. */
export function Stepper({ label, detail, tone = 'strong', onStep }: StepperProps) {
  return (
    <Row style={styles.row}>
      <IconButton icon="chevron-left" label="Previous angle" tone={tone} onPress={() => onStep(-1)} />
      <View style={styles.text}>
        <AppText size="small" weight="medium" tone={tone} maxFontSizeMultiplier={1.3} centered>
          {label}
        </AppText>
        {detail ? (
          <AppText size="caption" tone={tone} maxFontSizeMultiplier={1.3} centered>
            {detail}
          </AppText>
        ) : null}
      </View>
      <IconButton icon="chevron-right" label="Next angle" tone={tone} onPress={() => onStep(1)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { width: 280, maxWidth: '100%', alignSelf: 'center' },
  text: { flex: 1 },
});
