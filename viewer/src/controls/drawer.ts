import { element, iconButton } from '../dom.ts';
import type { Stage } from '../stage/stage.ts';

/** Where there is no room beside or below the picture, the details slide over it. */
export function createDrawer(details: HTMLElement, stage: Stage, hotspotCount: number) {
  const control = iconButton(hotspotCount ? `Features and damage: ${hotspotCount}` : 'Details', 'list', () =>
    toggle(true),
  );
  const closer = iconButton('Close the list', 'close', () => toggle(false));

  function toggle(open: boolean) {
    if (open === details.classList.contains('open')) return;
    details.classList.toggle('open', open);
    control.setAttribute('aria-expanded', String(open));
    (open ? closer : control).focus({ preventScroll: true });
  }

  control.classList.add('drawer-control');
  control.setAttribute('aria-expanded', 'false');
  if (hotspotCount)
    control.append(element('span', { class: 'count', 'aria-hidden': 'true' }, `${hotspotCount}`));
  closer.classList.add('drawer-control');
  details.prepend(closer);
  details.addEventListener('keydown', ({ key }) => key === 'Escape' && toggle(false));
  stage.on('touch', () => toggle(false));
  return control;
}
