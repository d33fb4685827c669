import type { VehicleStatus } from '@lotlap/domain';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { DroppedWorkNotice } from '@/components/DroppedWorkNotice';
import { EmptyState } from '@/components/EmptyState';
import { FilterTabs } from '@/components/FilterTabs';
import { SearchField } from '@/components/Form/SearchField';
import { BrandMark } from '@/components/BrandMark';
import { IconButton } from '@/components/IconButton';
import { Screen, ScrollPage } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { StuckDeletions } from '@/components/UploadNotice';
import { VehicleCard } from '@/components/VehicleCard';
import { STATUS_LABELS } from '@/constants/labels';
import { colors, space } from '@/constants/theme';
import { useUploads } from '@/context/UploadsContext';
import { useAction } from '@/hooks/useAction';
import { useInventoryRows } from '@/hooks/useInventoryRows';
import { useIsWide } from '@/hooks/useIsWide';
import { useListPlace } from '@/hooks/useListPlace';
import type { LotVehicle } from '@/sync/lot';
import { labelledOptions } from '@/utils/options';
import { messageOf } from '@/utils/text';
import type { ScreenProps } from '../routes';

const FILTERS = [{ value: undefined, label: 'All' }, ...labelledOptions(STATUS_LABELS)];
const ADD_BUTTON_PT = 56;
// Otherwise a new vehicle would arrive above the top of the list, out of sight.
const FOLLOW_THE_TOP = { disabled: true };

const idOf = ({ id }: LotVehicle) => id;

export function Inventory({ navigation }: ScreenProps<'Inventory'>) {
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<VehicleStatus>();
  const inventory = useInventoryRows(search, status);
  const pull = useAction(inventory.refresh);
  const { hold } = useUploads();
  const columns = useIsWide() ? 2 : 1;
  const bottom = useSafeAreaInsets().bottom + space.card;

  const [list, markPlace] = useListPlace<LotVehicle>();
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [list, search, status]);

  const open = useCallback(
    (vehicleId: string) => {
      markPlace();
      navigation.navigate('Vehicle', { vehicleId, screen: 'Exterior' });
    },
    [navigation, markPlace],
  );
  const renderRow = useCallback(
    ({ item }: { item: LotVehicle }) => (
      <View style={styles.cell}>
        <VehicleCard vehicle={item} hold={hold} onOpen={open} />
      </View>
    ),
    [hold, open],
  );

  function showAll() {
    setSearch('');
    setStatus(undefined);
  }

  function withoutRows() {
    if (inventory.waiting) return <Skeleton rows={5} />;
    if (inventory.unanswered && (hold !== 'offline' || !(search || status))) {
      return (
        <EmptyState
          icon="cloud-off"
          title="Could not load the inventory"
          message={messageOf(inventory.error)}
        >
          <Button label="Try again" variant="secondary" busy={pull.busy} onPress={() => pull.run()} />
        </EmptyState>
      );
    }
    if (search || status) {
      const hint = hold === 'offline' ? 'Offline, only the vehicles on this device are searched.' : undefined;
      return (
        <EmptyState icon="search" title="No vehicles match" message={hint}>
          <Button label="Show all vehicles" variant="secondary" onPress={showAll} />
        </EmptyState>
      );
    }
    return (
      <EmptyState
        title="No vehicles yet — add your first car"
        message="Press + to enter its VIN and stock number."
      />
    );
  }

  return (
    <Screen
      title="Inventory"
      layout="fill"
      left={<BrandMark size={28} />}
      right={
        <IconButton
          icon="settings"
          label="Settings"
          size={22}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <View style={styles.search}>
        <DroppedWorkNotice />
        <StuckDeletions />
        <SearchField label="Search stock number or VIN" value={search} onChange={setSearch} />
      </View>
      <FilterTabs label="Status" options={FILTERS} value={status} onChange={setStatus} />
      {inventory.rows.length === 0 ? (
        <ScrollPage bottomInset={bottom + ADD_BUTTON_PT}>{withoutRows()}</ScrollPage>
      ) : (
        <FlashList
          ref={list}
          key={columns}
          numColumns={columns}
          data={inventory.rows}
          keyExtractor={idOf}
          renderItem={renderRow}
          contentContainerStyle={{ padding: space.row, paddingBottom: bottom + ADD_BUTTON_PT + space.row }}
          maintainVisibleContentPosition={FOLLOW_THE_TOP}
          keyboardShouldPersistTaps="handled"
          refreshing={pull.busy}
          onRefresh={pull.run}
          onEndReached={inventory.loadMore}
          onEndReachedThreshold={3}
          onViewableItemsChanged={({ viewableItems }) =>
            inventory.showing(viewableItems[0]?.index ?? 0, viewableItems.at(-1)?.index ?? 0)
          }
        />
      )}
      <IconButton
        icon="plus"
        label="Add vehicle"
        tone="inverse"
        size={28}
        style={[styles.add, { bottom }]}
        onPress={() => navigation.navigate('NewVehicle')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { gap: space.gutter, paddingTop: space.gutter, paddingHorizontal: space.gutter },
  cell: { padding: space.hair },
  add: {
    position: 'absolute',
    right: space.card,
    width: ADD_BUTTON_PT,
    height: ADD_BUTTON_PT,
    backgroundColor: colors.action,
    boxShadow: `0 2px 6px -1px ${colors.shade}`,
  },
});
