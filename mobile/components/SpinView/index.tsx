import { clamp, type Point, type Size, viewName, wrap } from '@lotlap/domain';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DragArea } from '@/components/DragArea';
import { Picture } from '@/components/Picture';
import { Stage } from '@/components/Stage';
import { Stepper } from '@/components/Stepper';
import type { Turntable } from '@/utils/frames';
import { FrameStack } from './FrameStack';

/** How far the car turns for a drag across the whole picture. */
const LAPS_PER_WIDTH = 0.55;

type SpinViewProps = Turntable & {
  index: number;
  /** Defaults to the side of the car that shows. */
  caption?: string;
  /** How many frames either side stay in memory. Defaults to all. */
  reach?: number;
  /** Of the window's height. */
  maxShare?: number;
  onTurn: (index: number) => void;
  /** In fractions of the picture. */
  onTap?: (point: Point) => void;
  /** Drawn over the picture. */
  children?: (size: Size) => ReactNode;
};

export function SpinView({
  aspect,
  pictures,
  index,
  caption,
  reach = Infinity,
  maxShare,
  onTurn,
  onTap,
  children,
}: SpinViewProps) {
  const [grabbed, setGrabbed] = useState<number | null>(null);
  const count = pictures.length;
  const { url, largeUrl } = pictures[index] ?? {};
  const label = `${caption ?? viewName(index, count)} · ${index + 1} of ${count}`;

  function drag(share: number) {
    const from = grabbed ?? index;
    setGrabbed(from);
    onTurn(wrap(from + Math.round(share * LAPS_PER_WIDTH * count), count));
  }

  return (
    <View>
      <Stage aspect={aspect} maxShare={maxShare}>
        {(size) => (
          <>
            <DragArea
              sideways
              accessible
              role="img"
              aria-label="Spin preview"
              style={StyleSheet.absoluteFill}
              onDrag={({ x }) => drag(x / size.width)}
              onDrop={() => setGrabbed(null)}
              onTap={({ x, y }) =>
                onTap?.({ x: clamp(x / size.width, 0, 1), y: clamp(y / size.height, 0, 1) })
              }
            >
              <FrameStack pictures={pictures} index={index} reach={reach} />
              {grabbed === null && largeUrl && largeUrl !== url ? (
                <Picture key={largeUrl} url={largeUrl} contentFit="contain" style={StyleSheet.absoluteFill} />
              ) : null}
            </DragArea>
            {children?.(size)}
          </>
        )}
      </Stage>
      <Stepper label={label} onStep={(by) => onTurn(wrap(index + by, count))} />
    </View>
  );
}
