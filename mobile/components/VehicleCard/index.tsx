import { heroIndex, vehicleTitle } from '@lotlap/domain';
import { memo } from 'react';
import { useWindowDimensions } from 'react-native';
import { AppText } from '@/components/AppText';
import { CarOutline } from '@/components/CarOutline';
import { Row } from '@/components/Layout';
import { ListCard } from '@/components/ListCard';
import { ProgressBar } from '@/components/ProgressBar';
import { StatusChips } from '@/components/StatusChips';
import { Thumbnail } from '@/components/Thumbnail';
import type { LotVehicle } from '@/sync/lot';
import { type Hold, progressOf } from '@/sync/progress';
import { lapOf, sourceOf } from '@/utils/frames';
import { countOf, joinFacts } from '@/utils/text';

type VehicleCardProps = { vehicle: LotVehicle; hold: Hold; onOpen: (id: string) => void };

export const VehicleCard = memo(function VehicleCard({ vehicle, hold, onOpen }: VehicleCardProps) {
  const narrow = useWindowDimensions().width < 360;
  const progress = progressOf(vehicle, hold);
  const lap = vehicle.thumbnailUrl ? [] : lapOf(vehicle, 'exterior');
  const frame = lap[heroIndex(lap.length)] ?? lap.find(Boolean);
  return (
    <ListCard
      title={vehicleTitle(vehicle)}
      detail={joinFacts(`Stock ${vehicle.stockNo}`, countOf(vehicle.photoCount, 'photo'))}
      leading={
        <Thumbnail width={narrow ? 72 : 96} {...(frame ? sourceOf(frame) : { url: vehicle.thumbnailUrl })}>
          <CarOutline look="faint" />
        </Thumbnail>
      }
      actions={null}
      onPress={() => onOpen(vehicle.id)}
    >
      <Row wrap gap="hair">
        <StatusChips vehicle={vehicle} />
      </Row>
      {progress && (
        <AppText size="caption" weight="semibold" tone={progress.stuck.length > 0 ? 'error' : 'muted'}>
          {progress.label}
        </AppText>
      )}
      {progress?.fraction != null && <ProgressBar label="Uploaded" fraction={progress.fraction} />}
    </ListCard>
  );
});
