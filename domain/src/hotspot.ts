import { z } from 'zod';
import { turnBetween } from './angles.ts';
import { fractionSchema, idSchema, line, requiredLine, text } from './fields.ts';
import { SEVERITIES } from './labels.ts';
import { PANELS } from './panels.ts';
import { pointOfDirection } from './panorama.ts';
import { Refusal } from './problem.ts';
import { suggestPanel } from './suggest-panel.ts';

export const HOTSPOT_TYPES = ['feature', 'damage'] as const;
export const HOTSPOT_TARGETS = ['exterior', 'interior'] as const;
export const MAX_TITLE_LENGTH = 60;
export const MAX_NOTE_LENGTH = 500;

const letters = (name: string) => name.toLowerCase().replace(/[^a-z]/g, '');

/** "rear_bumper" and "Rear Bumper" both mean "Rear bumper". */
const typedPanel = z
  .string()
  .overwrite((typed) => PANELS.find((panel) => letters(panel) === letters(typed)) ?? typed)
  .pipe(z.enum(PANELS, `Panel must be one of: ${PANELS.join(', ')}`));

export const hotspotSchema = z.object({
  id: idSchema,
  vehicleId: idSchema,
  target: z.enum(HOTSPOT_TARGETS),
  frameIndex: z.int().min(0).nullable(),
  /** On the upright photo before alignment and crop, or on the panorama. */
  x: fractionSchema,
  y: fractionSchema,
  yawDeg: z.number().min(-360).max(360).nullable(),
  pitchDeg: z.number().min(-90).max(90).nullable(),
  type: z.enum(HOTSPOT_TYPES),
  title: requiredLine('Title', MAX_TITLE_LENGTH),
  note: text('Note', MAX_NOTE_LENGTH),
  severity: z.enum(SEVERITIES).nullable(),
  panel: z.enum(PANELS).nullable(),
  /** The `remoteKey` of a `closeup` upload. */
  photoKey: line('photoKey', 300).nullable(),
  photoUrl: z.string().nullable(),
});
export type Hotspot = z.infer<typeof hotspotSchema>;
export type HotspotPlace = Pick<Hotspot, 'target' | 'frameIndex' | 'x' | 'y' | 'yawDeg' | 'pitchDeg'>;
export type HotspotFields = Omit<Hotspot, 'id' | 'vehicleId' | 'photoUrl'>;

export const hotspotChangesSchema = hotspotSchema
  .omit({ id: true, vehicleId: true, target: true, photoUrl: true })
  .extend({ panel: typedPanel.nullable() })
  .partial();
export type HotspotChanges = z.infer<typeof hotspotChangesSchema>;

export const newHotspotSchema = hotspotChangesSchema.extend({
  id: idSchema.optional(),
  ...hotspotSchema.pick({ target: true, type: true, title: true }).shape,
});
export type NewHotspot = z.infer<typeof newHotspotSchema>;

function placeOf(
  { target, frameIndex, x, y, yawDeg, pitchDeg }: NewHotspot,
  angleCount: number,
): HotspotPlace {
  if (target === 'interior') {
    if (yawDeg == null || pitchDeg == null)
      throw new Refusal('invalid', 'An interior hotspot needs yawDeg and pitchDeg');
    const direction = { yawDeg: Math.abs(yawDeg) > 180 ? turnBetween(0, yawDeg) : yawDeg, pitchDeg };
    return { target, frameIndex: null, ...direction, ...pointOfDirection(direction) };
  }
  if (frameIndex == null || x == null || y == null)
    throw new Refusal('invalid', 'An exterior hotspot needs frameIndex, x and y');
  if (frameIndex >= angleCount)
    throw new Refusal('invalid', `frameIndex must be from 0 to ${angleCount - 1}`);
  return { target, frameIndex, x, y, yawDeg: null, pitchDeg: null };
}

/** Completes a hotspot: only damage has a severity and a panel, and it always has both. */
export function settleHotspot(input: NewHotspot, angleCount: number): HotspotFields {
  const place = placeOf(input, angleCount);
  const damage = input.type === 'damage';
  return {
    ...place,
    type: input.type,
    title: input.title,
    note: input.note ?? '',
    severity: damage ? (input.severity ?? 'minor') : null,
    panel: damage ? (input.panel ?? suggestPanel(place, angleCount)) : null,
    photoKey: input.photoKey ?? null,
  };
}
