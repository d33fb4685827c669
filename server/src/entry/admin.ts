import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { emailSchema, parseOrRefuse, Refusal } from '@lotlap/domain';
import { clearSignInLimits } from '../auth/sign-in.ts';
import { addDealership } from '../dealerships/add-dealership.ts';
import { withSweepPaused } from '../media/sweep-lock.ts';
import type { Stores } from '../services.ts';
import { readStoreSettings } from '../settings.ts';
import { openStores } from './open.ts';
import { main } from './process.ts';

const USAGE = `Usage: npm run admin -- add-dealership --name NAME --owner EMAIL
       npm run admin -- clear-sign-in-limits --email EMAIL
       npm run admin -- pause-sweep PROGRAM [ARGUMENT...]`;

/** Parses `args`, which must hold a value for each option in `names` and nothing else. */
function parseOptions<Name extends string>(args: string[], names: Name[]) {
  const options = Object.fromEntries(names.map((name) => [name, { type: 'string' as const }]));
  const { positionals, values } = parseArgs({ args, options, strict: false });
  const hasExtraArguments = positionals.length > 0 || Object.keys(values).length > names.length;
  if (hasExtraArguments || names.some((name) => typeof values[name] !== 'string'))
    throw new Refusal('invalid', USAGE);
  return values as Record<Name, string>;
}

async function withStores<Result>(action: (stores: Stores) => Promise<Result>) {
  const stores = await openStores(readStoreSettings(process.env));
  return action(stores).finally(() => stores.db.$client.end());
}

async function runAddDealership(args: string[]) {
  const { name, owner } = parseOptions(args, ['name', 'owner']);
  const user = await withStores((stores) => addDealership(stores, { name, owner }));
  console.log(`Added ${name} (id ${user.dealershipId}). ${user.email} can now sign in as its owner.`);
}

async function runClearSignInLimits(args: string[]) {
  const email = parseOrRefuse(emailSchema, parseOptions(args, ['email']).email);
  await withStores(({ db }) => clearSignInLimits(db, email));
  console.log(`Cleared the sign-in limits of ${email}.`);
}

async function runPauseSweep([program, ...args]: string[]) {
  if (!program) throw new Refusal('invalid', USAGE);
  const runProgram = () =>
    once(spawn(program, args, { stdio: 'inherit' }), 'exit').catch((error: Error) => {
      throw new Refusal('invalid', `Cannot run ${program}: ${error.message}.`);
    });
  const [exitCode] = await withStores(({ db }) => withSweepPaused(db, runProgram));
  process.exitCode = exitCode ?? 1;
}

main(async () => {
  const [command, ...args] = process.argv.slice(2);
  if (command === 'add-dealership') return runAddDealership(args);
  if (command === 'clear-sign-in-limits') return runClearSignInLimits(args);
  if (command === 'pause-sweep') return runPauseSweep(args);
  throw new Refusal('invalid', USAGE);
});
