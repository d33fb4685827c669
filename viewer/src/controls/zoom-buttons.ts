import { element, iconButton } from '../dom.ts';
import { ZOOM_STEP } from '../stage/input.ts';
import type { Stage } from '../stage/stage.ts';

export function zoomButtons(stage: Stage) {
  const zoomOut = iconButton('Zoom out', 'minus', () => stage.easeZoomTo(stage.view.zoom / ZOOM_STEP));
  const zoomIn = iconButton('Zoom in', 'plus', () => stage.easeZoomTo(stage.view.zoom * ZOOM_STEP));
  stage.on('draw', () => {
    // `disabled` would drop the keyboard's focus at the last press.
    zoomOut.setAttribute('aria-disabled', String(stage.view.zoom <= 1));
    zoomIn.setAttribute('aria-disabled', String(stage.view.zoom >= stage.view.maxZoom));
  });
  return element('div', { class: 'zoom' }, zoomOut, zoomIn);
}
