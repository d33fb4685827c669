import type { Vehicle, VehicleStatus } from '@lotlap/domain';
import { Chip, type ChipTone } from '@/components/Chip';
import { STATUS_LABELS } from '@/constants/labels';

const TONES: Record<VehicleStatus, ChipTone> = {
  draft: 'neutral',
  captured: 'info',
  processing: 'warning',
  ready: 'accent',
  published: 'success',
  failed: 'error',
};

/** For a row that wraps. */
export function StatusChips({ vehicle: { status, live, offLot, deliveryFailed } }: { vehicle: Vehicle }) {
  return (
    <>
      <Chip label={STATUS_LABELS[status]} tone={TONES[status]} />
      {live && status !== 'published' && <Chip label="Unpublished changes" tone="warning" />}
      {deliveryFailed && <Chip label="Delivery failed" tone="error" />}
      {offLot && <Chip label="Off the lot" />}
    </>
  );
}
