import fc from 'fast-check';
import { expect, test } from 'vitest';
import { vehicleFieldsSchema, vinSchema } from './vehicle.ts';

const { mileage } = vehicleFieldsSchema.shape;

test('a VIN is tidied as people type or paste it', () => {
  expect(vinSchema.parse(' 1hg-cm826\u00a033a004352\u200b\n')).toBe('1HGCM82633A004352');
});

test.each([
  ['1HGCM82633A00435', 'VIN must be 17 characters'],
  ['1HGCM82633AO04352', 'A VIN never has the letters I, O or Q'],
  ['1HGCM82633A00435*', 'A VIN has only letters and digits'],
])('%s gets one message', (vin, message) => {
  expect(vinSchema.safeParse(vin).error.issues.map((issue) => issue.message)).toEqual([message]);
});

test('mileage reads back however a country groups its digits', () => {
  fc.assert(
    fc.property(fc.nat(9_999_999), fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH'), (miles, locale) => {
      expect(mileage.parse(miles.toLocaleString(locale))).toBe(miles);
    }),
    { seed: 1 },
  );
});

test.each(['12.5', '1,23', '1,234.567', '-5', '12k'])('mileage %s is refused, not guessed', (typed) => {
  expect(mileage.safeParse(typed).success).toBe(false);
});
