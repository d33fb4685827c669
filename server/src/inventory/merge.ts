import type { ImportResult, VehicleFacts } from '@lotlap/domain';
import { differs, factsOf } from '../vehicles/records.ts';
import type { LotCar } from './lot.ts';
import type { FeedCar } from './reading/car.ts';

export type Match = { row: number; facts: VehicleFacts; car?: LotCar };

const BLANK = { trim: null, color: null, mileage: null, mileageUnit: 'mi' } as const;

const stockKey = ({ stockNo }: { stockNo: string }) => stockNo.toUpperCase();

function pair(lot: LotCar[], feed: FeedCar[]): Match[] {
  // A car that came back as a trade-in can be on the lot twice: its stock number decides, or else the newer.
  const byVin = new Map(
    lot.flatMap(
      (car) =>
        [
          [car.vin, car],
          [`${car.vin} ${stockKey(car)}`, car],
        ] as const,
    ),
  );
  return feed.map(({ row, fields, hasStockNo }) => {
    const car = byVin.get(`${fields.vin} ${stockKey(fields)}`) ?? byVin.get(fields.vin);
    const base = car ?? BLANK;
    const stockNo = car && !hasStockNo ? car.stockNo : fields.stockNo;
    return {
      row,
      car,
      facts: factsOf({ ...base, ...fields, stockNo, mileageUnit: fields.mileageUnit ?? base.mileageUnit }),
    };
  });
}

/** Cars may swap stock numbers within one file. A row is refused only if its number ends up with another car. */
function findClashes(lot: LotCar[], matches: Match[]) {
  const movers = matches.filter(({ car, facts }) => !car || stockKey(car) !== stockKey(facts));
  const moving = new Set(movers.map(({ car }) => car));
  const claims = new Map<string, Match>();
  const clashes = new Map<Match, string>();
  const staying = lot.filter((car) => !moving.has(car));

  function refuse(match: Match, holderVin: string) {
    clashes.set(match, `Stock number ${match.facts.stockNo} belongs to another car, VIN ${holderVin}`);
    if (match.car) staying.push(match.car);
  }

  for (const match of movers) {
    const earlier = claims.get(stockKey(match.facts));
    if (earlier) refuse(match, earlier.facts.vin);
    else claims.set(stockKey(match.facts), match);
  }
  // A refused car keeps its old number and joins this list, which may refuse the next.
  for (const car of staying) {
    const claim = claims.get(stockKey(car));
    if (claim) refuse(claim, car.vin);
  }
  return clashes;
}

/** Matches a feed's cars to the lot by VIN. `lot` is oldest first. */
export function mergeFeed(lot: LotCar[], feed: { cars: FeedCar[]; skipped: ImportResult['skipped'] }) {
  const paired = pair(lot, feed.cars);
  const clashes = findClashes(lot, paired);
  const matches = paired.filter((match) => !clashes.has(match));
  const created = matches.filter(({ car }) => !car).length;
  const updated = matches.filter(({ car, facts }) => car && differs(car, facts)).length;
  const skipped = [...feed.skipped, ...[...clashes].map(([{ row }, reason]) => ({ row, reason }))].sort(
    (a, b) => a.row - b.row,
  );
  const result: ImportResult = { created, updated, unchanged: matches.length - created - updated, skipped };
  return { matches, result };
}
