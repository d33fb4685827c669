import { clamp, type Hotspot, type HotspotPlace } from '@lotlap/domain';
import { StyleSheet, View } from 'react-native';
import { HotspotBadge } from '@/components/HotspotPin';
import { Picture } from '@/components/Picture';
import { Stage } from '@/components/Stage';
import { TARGET_PT } from '@/constants/theme';
import type { LotVehicle } from '@/sync/lot';
import { aspectOf, pictureOfPlace } from '@/utils/frames';

const ZOOM = { exterior: 1.5, interior: 4 };

type PlacePreviewProps = { vehicle: LotVehicle; place: HotspotPlace; severity: Hotspot['severity'] };

/** A strip of the photo round a hotspot, which shows where the tap landed. */
export function PlacePreview({ vehicle, place, severity }: PlacePreviewProps) {
  const picture = pictureOfPlace(vehicle, place);
  if (!picture) return null;
  return (
    <Stage aspect={3}>
      {(strip) => {
        const width = strip.width * ZOOM[place.target];
        const height = width / aspectOf(picture);
        const left = clamp(strip.width / 2 - place.x * width, strip.width - width, 0);
        const top = clamp(strip.height / 2 - place.y * height, strip.height - height, 0);
        return (
          <View style={[styles.photo, { left, top, width, height }]}>
            <Picture photoKey={picture.photoKey} url={picture.url} style={StyleSheet.absoluteFill} />
            <View style={[styles.pin, { left: place.x * width, top: place.y * height }]}>
              <HotspotBadge severity={severity} />
            </View>
          </View>
        );
      }}
    </Stage>
  );
}

const styles = StyleSheet.create({
  photo: { position: 'absolute' },
  pin: {
    position: 'absolute',
    width: TARGET_PT,
    height: TARGET_PT,
    margin: -TARGET_PT / 2,
    justifyContent: 'center',
    alignItems: 'center',
  },
});
