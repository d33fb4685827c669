import {
  tidyVin,
  type Vehicle,
  type VehiclePage,
  type VehicleQuery,
  VEHICLES_PER_PAGE,
} from '@lotlap/domain';

export const newestFirst = (a: Vehicle, b: Vehicle) =>
  a.createdAt === b.createdAt ? 0 : a.createdAt < b.createdAt ? 1 : -1;

export function matcher({ search = '', status }: VehicleQuery) {
  const stockPart = search.toLowerCase();
  const vinPart = tidyVin(search);
  return (vehicle: Vehicle) =>
    (!status || vehicle.status === status) &&
    (vehicle.stockNo.toLowerCase().includes(stockPart) || (vinPart !== '' && vehicle.vin.includes(vinPart)));
}

/** Known vehicles that ought to be on this page and are not, so were changed or deleted elsewhere. */
export function absentFrom({ items, page, total }: VehiclePage, query: VehicleQuery, known: Vehicle[]) {
  const listed = new Set(items.map(({ id }) => id));
  const [newest, oldest] = [items[0]?.createdAt ?? '', items.at(-1)?.createdAt ?? ''];
  const belongsHere = ({ createdAt }: Vehicle) =>
    (page === 1 || createdAt < newest) && (page * VEHICLES_PER_PAGE >= total || createdAt > oldest);
  return known.filter((vehicle) => belongsHere(vehicle) && !listed.has(vehicle.id)).filter(matcher(query));
}
