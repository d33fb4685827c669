import { SEVERITY_LABELS } from '@lotlap/domain/labels';
import type { TourHotspot } from '@lotlap/domain/manifest';
import { element, icon } from '../dom.ts';

export const dot = ({ type, severity }: TourHotspot) =>
  element('span', { class: `dot ${severity ?? type}` }, icon(type));

export const severityChip = ({ severity }: TourHotspot) =>
  severity && element('span', { class: `chip ${severity}` }, SEVERITY_LABELS[severity]);

export const placeName = ({ panel, target }: TourHotspot) =>
  panel ?? (target === 'interior' ? 'Interior' : 'Exterior');
