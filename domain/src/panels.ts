/** Left and right are the driver's, facing forward. The order is the damage report's. */
export const EXTERIOR_PANELS = [
  'Front bumper',
  'Grille',
  'Hood',
  'Windshield',
  'Right front fender',
  'Right front door',
  'Right rear door',
  'Right rear quarter',
  'Rear bumper',
  'Trunk or tailgate',
  'Rear window',
  'Left rear quarter',
  'Left rear door',
  'Left front door',
  'Left front fender',
  'Roof',
  'Lights',
  'Mirrors',
  'Wheels and tires',
  'Other exterior',
] as const;

export const INTERIOR_PANELS = [
  'Dashboard',
  'Steering wheel',
  'Center console',
  'Front seats',
  'Rear seats',
  'Door trim',
  'Headliner',
  'Carpet',
  'Other interior',
] as const;

export const PANELS = [...EXTERIOR_PANELS, ...INTERIOR_PANELS] as const;
export type Panel = (typeof PANELS)[number];
