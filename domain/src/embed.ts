import type { Size } from './geometry.ts';
import { markup } from './html.ts';

const DEFAULT_WIDTH_PX = 640;

export const embedSize = (width = DEFAULT_WIDTH_PX): Size => ({ width, height: Math.round(width * 0.75) });

/**
 * Fills its column, up to `width`. Some site builders strip `style`, so the attributes alone give a usable size.
 */
export function iframeSnippet(tourUrl: string, title: string, width?: number): string {
  const limit = width ? `max-width:${width}px` : 'max-height:720px';
  const style = `display:block;width:100%;height:auto;aspect-ratio:4/3;min-height:${Math.min(280, embedSize(width).height)}px;${limit};border:0`;
  return markup`<iframe src="${tourUrl}" title="${title}" width="100%" height="${embedSize(width).height}" style="${style}" frameborder="0" loading="lazy" allowfullscreen></iframe>`
    .markup;
}

/** For a page template. The site fills in the VIN; `data-lotlap-stock` takes a stock number instead. */
export const scriptSnippet = (publicUrl: string, dealershipId: string) =>
  markup`<div data-lotlap-vin="{{VIN}}"></div>
<script async src="${publicUrl}/embed.js" data-dealer="${dealershipId}"></script>`.markup;

/** Braces stay as they are, so that `vin` may be a template's placeholder. */
export const iframeUrlByVin = (publicUrl: string, dealershipId: string, vin: string) =>
  `${publicUrl}/dealers/${dealershipId}/tour?vin=${vin.replace(/[^{}]+/g, encodeURIComponent)}`;
