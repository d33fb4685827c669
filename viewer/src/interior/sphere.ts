import { EquirectangularAdapter, Viewer } from '@photo-sphere-viewer/core';
import '@photo-sphere-viewer/core/index.css';
import type { Direction } from '@lotlap/domain/panorama';
import type { Projection } from './projection.ts';

/** A hundred degrees apart, so that each of the library's hundred zoom levels is one degree. */
const LENS = { minFov: 1, maxFov: 101 };

const positionOf = ({ yawDeg, pitchDeg }: Direction) => ({
  yaw: `${yawDeg.toFixed(3)}deg`,
  pitch: `${pitchDeg.toFixed(3)}deg`,
});

/**
 * Photo Sphere Viewer only draws. The stage's own gestures and markers drive it, because the library's
 * hold on to the page's scrolling and write text as HTML.
 */
export function createSphere(container: HTMLElement): Projection {
  const viewer = new Viewer({
    container,
    adapter: EquirectangularAdapter.withConfig({ useXmpData: false, resolution: 128 }),
    navbar: false,
    keyboard: false,
    mousemove: false,
    mousewheel: false,
    ...LENS,
  });
  return {
    load: (url) =>
      viewer.setPanorama(url, { transition: false, showLoader: false }).finally(() => viewer.hideError()),
    draw(gaze) {
      viewer.autoSize();
      viewer.zoom(LENS.maxFov - gaze.fovDeg);
      viewer.rotate(positionOf(gaze));
    },
    locate(direction) {
      const position = viewer.dataHelper.cleanPosition(positionOf(direction));
      return viewer.dataHelper.isPointVisible(position)
        ? viewer.dataHelper.sphericalCoordsToViewerCoords(position)
        : null;
    },
  };
}
