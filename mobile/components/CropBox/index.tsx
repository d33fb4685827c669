import type { Rect, Size } from '@lotlap/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DragArea } from '@/components/DragArea';
import { Icon } from '@/components/Icon';
import { colors, radius, TARGET_PT } from '@/constants/theme';
import { dragCrop, type Grip } from './drag';

const HANDLES: { label: string; x: Grip; y: Grip; turn?: string }[] = [
  { label: 'Move the crop', x: 0.5, y: 0.5 },
  { label: 'Top left corner', x: 0, y: 0, turn: '0deg' },
  { label: 'Top right corner', x: 1, y: 0, turn: '90deg' },
  { label: 'Bottom right corner', x: 1, y: 1, turn: '180deg' },
  { label: 'Bottom left corner', x: 0, y: 1, turn: '270deg' },
];

type CropBoxProps = {
  crop: Rect;
  size: Size;
  onChange: (crop: Rect) => void;
};

export function CropBox({ crop, size, onChange }: CropBoxProps) {
  const [grabbed, setGrabbed] = useState<Rect | null>(null);
  const [left, top] = [crop.x * size.width, crop.y * size.height];
  const [width, height] = [crop.width * size.width, crop.height * size.height];
  const margins = {
    borderLeftWidth: left,
    borderTopWidth: top,
    borderRightWidth: Math.max(0, size.width - left - width),
    borderBottomWidth: Math.max(0, size.height - top - height),
  };
  return (
    <>
      <View style={[styles.shade, margins]} />
      {HANDLES.map(({ label, turn, ...grip }) => (
        <DragArea
          key={label}
          role="img"
          aria-label={label}
          style={[
            styles.handle,
            { left: left + grip.x * (width - TARGET_PT), top: top + grip.y * (height - TARGET_PT) },
          ]}
          onDrag={({ x, y }) => {
            const from = grabbed ?? crop;
            setGrabbed(from);
            onChange(dragCrop(from, grip, { x: x / size.width, y: y / size.height }));
          }}
          onDrop={() => setGrabbed(null)}
        >
          {turn ? (
            <View style={[StyleSheet.absoluteFill, { transform: [{ rotate: turn }] }]}>
              <View style={styles.corner} />
            </View>
          ) : (
            <View style={styles.middle}>
              <Icon name="move" size={18} tone="inverse" />
            </View>
          )}
        </DragArea>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  shade: { ...StyleSheet.absoluteFill, borderColor: colors.shade, pointerEvents: 'none' },
  handle: {
    position: 'absolute',
    width: TARGET_PT,
    height: TARGET_PT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  corner: { width: 28, height: 28, borderLeftWidth: 6, borderTopWidth: 6, borderColor: colors.actionOutline },
  middle: { padding: 7, borderRadius: radius.pill, backgroundColor: colors.scrim },
});
