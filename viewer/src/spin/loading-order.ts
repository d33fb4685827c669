import { wrap } from '@lotlap/domain/angles';

export const stepsApart = (a: number, b: number, count: number) =>
  Math.min(wrap(a - b, count), wrap(b - a, count));

/** Each frame is the farthest from those before it, so that any first few make a whole, coarse turn. */
export function loadingOrder(count: number, first: number): number[] {
  const order = [first];
  while (order.length < count) {
    const gaps = Array.from({ length: count }, (_, index) =>
      Math.min(...order.map((taken) => stepsApart(index, taken, count))),
    );
    order.push(gaps.indexOf(Math.max(...gaps)));
  }
  return order;
}
