import type { Role, VehicleStatus } from '@lotlap/domain';

export const OFFLINE_MESSAGE = 'Offline — uploads will resume';

export const STATUS_LABELS: Record<VehicleStatus, string> = {
  draft: 'Draft',
  captured: 'Captured',
  processing: 'Processing',
  ready: 'Ready',
  published: 'Published',
  failed: 'Failed',
};

export const ROLE_LABELS: Record<Role, string> = { photographer: 'Photographer', owner: 'Owner' };
