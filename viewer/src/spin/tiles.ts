import { fetchPicture } from '../fetch-picture.ts';
import type { Tile } from './visible-tiles.ts';

/** Out of sight but kept, at 4 MB each. */
const SPARE_TILES = 12;

type Held = Tile & { request: AbortController; picture?: ImageBitmap };

export function createTiles(onLoad: () => void) {
  const held = new Map<string, Held>();

  function drop(tile: Held) {
    tile.request.abort();
    tile.picture?.close();
    if (held.get(tile.url) === tile) held.delete(tile.url);
  }

  function load(tile: Held) {
    held.set(tile.url, tile);
    fetchPicture(tile.url, { signal: tile.request.signal }).then(
      (picture) => {
        tile.picture = picture;
        onLoad();
      },
      () => drop(tile),
    );
  }

  return {
    /** Fetches these, and stops fetching any others. */
    want(tiles: Tile[]) {
      const others = [...held.values()].filter(({ url }) => !tiles.some((tile) => tile.url === url));
      const spare = others.filter(({ picture }) => picture).slice(-SPARE_TILES);
      others.filter((tile) => !spare.includes(tile)).forEach(drop);
      for (const tile of tiles) if (!held.has(tile.url)) load({ ...tile, request: new AbortController() });
    },

    /** In drawing order: the sharpest last. */
    of: (frame: number) =>
      [...held.values()].filter((tile) => tile.frame === frame).sort((a, b) => a.level - b.level),
  };
}
