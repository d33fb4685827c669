import type { Size } from '../geometry.ts';
import type { Hotspot } from '../hotspot.ts';
import { PANELS, type Panel } from '../panels.ts';
import type { Band } from '../panorama.ts';

export type Finding = {
  hotspot: Hotspot;
  /** The frame's upright preview, or the whole 2:1 panorama with its covered band. `src` is a data: address. */
  picture: (Size & { src: string; band?: Band }) | null;
  closeupSrc: string | null;
};

export type PanelGroup<Item> = { panel: Panel; items: (Item & { number: number })[] };

/** Damage only, in the report's order, numbered from 1. */
export function groupByPanel<Item extends { hotspot: Hotspot }>(items: Item[]): PanelGroup<Item>[] {
  let number = 0;
  return PANELS.map((panel) => ({
    panel,
    items: items
      .filter(({ hotspot }) => hotspot.type === 'damage' && hotspot.panel === panel)
      .map((item) => ({ ...item, number: ++number })),
  })).filter((group) => group.items.length > 0);
}
