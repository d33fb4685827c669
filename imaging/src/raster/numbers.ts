export const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
export const mean = (values: number[]) => sum(values) / values.length;

export const quantile = (values: ArrayLike<number>, share: number) =>
  new Float64Array(values).sort()[Math.min(values.length - 1, Math.floor(values.length * share))] ?? NaN;

export const median = (values: ArrayLike<number>) => quantile(values, 0.5);

export const times = <Item>(count: number, make: (index: number) => Item) =>
  Array.from({ length: count }, (_, index) => make(index));

/**
 * One choice for each row of `costs`, such that the costs plus the price of each move from row to row are
 * least. `movePrices[n]` is the price of a move by n columns, and no move is longer than it lists.
 */
export function cheapestRoute(costs: Float32Array[], movePrices: number[]) {
  const columns = costs[0]!.length;
  const reach = movePrices.length - 1;
  const cameFrom = new Int16Array(costs.length * columns);
  let totals = new Float64Array(columns);
  let next = new Float64Array(columns);
  costs.forEach((cost, row) => {
    for (let to = 0; to < columns; to++) {
      let best = Infinity;
      for (let from = Math.max(0, to - reach); from <= Math.min(columns - 1, to + reach); from++) {
        const total = totals[from]! + movePrices[Math.abs(to - from)]!;
        if (total >= best) continue;
        best = total;
        cameFrom[row * columns + to] = from;
      }
      next[to] = best + cost[to]!;
    }
    [totals, next] = [next, totals];
  });
  const route = new Array<number>(costs.length);
  for (let row = costs.length - 1, at = totals.indexOf(Math.min(...totals)); row >= 0; row--) {
    route[row] = at;
    at = cameFrom[row * columns + at]!;
  }
  return route;
}
