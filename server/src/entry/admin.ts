import { parseArgs } from 'node:util';
import { Refusal } from '@lotlap/domain';
import { addDealership } from '../dealerships/add-dealership.ts';
import { readStoreSettings } from '../settings.ts';
import { openStores } from './open.ts';
import { main } from './process.ts';

const USAGE = 'Usage: npm run admin -- add-dealership --name NAME --owner EMAIL';

main(async () => {
  const { positionals, values } = parseArgs({
    strict: false,
    options: { name: { type: 'string' }, owner: { type: 'string' } },
  });
  const { name, owner, ...unknown } = values;
  const understood = positionals.join() === 'add-dealership' && Object.keys(unknown).length === 0;
  if (!understood || typeof name !== 'string' || typeof owner !== 'string')
    throw new Refusal('invalid', USAGE);

  const stores = await openStores(readStoreSettings(process.env));
  const user = await addDealership(stores, { name, owner });
  await stores.db.$client.end();
  console.log(`Added ${name} (id ${user.dealershipId}). ${user.email} can now sign in as its owner.`);
});
