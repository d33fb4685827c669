import { type Band, toRadians, wrap } from '@lotlap/domain';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Picture } from '@/components/Picture';
import type { Cabin } from '@/utils/cabin';
import type { PictureSource } from '@/utils/frames';
import { MAX_FIELD_OF_VIEW_DEG, type Projection } from './projection';

const STRIP_DEG = 10;
/** Hides the antialiased edge between adjacent views. */
const OVERLAP_PT = 1;
const STRIP_OFFSETS_DEG = Array.from(
  { length: MAX_FIELD_OF_VIEW_DEG / STRIP_DEG },
  (_, index) => (index + 0.5) * STRIP_DEG - MAX_FIELD_OF_VIEW_DEG / 2,
);

type CylinderProps = { cabin: Cabin; projection: Projection };

/** The memory cache and the lack of downscaling let every strip share one decoded bitmap. */
const Texture = memo(function Texture(source: PictureSource) {
  return (
    <Picture
      {...source}
      cachePolicy="memory-disk"
      allowDownscaling={false}
      loading="eager"
      style={StyleSheet.absoluteFill}
    />
  );
});

/**
 * Projects a plane that is tangent to the cylinder, `offsetDeg` from the optical axis. The position is layout and not
 * part of the transform, because Android decomposes the matrix and discards skew and z translation.
 */
function getStripStyle(offsetDeg: number, band: Band, { focalLength, pointsPerDeg }: Projection) {
  const angle = toRadians(offsetDeg);
  const magnification = 1 / Math.cos(angle);
  const width = 2 * (focalLength * Math.tan(toRadians(STRIP_DEG / 2)) + OVERLAP_PT);
  const height = 2 * Math.max(band.topDeg, -band.bottomDeg) * pointsPerDeg;
  return {
    width,
    height,
    left: focalLength * Math.tan(angle) - width / 2,
    top: -height / 2,
    transform: [
      { perspective: focalLength * magnification ** 2 },
      { rotateY: `${-offsetDeg}deg` },
      { scaleX: magnification ** 3 },
      { scaleY: magnification },
    ],
  };
}

/** The strip is fixed on screen. The two pictures on either side of the nearest seam slide inside it. */
function Strip({ cabin, projection, offsetDeg }: CylinderProps & { offsetDeg: number }) {
  const { pictures, leftDeg, heightDeg, band } = cabin;
  const stripStyle = getStripStyle(offsetDeg, band, projection);
  const pictureDeg = 360 / pictures.length;
  const pictureWidth = pictureDeg * projection.pointsPerDeg;
  const pictureSize = { width: pictureWidth + OVERLAP_PT, height: heightDeg * projection.pointsPerDeg };
  const fractionalIndex = (projection.center.yawDeg + offsetDeg - leftDeg) / pictureDeg;
  const seamIndex = Math.round(fractionalIndex);
  return (
    <View style={[styles.strip, stripStyle]}>
      {[seamIndex - 1, seamIndex].map((index) => {
        const translateX = stripStyle.width / 2 + (index - fractionalIndex) * pictureWidth;
        return (
          <View key={wrap(index, 2)} style={[styles.picture, pictureSize, { transform: [{ translateX }] }]}>
            <Texture {...pictures[wrap(index, pictures.length)]} />
          </View>
        );
      })}
    </View>
  );
}

/** Approximates the cylinder of `projection` with flat vertical strips, which view transforms can render. */
export function Cylinder({ cabin, projection }: CylinderProps) {
  const { x, y } = projection.principalPoint;
  return (
    <View style={[styles.origin, { transform: [{ translateX: x }, { translateY: y }] }]}>
      {STRIP_OFFSETS_DEG.map((offsetDeg) => (
        <Strip key={offsetDeg} cabin={cabin} projection={projection} offsetDeg={offsetDeg} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  strip: { position: 'absolute', justifyContent: 'center', overflow: 'hidden' },
  picture: { position: 'absolute', left: 0 },
});
