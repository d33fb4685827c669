import { wrap } from '@lotlap/domain';

// Numbers are padded here because Hermes ignores a collator's `numeric` option on some Android versions.
const sortKey = (name: string) => name.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(20, '0'));

/** 1, 2 … 10, as a person counts. Equal names keep the order they were picked in. */
export const inNameOrder = <Item extends { name: string }>(items: Item[]) =>
  items
    .map((item) => ({ item, key: sortKey(item.name) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ item }) => item);

/** Takes `count` photos evenly from one lap, starting at the nose and going clockwise. */
export const evenLap = <Item>(photos: Item[], nose: number, clockwise: boolean, count: number) =>
  Array.from({ length: count }, (_, index) => {
    const steps = Math.round((index * photos.length) / count);
    return photos[wrap(clockwise ? nose + steps : nose - steps, photos.length)]!;
  });
