import type { Point, Size } from '@lotlap/domain/geometry';
import type { TourHotspot } from '@lotlap/domain/manifest';

/** A movement, called with shares from 0 to 1. */
export type Move = (share: number) => void;

/** The exterior or the interior. Points and distances are CSS pixels of the stage. */
export interface View {
  readonly element: HTMLElement;
  readonly label: string;
  readonly headingDeg: number;
  /** 1 shows as much as there is. */
  zoom: number;
  readonly maxZoom: number;
  resize(size: Size): void;
  drag(by: Point): void;
  /** For an arrow key. False when there is nowhere to go that way. */
  step(direction: Point): boolean;
  approach(hotspot: TourHotspot): Move;
  /** Null while the hotspot is out of sight. */
  locate(hotspot: TourHotspot): Point | null;
  draw(): void;
  /** The view has come to rest, so detail is worth fetching. */
  sharpen(): void;
}
