import type { TourHotspot } from '@lotlap/domain/manifest';
import { button, element } from '../dom.ts';
import type { Stage } from '../stage/stage.ts';
import { dot, placeName, severityChip } from './badges.ts';
import { hotspotCard } from './card.ts';
import { addMarker } from './markers.ts';

const APPROACH_MS = 700;
const HEADINGS = { feature: 'Features', damage: 'Damage' };

type Surroundings = {
  tour: HTMLElement;
  stage: Stage;
  /** Brings a view on stage, with nothing over it. False when it could not be shown. */
  reveal(target: TourHotspot['target']): Promise<boolean>;
};

/** Adds the markers and their cards, and returns the lists of features and damage. */
export function addHotspots(hotspots: TourHotspot[], { tour, stage, reveal }: Surroundings): HTMLElement[] {
  let open: { hotspot: TourHotspot; card: HTMLElement; opener: HTMLElement } | null = null;

  const entries = hotspots.map((hotspot) => {
    const marker: HTMLElement = addMarker(stage, hotspot, () =>
      open?.hotspot === hotspot ? close() : show(hotspot, marker),
    );
    const words = element(
      'span',
      { class: 'words' },
      element('b', { dir: 'auto' }, hotspot.title),
      placeName(hotspot),
    );
    const row: HTMLElement = button(
      { class: 'row' },
      () => visit(hotspot, row),
      dot(hotspot),
      words,
      severityChip(hotspot),
    );
    return { hotspot, marker, row };
  });

  function markOpen() {
    for (const { hotspot, marker, row } of entries) {
      for (const opener of [marker, row])
        opener.setAttribute('aria-expanded', String(hotspot === open?.hotspot));
    }
  }

  function close() {
    if (!open) return;
    const { card, opener } = open;
    if (card.contains(document.activeElement))
      (opener.offsetParent ? opener : stage.surface).focus({ preventScroll: true });
    card.remove();
    open = null;
    markOpen();
  }

  function show(hotspot: TourHotspot, opener: HTMLElement) {
    close();
    open = { hotspot, opener, card: tour.appendChild(hotspotCard(hotspot, close)) };
    open.card.focus({ preventScroll: true });
    markOpen();
    // On the way to a hotspot, the side that matters is the one it will end on.
    const at = stage.root.contains(opener) && stage.view.locate(hotspot);
    const across = at ? at.x / stage.size.width : hotspot.target === 'exterior' ? hotspot.x : 1;
    open.card.classList.toggle('left', across > 0.5);
  }

  async function visit(hotspot: TourHotspot, row: HTMLElement) {
    if (!(await reveal(hotspot.target))) return;
    stage.animator.play(stage.view.approach(hotspot), APPROACH_MS);
    show(hotspot, row);
  }

  markOpen();
  stage.on('move', close);
  stage.on('tap', close);
  tour.addEventListener('keydown', ({ key }) => key === 'Escape' && close());

  return Object.entries(HEADINGS).flatMap(([type, heading]) => {
    const items = entries
      .filter(({ hotspot }) => hotspot.type === type)
      .map(({ row }) => element('li', {}, row));
    if (items.length === 0) return [];
    return element(
      'section',
      {},
      element('h2', {}, `${heading} `, element('span', {}, `${items.length}`)),
      element('ul', {}, ...items),
    );
  });
}
