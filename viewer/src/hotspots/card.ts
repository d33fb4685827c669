import type { TourHotspot } from '@lotlap/domain/manifest';
import { button, element, iconButton } from '../dom.ts';
import { placeName, severityChip } from './badges.ts';

export function hotspotCard(hotspot: TourHotspot, onClose: () => void) {
  const { title, note, photoUrl } = hotspot;
  const closeup =
    photoUrl &&
    button(
      { class: 'closeup', 'aria-label': 'Enlarge the close-up', 'aria-pressed': 'false' },
      toggleSize,
      element('img', { src: photoUrl, alt: `Close-up: ${title}` }),
    );
  const card = element(
    'div',
    { class: 'card', role: 'dialog', 'aria-label': title, tabindex: '-1' },
    element(
      'div',
      { class: 'card-head' },
      element(
        'div',
        {},
        element('h2', { dir: 'auto' }, title),
        element('p', { class: 'place' }, severityChip(hotspot), placeName(hotspot)),
      ),
      iconButton('Close', 'close', onClose),
    ),
    note && element('p', { class: 'note', dir: 'auto' }, note),
    closeup,
  );

  function toggleSize() {
    if (closeup) closeup.setAttribute('aria-pressed', String(card.classList.toggle('large')));
  }

  return card;
}
