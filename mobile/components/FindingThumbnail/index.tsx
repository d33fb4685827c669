import { type Hotspot, panoramaWindow, type VehicleDetail } from '@lotlap/domain';
import { StyleSheet, View } from 'react-native';
import { Picture } from '@/components/Picture';
import { Thumbnail } from '@/components/Thumbnail';
import { colors, radius } from '@/constants/theme';
import { pictureOfPlace } from '@/utils/frames';

const BOX = { width: 88, height: 66 };
const RING_PT = 16;

/** The close-up if there is one. Otherwise the frame, or the part of the interior round the finding. */
export function FindingThumbnail({ vehicle, hotspot }: { vehicle: VehicleDetail; hotspot: Hotspot }) {
  if (hotspot.photoKey)
    return <Thumbnail width={BOX.width} photoKey={hotspot.photoKey} url={hotspot.photoUrl} />;
  const { photoKey, url, band } = pictureOfPlace(vehicle, hotspot) ?? {};
  if (!band) return <Thumbnail width={BOX.width} photoKey={photoKey} url={url} />;
  const { lefts, spot, ...place } = panoramaWindow(hotspot, BOX, band);
  return (
    <Thumbnail width={BOX.width}>
      {lefts.map((left) => (
        <Picture key={left} photoKey={photoKey} url={url} style={[styles.panorama, place, { left }]} />
      ))}
      <View style={[styles.ring, { left: spot.x, top: spot.y }]} />
    </Thumbnail>
  );
}

const styles = StyleSheet.create({
  panorama: { position: 'absolute' },
  ring: {
    position: 'absolute',
    width: RING_PT,
    height: RING_PT,
    margin: -RING_PT / 2,
    borderWidth: 2,
    borderColor: colors.inverse,
    borderRadius: radius.pill,
    boxShadow: `0 0 2px ${colors.scrim}`,
  },
});
