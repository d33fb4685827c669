import { Button } from '@/components/Button';
import { Cells, Column } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { toast } from '@/components/Toaster';
import { useConfirm } from '@/context/ConfirmContext';
import { useInventory } from '@/context/InventoryContext';
import { useOnline } from '@/context/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { TabPage, type TabProps } from '../TabPage';
import { Deliveries } from './Deliveries';
import { Exports } from './Exports';
import { Embeds, ShareLink } from './Sharing';
import { TourZoom } from './TourZoom';

function UnpublishButton({ vehicle }: TabProps) {
  const { lot } = useInventory();
  const confirm = useConfirm();
  const unpublish = useAction(async () => {
    await lot.setLive(vehicle.id, 'unpublish');
    toast.success('The tour is no longer public');
  });
  const ask = () =>
    confirm({
      title: 'Take the tour down?',
      message: 'Its link and embeds show "Tour unavailable" until you publish again.',
      action: 'Unpublish',
      onConfirm: unpublish.run,
    });
  return (
    <Button
      label="Unpublish"
      icon="eye-off"
      variant="destructiveLink"
      disabled={!useOnline()}
      busy={unpublish.busy}
      onPress={ask}
    />
  );
}

export function Outputs({ vehicle }: TabProps) {
  return (
    <TabPage vehicle={vehicle}>
      <Cells minWidth={380} gap="page">
        <Column gap="page">
          {vehicle.live && <ShareLink vehicle={vehicle} />}
          <Deliveries vehicle={vehicle} />
          <Exports vehicle={vehicle} />
          <TourZoom vehicle={vehicle} />
        </Column>
        {vehicle.live ? (
          <Column gap="page">
            <Embeds vehicle={vehicle} />
            <UnpublishButton vehicle={vehicle} />
          </Column>
        ) : (
          <Notice
            icon="link"
            title="Not public yet"
            message="Publish the tour to get its share link, QR code and embed code."
          />
        )}
      </Cells>
    </TabPage>
  );
}
