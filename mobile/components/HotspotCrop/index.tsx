import { clamp, panoramaWindow, type Point, type Size } from '@lotlap/domain';
import { StyleSheet, View } from 'react-native';
import { Picture } from '@/components/Picture';
import { colors, radius } from '@/constants/theme';
import { aspectOf, type HotspotPicture } from '@/utils/frames';

const FRAME_ZOOM = 1.5;
const RING_HEIGHT_RATIO = 0.28;

/** The counterpart of `panoramaWindow` for an exterior frame. */
function getFrameWindow(point: Point, size: Size, aspect: number) {
  const width = size.width * FRAME_ZOOM;
  const height = width / aspect;
  const left = clamp(size.width / 2 - point.x * width, size.width - width, 0);
  const top = clamp(size.height / 2 - point.y * height, size.height - height, 0);
  return {
    width,
    height,
    top,
    lefts: [left],
    spot: { x: left + point.x * width, y: top + point.y * height },
  };
}

type HotspotCropProps = {
  picture: HotspotPicture;
  /** In fractions of `picture`. */
  point: Point;
  /** The size of the parent, which must clip its children. */
  size: Size;
};

/** The region of a frame or panorama around `point`, which is marked with a ring. */
export function HotspotCrop({ picture, point, size }: HotspotCropProps) {
  const { photoKey, url, band } = picture;
  const { lefts, spot, ...layout } = band
    ? panoramaWindow(point, size, band)
    : getFrameWindow(point, size, aspectOf(picture));
  const diameter = size.height * RING_HEIGHT_RATIO;
  const ringLayout = {
    width: diameter,
    height: diameter,
    left: spot.x - diameter / 2,
    top: spot.y - diameter / 2,
  };
  return (
    <>
      {lefts.map((left) => (
        <Picture key={left} photoKey={photoKey} url={url} style={[styles.picture, layout, { left }]} />
      ))}
      <View style={[styles.ring, ringLayout]} />
    </>
  );
}

const styles = StyleSheet.create({
  picture: { position: 'absolute' },
  ring: {
    position: 'absolute',
    borderWidth: 3,
    borderColor: colors.inverse,
    borderRadius: radius.pill,
    boxShadow: `0 0 3px ${colors.ink}`,
  },
});
