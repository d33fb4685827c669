import {
  type Hotspot,
  type HotspotPlace,
  mapPoint,
  type Point,
  SEVERITY_LABELS,
  type Size,
  viewName,
} from '@lotlap/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Segmented } from '@/components/Form/Segmented';
import { HotspotBadge, HotspotPin } from '@/components/HotspotPin';
import { IconButton } from '@/components/IconButton';
import { Cells, Split } from '@/components/Layout';
import { ListCard } from '@/components/ListCard';
import { PanoramaView, STRAIGHT_AHEAD } from '@/components/PanoramaView';
import { Section } from '@/components/Section';
import { SpinView } from '@/components/SpinView';
import { useInventory } from '@/context/InventoryContext';
import { useShoot } from '@/hooks/useShoot';
import { useTurntable } from '@/hooks/useTurntable';
import { cabinOf } from '@/utils/cabin';
import { newId } from '@/utils/ids';
import { labelledOptions } from '@/utils/options';
import { countOf, joinFacts } from '@/utils/text';
import { TabPage, type TabProps } from '../TabPage';
import { getDirection, toExteriorPlace, toInteriorPlace } from './coordinates';

const TARGETS = labelledOptions({ exterior: 'Outside', interior: 'Inside' });
const MIDDLE: Point = { x: 0.5, y: 0.5 };

const describe = ({ severity, panel, frameIndex }: Hotspot, angleCount: number) =>
  joinFacts(
    severity ? `${SEVERITY_LABELS[severity]} damage` : 'Feature',
    panel ?? (frameIndex === null ? 'Interior' : viewName(frameIndex, angleCount)),
  );

export function Hotspots({ vehicle }: TabProps) {
  const navigation = useNavigation();
  const { edits } = useInventory();
  const shoot = useShoot(vehicle);
  const { view, transform } = useTurntable(vehicle);
  const [target, setTarget] = useState<Hotspot['target']>('exterior');
  const [direction, setDirection] = useState(STRAIGHT_AHEAD);
  const { id: vehicleId, hotspots, angleCount } = vehicle;
  const cabin = cabinOf(vehicle);
  const hasSpin = view.pictures.some(Boolean);
  const inside = cabin && (target === 'interior' || !hasSpin) ? cabin : null;

  const placeOutside = (point: Point) => toExteriorPlace(point, view.index, transform);
  const add = (place: HotspotPlace) =>
    navigation.navigate('Hotspot', { vehicleId, hotspotId: newId(), place });
  const open = ({ id }: Hotspot) => navigation.navigate('Hotspot', { vehicleId, hotspotId: id });
  function show(hotspot: Hotspot) {
    setTarget(hotspot.target);
    if (hotspot.frameIndex === null) setDirection(getDirection(hotspot));
    else view.onTurn(hotspot.frameIndex);
  }

  const pin = (hotspot: Hotspot, at: Point, within: Size, placeAt: (point: Point) => HotspotPlace) => (
    <HotspotPin
      key={hotspot.id}
      hotspot={hotspot}
      at={at}
      within={within}
      onOpen={() => open(hotspot)}
      onMove={(to) => edits.editHotspot(vehicleId, hotspot.id, placeAt(to))}
    />
  );

  if (!hasSpin && !cabin) {
    return (
      <TabPage vehicle={vehicle}>
        <EmptyState
          icon="map-pin"
          title="Nothing to mark yet"
          message="Once the car has photos, tap them to point out features and damage."
        >
          <Button label="Open the camera" icon="camera" onPress={() => shoot('exterior')} />
        </EmptyState>
      </TabPage>
    );
  }

  const picture = inside ? (
    <PanoramaView
      cabin={inside}
      direction={direction}
      onLook={setDirection}
      onTap={(at) => add(toInteriorPlace(at))}
    >
      {(projection, size) =>
        hotspots
          .filter((hotspot) => hotspot.target === 'interior')
          .map((hotspot) => {
            const at = projection.project(getDirection(hotspot));
            return at && pin(hotspot, at, size, (to) => toInteriorPlace(projection.unproject(to)));
          })
      }
    </PanoramaView>
  ) : (
    <SpinView {...view} onTap={(point) => add(placeOutside(point))}>
      {(size) =>
        hotspots
          .filter(({ frameIndex }) => frameIndex === view.index)
          .map((hotspot) => {
            const { x, y } = mapPoint(transform, hotspot);
            const at = { x: x * size.width, y: y * size.height };
            return pin(hotspot, at, size, (to) =>
              placeOutside({ x: to.x / size.width, y: to.y / size.height }),
            );
          })
      }
    </SpinView>
  );

  return (
    <TabPage vehicle={vehicle} noticesLast>
      <Split
        lead={
          <>
            {cabin && hasSpin && (
              <Segmented label="View" options={TARGETS} value={target} onChange={setTarget} />
            )}
            {picture}
          </>
        }
      >
        <Section
          title={hotspots.length > 0 ? countOf(hotspots.length, 'hotspot') : 'No hotspots yet'}
          helper="Tap the picture to mark a feature or damage. Drag a marker to move it."
        >
          {hotspots.map((hotspot) => (
            <ListCard
              key={hotspot.id}
              title={hotspot.title}
              detail={describe(hotspot, angleCount)}
              leading={<HotspotBadge severity={hotspot.severity} />}
              onPress={() => {
                show(hotspot);
                open(hotspot);
              }}
              actions={
                <IconButton
                  icon="crosshair"
                  size={20}
                  label={`Show ${hotspot.title}`}
                  onPress={() => show(hotspot)}
                />
              }
            />
          ))}
        </Section>
        <Cells minWidth={170}>
          <Button
            label="Add hotspot"
            icon="plus"
            variant="secondary"
            onPress={() => add(inside ? toInteriorPlace(direction) : placeOutside(MIDDLE))}
          />
          <Button
            label="Damage report"
            icon="file-text"
            variant="secondary"
            onPress={() => navigation.navigate('DamageReport', { vehicleId })}
          />
        </Cells>
      </Split>
    </TabPage>
  );
}
