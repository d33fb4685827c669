import { hash } from 'node:crypto';
import { dealershipSchema, emailSchema, parseOrRefuse } from '@lotlap/domain';
import { stockBackdrops } from '@lotlap/imaging/backdrops';
import { z } from 'zod';
import { addBackground } from '../backgrounds/backgrounds.ts';
import { one } from '../db/query.ts';
import { dealerships } from '../db/schema/index.ts';
import type { Stores } from '../services.ts';
import { addUser } from '../staff/staff.ts';

const inputSchema = z.object({ name: dealershipSchema.shape.name, owner: emailSchema });

/** Its background library starts with our own backdrops. */
export async function addDealership(stores: Stores, input: { name?: string; owner?: string }) {
  const { name, owner: email } = parseOrRefuse(inputSchema, input);
  const backdrops = await stockBackdrops();
  const owner = await stores.db.transaction(async (tx) => {
    const { id } = await one(tx.insert(dealerships).values({ name }).returning(), 'Dealership');
    return addUser(tx, id, { email, role: 'owner' });
  });
  for (const { name, data } of backdrops) {
    await addBackground(stores, owner.dealershipId, { name, photo: data, hash: hash('sha256', data) });
  }
  return owner;
}
