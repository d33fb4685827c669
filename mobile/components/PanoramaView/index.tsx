import { type Direction, type Size, turnBetween, wrap } from '@lotlap/domain';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DragArea } from '@/components/DragArea';
import { Stage } from '@/components/Stage';
import { Stepper } from '@/components/Stepper';
import type { Cabin } from '@/utils/cabin';
import { Cylinder } from './Cylinder';
import { createProjection, type Projection } from './projection';

const STEP_DEG = 30;
const BEARINGS = ['Looking ahead', 'Looking right', 'Looking back', 'Looking left'];

export const STRAIGHT_AHEAD: Direction = { yawDeg: 0, pitchDeg: 0 };

type PanoramaViewProps = {
  cabin: Cabin;
  direction: Direction;
  onLook: (direction: Direction) => void;
  onTap?: (direction: Direction) => void;
  /** Drawn over the picture. */
  children?: (projection: Projection, size: Size) => ReactNode;
};

export function PanoramaView({ cabin, direction, onLook, onTap, children }: PanoramaViewProps) {
  const [grabbed, setGrabbed] = useState<Direction | null>(null);
  return (
    <View>
      <Stage aspect={4 / 3}>
        {(size) => {
          if (size.width === 0) return null;
          const projection = createProjection(direction, cabin.band, size);
          return (
            <>
              <DragArea
                accessible
                role="img"
                aria-label="Interior preview"
                style={StyleSheet.absoluteFill}
                onDrag={({ x, y }) => {
                  const from = grabbed ?? projection.center;
                  setGrabbed(from);
                  const dragged = {
                    yawDeg: from.yawDeg - x / projection.pointsPerDeg,
                    pitchDeg: from.pitchDeg + y / projection.pointsPerDeg,
                  };
                  onLook(createProjection(dragged, cabin.band, size).center);
                }}
                onDrop={() => setGrabbed(null)}
                onTap={(point) => onTap?.(projection.unproject(point))}
              >
                <Cylinder cabin={cabin} projection={projection} />
              </DragArea>
              {children?.(projection, size)}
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
