const collection = (root: string) => (id?: string, part?: string) =>
  [root, id, part].filter(Boolean).join('/');

export const PATHS = {
  code: '/auth/code',
  verify: '/auth/verify',
  signOut: '/auth/sign-out',
  account: '/me',
  dealership: '/dealership',
  inventory: '/inventory',
  imports: collection('/inventory/imports'),
  feed: collection('/inventory/feed'),
  users: collection('/users'),
  backgrounds: collection('/backgrounds'),
  vehicles: collection('/vehicles'),
  hotspots: collection('/hotspots'),
  renders: collection('/renders'),
  targets: collection('/delivery-targets'),
  deliveries: collection('/deliveries'),
  keys: collection('/api-keys'),
};
