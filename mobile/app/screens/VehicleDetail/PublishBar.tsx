import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FaultList } from '@/components/FaultList';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Helper } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { StatusChips } from '@/components/StatusChips';
import { toast } from '@/components/Toaster';
import { Touchable } from '@/components/Touchable';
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
  const isStitching = vehicle.panorama?.state === 'stitching';
  const obstacle = useObstacle(vehicle) ?? (isStitching ? 'The interior is still being stitched' : null);
  const wide = useIsWide();
  const [reviewing, setReviewing] = useState(false);
  const faulty = vehicle.frames.filter(({ fault }) => fault);
  const faultSummary = `${countOf(faulty.length, 'frame')} to check`;
  const published = vehicle.status === 'published';

  const publish = useAction(async ({ ignoreFaults }: { ignoreFaults: boolean }) => {
    setReviewing(false);
    if (!ignoreFaults) {
      // The status can come from a list row, which has no frames, or be newer than the cached frames.
      await lot.refresh(vehicle.id);
      if (lot.vehicle(vehicle.id)?.frames.some(({ fault }) => fault)) return setReviewing(true);
    }
    await lot.setLive(vehicle.id, 'publish');
    toast.success('The tour is live');
    if (navigation.isFocused()) navigation.navigate('Vehicle', { vehicleId: vehicle.id, screen: 'Outputs' });
  });

  return (
    <>
      {faulty.length > 0 && !published && (
        <Touchable style={[styles.faults, wide && styles.wide]} onPress={() => setReviewing(true)}>
          <Icon name="alert-triangle" size={18} tone="warning" />
          <AppText size="small" weight="semibold" tone="warning" style={styles.faultSummary}>
            {faultSummary}
          </AppText>
          <Icon name="chevron-up" size={20} tone="warning" />
        </Touchable>
      )}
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
            onPress={() => publish.run({ ignoreFaults: false })}
          />
        )}
      </Row>
      {reviewing && (
        <Sheet title={faultSummary} onClose={() => setReviewing(false)}>
          <Helper>Shoppers will see these as they are.</Helper>
          <FaultList
            frames={faulty}
            vehicle={vehicle}
            onRetake={({ kind, index }) => {
              setReviewing(false);
              shoot(kind, index);
            }}
          />
          {!published && obstacle === null && (
            <Button
              label="Publish anyway"
              variant="secondary"
              onPress={() => publish.run({ ignoreFaults: true })}
            />
          )}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.row,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
  faults: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.row,
    paddingHorizontal: space.gutter,
    backgroundColor: colors.warningTint,
  },
  faultSummary: { flex: 1 },
  wide: { paddingHorizontal: space.page },
});
