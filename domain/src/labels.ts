export const MILEAGE_UNITS = ['mi', 'km'] as const;
export type MileageUnit = (typeof MILEAGE_UNITS)[number];

export const SEVERITY_LABELS = { minor: 'Minor', moderate: 'Moderate', severe: 'Severe' } as const;
export type Severity = keyof typeof SEVERITY_LABELS;
export const SEVERITIES = Object.keys(SEVERITY_LABELS) as Severity[];

export const vehicleTitle = ({ year, make, model }: { year: number; make: string; model: string }) =>
  `${year} ${make} ${model}`;

export const formatMileage = (mileage: number, unit: MileageUnit) =>
  `${mileage.toLocaleString('en-US')} ${unit}`;
