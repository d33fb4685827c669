import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { Helper } from '@/components/Section';
import { colors, radius, space } from '@/constants/theme';

const STEPS = ['Open your settings', 'Allow the camera for Lotlap', 'Come back here'];

type PermissionCardProps = { onOpenSettings: () => void; onRetry: () => void };

export function PermissionCard({ onOpenSettings, onRetry }: PermissionCardProps) {
  return (
    <Card style={styles.card}>
      <Column>
        <AppText role="heading" aria-level={2} size="sheet" weight="semibold">
          Camera access is off
        </AppText>
        <AppText tone="strong">Lotlap needs the camera to photograph the car as you walk round it.</AppText>
      </Column>
      <Column>
        {STEPS.map((step) => (
          <Row key={step}>
            <View style={styles.dot} />
            <AppText style={styles.step}>{step}</AppText>
          </Row>
        ))}
      </Column>
      <Column>
        <Button label="Open settings" icon="settings" onPress={onOpenSettings} />
        <Button label="Try again" variant="secondary" onPress={onRetry} />
      </Column>
      <Helper centered>Lotlap never asks for your microphone or location.</Helper>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.card,
    marginVertical: 'auto',
    padding: space.card,
    borderRadius: radius.sheet,
    backgroundColor: colors.page,
  },
  dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.action },
  step: { flex: 1 },
});
