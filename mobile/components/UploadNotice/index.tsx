import { Button } from '@/components/Button';
import { Cells } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { useConfirm } from '@/context/ConfirmContext';
import { useInventory } from '@/context/InventoryContext';
import { useUnsent, useUploads } from '@/context/UploadsContext';
import { useAction } from '@/hooks/useAction';
import type { Entry } from '@/sync/changes';
import type { LotVehicle } from '@/sync/lot';
import { progressOf } from '@/sync/progress';
import { countOf } from '@/utils/text';
import { ClashNotice } from './ClashNotice';

function StuckNotice({ title, stuck }: { title: string; stuck: Entry[] }) {
  const { outbox } = useInventory().lot;
  const confirm = useConfirm();
  // Only what the server refused can be given up. Everything else on a vehicle hangs on the vehicle itself.
  const refused = stuck.filter(({ problem, change }) => problem?.code && change.type !== 'addVehicle');
  const retry = useAction(() => Promise.all(stuck.map((entry) => outbox.retry(entry))));
  const discard = useAction(() => outbox.discard(refused));
  const ask = () =>
    confirm({
      title: `Discard ${countOf(refused.length, 'upload')}?`,
      message: 'What the server turned down is removed from this device for good.',
      action: 'Discard',
      onConfirm: discard.run,
    });
  return (
    <Notice tone="error" title={title} message={stuck[0]?.problem?.message}>
      <Cells minWidth={110}>
        <Button label="Retry" icon="refresh-cw" variant="secondary" onPress={() => retry.run()} />
        {refused.length > 0 && <Button label="Discard" variant="destructiveLink" onPress={ask} />}
      </Cells>
    </Notice>
  );
}

/** How far a vehicle's unsent work has got, and what to do when it is stuck. */
export function UploadNotice({ vehicle }: { vehicle: LotVehicle }) {
  const { hold } = useUploads();
  const progress = progressOf(vehicle, hold);
  if (!progress) return null;
  const { label, fraction, stuck } = progress;
  const clash = stuck.find(({ problem }) => problem?.code === 'stock_taken');
  if (clash) return <ClashNotice title={label} vehicle={vehicle} clash={clash} />;
  if (stuck.length > 0) return <StuckNotice title={label} stuck={stuck} />;
  // An edit is usually gone in a moment, and a notice for it would only make the page jump.
  if (fraction === null) return null;
  return (
    <Notice icon="upload-cloud" title={label}>
      <ProgressBar label="Uploaded" fraction={fraction} />
    </Notice>
  );
}

/** A deleted vehicle has no row left on which to show that its deletion failed. */
export function StuckDeletions() {
  const stuck = useUnsent().filter(({ change, problem }) => problem && change.type === 'deleteVehicle');
  if (stuck.length === 0) return null;
  return <StuckNotice title={`${countOf(stuck.length, 'vehicle')} could not be deleted`} stuck={stuck} />;
}
