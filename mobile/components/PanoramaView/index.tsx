import { type Direction, type Size, turnBetween, wrap } from '@lotlap/domain';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DragArea } from '@/components/DragArea';
import { Picture } from '@/components/Picture';
import { Stage } from '@/components/Stage';
import { Stepper } from '@/components/Stepper';
import type { Cabin } from '@/utils/cabin';
import { lensOn, type PanoramaLens } from './lens';

const STEP_DEG = 30;
const BEARINGS = ['Looking ahead', 'Looking right', 'Looking back', 'Looking left'];

export const STRAIGHT_AHEAD: Direction = { yawDeg: 0, pitchDeg: 0 };

type PanoramaViewProps = {
  cabin: Cabin;
  direction: Direction;
  onLook: (direction: Direction) => void;
  onTap?: (direction: Direction) => void;
  /** Drawn over the picture. */
  children?: (lens: PanoramaLens, size: Size) => ReactNode;
};

/** The circle is laid out twice, so that the window can cross its ends. A drag moves it and lays nothing out. */
function Circle({ cabin: { pictures, leftDeg, heightDeg }, lens }: { cabin: Cabin; lens: PanoramaLens }) {
  const lapWidth = 360 * lens.pointsPerDeg;
  const { x, y } = lens.pointOf({ yawDeg: leftDeg, pitchDeg: heightDeg / 2 });
  const size = { width: lapWidth / pictures.length + 0.5, height: heightDeg * lens.pointsPerDeg };
  return (
    <View
      style={[
        styles.circle,
        { transform: [{ translateX: wrap(x, lapWidth) - lapWidth }, { translateY: y }] },
      ]}
    >
      {[...pictures, ...pictures].map((picture, at) => (
        <Picture key={at} {...picture} loading="eager" style={[size, styles.overlap]} />
      ))}
    </View>
  );
}

export function PanoramaView({ cabin, direction, onLook, onTap, children }: PanoramaViewProps) {
  const [grabbed, setGrabbed] = useState<Direction | null>(null);
  return (
    <View>
      <Stage aspect={4 / 3}>
        {(size) => {
          const lens = lensOn(direction, cabin.band, size);
          return (
            <>
              <DragArea
                accessible
                role="img"
                aria-label="Interior preview"
                style={StyleSheet.absoluteFill}
                onDrag={({ x, y }) => {
                  const from = grabbed ?? lens.centre;
                  setGrabbed(from);
                  onLook({
                    yawDeg: from.yawDeg - x / lens.pointsPerDeg,
                    pitchDeg: from.pitchDeg + y / lens.pointsPerDeg,
                  });
                }}
                onDrop={() => setGrabbed(null)}
                onTap={(point) => onTap?.(lens.directionAt(point))}
              >
                <Circle cabin={cabin} lens={lens} />
              </DragArea>
              {children?.(lens, size)}
            </>
          );
        }}
      </Stage>
      <Stepper
        label={BEARINGS[wrap(Math.round(direction.yawDeg / 90), BEARINGS.length)]!}
        onStep={(by) => onLook({ ...direction, yawDeg: turnBetween(0, direction.yawDeg + by * STEP_DEG) })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { position: 'absolute', flexDirection: 'row', pointerEvents: 'none' },
  overlap: { marginRight: -0.5 },
});
