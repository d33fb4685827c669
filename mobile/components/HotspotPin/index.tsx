import { clamp, type Hotspot, type Point, type Size } from '@lotlap/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DragArea } from '@/components/DragArea';
import { Icon } from '@/components/Icon';
import { toast } from '@/components/Toaster';
import { colors, radius, TARGET_PT } from '@/constants/theme';

const FILLS = { minor: colors.warningTint, moderate: colors.warningFill, severe: colors.danger };

/** A hotspot without a severity is a feature. */
export function HotspotBadge({ severity }: Pick<Hotspot, 'severity'>) {
  return (
    <View style={[styles.badge, { backgroundColor: severity ? FILLS[severity] : colors.action }]}>
      <Icon
        name={severity ? 'alert-triangle' : 'star'}
        size={14}
        tone={severity && severity !== 'severe' ? 'strong' : 'inverse'}
      />
    </View>
  );
}

type HotspotPinProps = {
  hotspot: Hotspot;
  /** In points from the picture's top left. */
  at: Point;
  within: Size;
  onOpen: () => void;
  onMove: (to: Point) => Promise<void>;
};

export function HotspotPin({ hotspot, at, within, onOpen, onMove }: HotspotPinProps) {
  // It stays under the finger until the move is stored, so that it does not jump back meanwhile.
  const [held, setHeld] = useState<Point | null>(null);
  const movedBy = ({ x, y }: Point) => ({
    x: clamp(at.x + x, 0, within.width),
    y: clamp(at.y + y, 0, within.height),
  });
  const { x, y } = held ?? at;
  return (
    <DragArea
      accessible
      role="img"
      aria-label={`Marker: ${hotspot.title}`}
      style={[styles.pin, { left: x - TARGET_PT / 2, top: y - TARGET_PT / 2 }]}
      onTap={onOpen}
      onDrag={(moved) => setHeld(movedBy(moved))}
      onDrop={(moved) =>
        void onMove(movedBy(moved))
          .catch(toast.failure)
          .finally(() => setHeld(null))
      }
    >
      <HotspotBadge severity={hotspot.severity} />
    </DragArea>
  );
}

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    width: TARGET_PT,
    height: TARGET_PT,
    justifyContent: 'center',
    alignItems: 'center',
    cursor: 'pointer',
  },
  badge: {
    padding: 6,
    borderWidth: 2,
    borderColor: colors.inverse,
    borderRadius: radius.pill,
    boxShadow: `0 1px 3px ${colors.shade}`,
  },
});
