import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FaultList } from '@/components/FaultList';
import { Column, Row } from '@/components/Layout';
import { Helper } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { StatusChips } from '@/components/StatusChips';
import { toast } from '@/components/Toaster';
import { colors, space } from '@/constants/theme';
import { useInventory } from '@/context/InventoryContext';
import { useAction } from '@/hooks/useAction';
import { useIsWide } from '@/hooks/useIsWide';
import { useObstacle } from '@/hooks/useObstacle';
import { useShoot } from '@/hooks/useShoot';
import type { LotVehicle } from '@/sync/lot';
import { countOf, joinFacts } from '@/utils/text';

export function PublishBar({ vehicle }: { vehicle: LotVehicle }) {
  const navigation = useNavigation();
  const { lot } = useInventory();
  const shoot = useShoot(vehicle);
  const obstacle = useObstacle(vehicle);
  const wide = useIsWide();
  const [reviewing, setReviewing] = useState(false);
  const faulty = vehicle.frames.filter(({ fault }) => fault);
  const published = vehicle.status === 'published';

  const publish = useAction(async () => {
    setReviewing(false);
    await lot.setLive(vehicle.id, 'publish');
    toast.success('The tour is live');
    if (navigation.isFocused()) navigation.navigate('Vehicle', { vehicleId: vehicle.id, screen: 'Outputs' });
  });

  return (
    <Row style={[styles.bar, wide && styles.wide]}>
      <Column gap="hair" grow>
        <Row wrap gap="hair">
          <StatusChips vehicle={vehicle} />
        </Row>
        <AppText size="caption" tone="muted" numberOfLines={2}>
          {joinFacts(`Stock ${vehicle.stockNo}`, !published && obstacle)}
        </AppText>
      </Column>
      {published ? (
        <Button
          label="View tour"
          icon="external-link"
          variant="secondary"
          onPress={() => Linking.openURL(vehicle.tourUrl).catch(toast.failure)}
        />
      ) : (
        <Button
          label="Publish"
          disabled={obstacle !== null}
          busy={publish.busy}
          onPress={() => (faulty.length > 0 ? setReviewing(true) : publish.run())}
        />
      )}
      {reviewing && (
        <Sheet title={`${countOf(faulty.length, 'frame')} to check`} onClose={() => setReviewing(false)}>
          <Helper>Shoppers will see these as they are.</Helper>
          <FaultList
            frames={faulty}
            vehicle={vehicle}
            onRetake={({ kind, index }) => {
              setReviewing(false);
              shoot(kind, index);
            }}
          />
          <Button label="Publish anyway" variant="secondary" onPress={() => publish.run()} />
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.row,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  wide: { paddingHorizontal: space.page },
});
