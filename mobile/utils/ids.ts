import { getRandomBytes } from 'expo-crypto';

/** A version 4 UUID. A browser has no `randomUUID` on a plain http address. */
export function newId() {
  const digits = [...getRandomBytes(30)];
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => (digits.pop()! % 16).toString(16));
}
