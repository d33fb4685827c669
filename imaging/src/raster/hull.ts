/** The lower convex hull of a profile, where `bottoms[k]` is the largest y in column k. */
export function computeLowerHull(bottoms: number[]) {
  const hull = [...bottoms];
  for (let start = 0; start < bottoms.length - 1;) {
    const getSlope = (column: number) => (bottoms[column]! - bottoms[start]!) / (column - start);
    let end = start + 1;
    for (let column = end; column < bottoms.length; column++) {
      if (getSlope(column) >= getSlope(end)) end = column;
    }
    for (let column = start + 1; column < end; column++) {
      hull[column] = bottoms[start]! + getSlope(end) * (column - start);
    }
    start = end;
  }
  return hull;
}
