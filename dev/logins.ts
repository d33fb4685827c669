import type { NewUser } from '@lotlap/domain';

export const TEST_DEALERSHIP = 'Sample Motors';

export const TEST_LOGINS = [
  { email: 'owner@lotlap.test', role: 'owner' },
  { email: 'photographer@lotlap.test', role: 'photographer' },
] as const satisfies NewUser[];
