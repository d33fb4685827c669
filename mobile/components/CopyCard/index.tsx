import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column } from '@/components/Layout';
import { Helper } from '@/components/Section';
import { colors, space } from '@/constants/theme';
import { useCopy } from '@/hooks/useCopy';

type CopyCardProps = { title: string; helper: string; text: string; action: string };

/** Text that is meant to be pasted somewhere else. */
export function CopyCard({ title, helper, text, action }: CopyCardProps) {
  const copy = useCopy(text);
  return (
    <Card>
      <Column gap="hair">
        <AppText weight="semibold">{title}</AppText>
        <Helper>{helper}</Helper>
      </Column>
      <View style={styles.well}>
        <AppText selectable size="caption" tone="strong" numberOfLines={3} style={styles.code}>
          {text}
        </AppText>
      </View>
      <Button label={action} icon="copy" variant="secondary" onPress={copy} />
    </Card>
  );
}

const styles = StyleSheet.create({
  well: {
    padding: space.row,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: 6,
    backgroundColor: colors.page,
  },
  code: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
});
