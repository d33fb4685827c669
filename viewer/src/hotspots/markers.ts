import { isInside } from '@lotlap/domain/geometry';
import type { TourHotspot } from '@lotlap/domain/manifest';
import { button } from '../dom.ts';
import type { Stage } from '../stage/stage.ts';
import { dot } from './badges.ts';

/** A button that rides on its hotspot. It is placed in the same step as the picture is drawn. */
export function addMarker(stage: Stage, hotspot: TourHotspot, onPress: () => void) {
  const label = `${hotspot.type === 'damage' ? 'Damage' : 'Feature'}: ${hotspot.title}`;
  const marker = button(
    { class: 'marker', 'aria-label': label, title: hotspot.title, hidden: '' },
    onPress,
    dot(hotspot),
  );
  stage.on('draw', () => {
    const at = stage.view.locate(hotspot);
    marker.hidden = !at || !isInside({ x: at.x / stage.size.width, y: at.y / stage.size.height });
    if (at) marker.style.transform = `translate(${at.x}px, ${at.y}px)`;
  });
  return stage.root.appendChild(marker);
}
