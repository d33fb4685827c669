import { iconButton, isEmbedded, labelButton } from '../dom.ts';
import type { Say } from '../hint.ts';

/**
 * An iPhone has no full screen for pages, and a frame may lack the permission. There an embedded tour opens
 * its own page, and that page gives the whole window to the picture.
 */
export function fullScreenButton(tour: HTMLElement, tourUrl: string, say: Say) {
  const control = iconButton('Full screen', 'expand', press);
  control.classList.toggle('fills-window', !document.fullscreenEnabled && !isEmbedded);

  function fill(filled: boolean) {
    tour.classList.toggle('filled', filled);
    labelButton(control, filled ? 'Leave full screen' : 'Full screen', filled ? 'shrink' : 'expand');
  }

  function withoutFullScreen() {
    if (!isEmbedded) return fill(!tour.classList.contains('filled'));
    if (window.open(tourUrl)) return;
    control.hidden = true;
    say('This page does not allow full screen', 4000);
  }

  function press() {
    if (document.fullscreenElement) void document.exitFullscreen();
    else if (document.fullscreenEnabled && tour.requestFullscreen)
      tour.requestFullscreen().catch(withoutFullScreen);
    else withoutFullScreen();
  }

  // A frame sandboxed without its origin, as WordPress makes for oEmbed, may not open pages either.
  control.hidden = !document.fullscreenEnabled && window.origin === 'null';
  document.addEventListener('fullscreenchange', () => fill(document.fullscreenElement !== null));
  return control;
}
