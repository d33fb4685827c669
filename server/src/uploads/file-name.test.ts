import { expect, test } from 'vitest';
import { parseFileName } from './file-name.ts';

test('decodes a name that React Native percent-encoded', () => {
  expect(parseFileName(encodeURIComponent('Bestand März #2.csv'))).toBe('Bestand März #2.csv');
});

test('keeps a percent sign that starts no escape', () => {
  expect(parseFileName('50% off.csv')).toBe('50% off.csv');
});

test('removes control characters, also encoded ones', () => {
  expect(parseFileName('l%00o%0At\u202e.csv')).toBe('lot.csv');
});

test('truncates to 255 code points', () => {
  expect(parseFileName('🚗'.repeat(300))).toBe('🚗'.repeat(255));
});
