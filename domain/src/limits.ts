const MEGABYTE = 1024 * 1024;

export const MAX_PHOTO_BYTES = 60 * MEGABYTE;
export const MAX_PHOTO_PIXELS = 140_000_000;
export const MAX_FEED_BYTES = 150 * MEGABYTE;
export const MAX_FEED_ROWS = 50_000;
export const MAX_HOTSPOTS = 200;
export const MIN_FREE_BYTES = 500 * MEGABYTE;
export const VEHICLES_PER_PAGE = 50;

export const formatMegabytes = (bytes: number) => `${Math.round(bytes / MEGABYTE)} MB`;
