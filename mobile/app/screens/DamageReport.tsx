import { groupByPanel, vehicleTitle } from '@lotlap/domain';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Group } from '@/components/Group';
import { HotspotCrop } from '@/components/HotspotCrop';
import { Row } from '@/components/Layout';
import { ListCard } from '@/components/ListCard';
import { Screen } from '@/components/Screen';
import { Helper } from '@/components/Section';
import { SeverityChip } from '@/components/SeverityChip';
import { Thumbnail } from '@/components/Thumbnail';
import { space } from '@/constants/theme';
import { useDamageReport } from '@/hooks/useDamageReport';
import { pictureOfPlace } from '@/utils/frames';
import { countOf, joinFacts } from '@/utils/text';
import { type VehicleScreenProps, withVehicle } from './withVehicle';

const THUMBNAIL_SIZE = { width: 88, height: 66 };

function Report({ vehicle, navigation }: VehicleScreenProps<'DamageReport'>) {
  const { generate, obstacle } = useDamageReport(vehicle);
  const groups = groupByPanel(vehicle.hotspots.map((hotspot) => ({ hotspot })));
  const footer = (
    <>
      {obstacle !== null && <Helper centered>{obstacle}</Helper>}
      <Button
        label="Generate report"
        icon="file-text"
        disabled={obstacle !== null}
        busy={generate.busy}
        onPress={() => generate.run()}
      />
    </>
  );
  return (
    <Screen title="Damage report" footer={footer}>
      <Helper>{joinFacts(vehicleTitle(vehicle), vehicle.vin)}</Helper>
      {groups.length === 0 && (
        <EmptyState
          icon="check-circle"
          title="No damage is marked"
          message="The report will say so. To add a finding, tap the car on the Hotspots tab."
        />
      )}
      {groups.map(({ panel, items }) => (
        <Group key={panel} title={panel} detail={countOf(items.length, 'finding')}>
          {items.map(({ hotspot, number }) => {
            const { id, title, note, severity, photoKey, photoUrl } = hotspot;
            const picture = pictureOfPlace(vehicle, hotspot);
            return (
              <ListCard
                key={id}
                title={`${number}. ${title}`}
                detail={note}
                style={styles.finding}
                leading={
                  <Thumbnail width={THUMBNAIL_SIZE.width} photoKey={photoKey} url={photoUrl}>
                    {picture && <HotspotCrop picture={picture} point={hotspot} size={THUMBNAIL_SIZE} />}
                  </Thumbnail>
                }
                onPress={() => navigation.navigate('Hotspot', { vehicleId: vehicle.id, hotspotId: id })}
              >
                <Row>
                  <SeverityChip severity={severity} />
                </Row>
              </ListCard>
            );
          })}
        </Group>
      ))}
    </Screen>
  );
}

export const DamageReport = withVehicle(Report);

const styles = StyleSheet.create({
  // A ruled row that cancels the group's padding, instead of a card inside a card.
  finding: {
    marginHorizontal: -space.gutter,
    marginBottom: -space.gutter,
    borderWidth: 0,
    borderTopWidth: 1,
    borderRadius: 0,
    backgroundColor: 'transparent',
  },
});
