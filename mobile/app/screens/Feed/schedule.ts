import type { Feed } from '@lotlap/domain';

export const SCHEDULE_LABELS: Record<Feed['everyHours'], string> = {
  1: 'Hourly',
  4: 'Every 4 h',
  24: 'Daily',
};
