import type { Manifest, TourHotspot } from '@lotlap/domain/manifest';
import { button, element } from '../dom.ts';
import type { Say } from '../hint.ts';
import { openInterior } from '../interior/interior-view.ts';
import type { Stage } from '../stage/stage.ts';
import type { View } from '../stage/view.ts';

type Target = TourHotspot['target'];

export function createViewSwitch(stage: Stage, panorama: Manifest['panorama'], say: Say) {
  const exterior = stage.view;
  let interior: Promise<View | null> | null = null;
  let wanted: Target;

  const choices = {
    exterior: button({}, () => reveal('exterior'), 'Exterior'),
    interior: button({}, () => reveal('interior'), 'Interior'),
  };

  function choose(target: Target) {
    wanted = target;
    for (const [name, choice] of Object.entries(choices))
      choice.setAttribute('aria-pressed', String(name === target));
  }

  async function loadInterior() {
    if (!panorama) return null;
    say('Loading the interior…', 60_000);
    try {
      const view = await openInterior(stage.surface, panorama, () => stage.redraw());
      say(wanted === 'interior' ? 'Drag to look round' : '', 2500);
      return view;
    } catch {
      interior = null;
      say('The interior did not load. Try again.', 5000);
      return null;
    }
  }

  async function reveal(target: Target) {
    stage.emit('touch');
    stage.emit('move');
    choose(target);
    const view = target === 'exterior' ? exterior : await (interior ??= loadInterior());
    if (wanted !== target) return false;
    if (!view) choose('exterior');
    else if (view !== stage.view) stage.show(view);
    return view !== null;
  }

  choose('exterior');
  const control =
    panorama &&
    element('div', { class: 'switch', role: 'group', 'aria-label': 'View' }, ...Object.values(choices));
  return { control, reveal };
}
