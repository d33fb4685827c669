import type { Point } from '@lotlap/domain';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

type DragAreaProps = ViewProps & {
  /** Leaves up and down to the page's scrolling. */
  sideways?: boolean;
  /** The distance from where the drag began, in points. */
  onDrag: (moved: Point) => void;
  onDrop: (moved: Point) => void;
  /** From the area's top left, in points. */
  onTap?: (at: Point) => void;
};

export function DragArea({ sideways, onDrag, onDrop, onTap, ...rest }: DragAreaProps) {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .onUpdate((event) => onDrag({ x: event.translationX, y: event.translationY }))
    .onEnd((event) => onDrop({ x: event.translationX, y: event.translationY }));
  if (sideways) pan.activeOffsetX([-6, 6]).failOffsetY([-16, 16]);
  else pan.minDistance(4);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(Boolean(onTap))
    .maxDistance(8)
    .maxDuration(2000)
    .onEnd(({ x, y }, finished) => finished && onTap?.({ x, y }));
  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction={sideways ? 'pan-y' : 'none'}>
      <View collapsable={false} {...rest} />
    </GestureDetector>
  );
}
