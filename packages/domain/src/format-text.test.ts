import { expect, test } from 'vitest';
import { formatByteCount, formatCoordinates, formatCount, formatInitials } from './format-text';

test.each([
  [0, '0 photos'],
  [1, '1 photo'],
  [1200, '1,200 photos'],
])('formats the count %d', (count, expectedText) => {
  expect(formatCount(count, 'photo')).toBe(expectedText);
});

test('formats coordinates with a typographic minus', () => {
  expect(formatCoordinates({ lat: 33.757151, lng: -118.213839 })).toBe('33.75715, −118.21384');
});

test.each([
  [1, '1 kB'],
  [999_500, '1 MB'],
  [3_240_000, '3.2 MB'],
  [18_400_000, '18 MB'],
  [1.4e9, '1.4 GB'],
])('formats %d bytes', (byteCount, expectedText) => {
  expect(formatByteCount(byteCount)).toBe(expectedText);
});

test.each([
  ['mia van der Kim', 'MK'],
  [' Émile ', 'É'],
  ['', ''],
])('the initials of %j are %j', (name, expectedInitials) => {
  expect(formatInitials(name)).toBe(expectedInitials);
});
