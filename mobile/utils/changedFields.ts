/** Sending only what differs lets two people edit different fields of one thing. */
export function changedFields<Fields extends object>(before: Record<keyof Fields, unknown>, after: Fields) {
  const changed = Object.entries(after).filter(
    ([name, value]) => value !== undefined && value !== before[name as keyof Fields],
  );
  return Object.fromEntries(changed) as Partial<Fields>;
}
