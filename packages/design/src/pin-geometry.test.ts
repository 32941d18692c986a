import { expect, test } from 'vitest';
import { getPinNumberLayout, PIN_HEAD_PATHS } from './pin-geometry';

test('gives each risk a distinct shape', () => {
  expect(new Set(Object.values(PIN_HEAD_PATHS)).size).toBe(4);
});

test.each([
  [7, 15],
  [123, 11],
  [1_000_000, 7],
])('sets number %i in font size %i', (issueNumber, expectedSize) => {
  expect(getPinNumberLayout(issueNumber).fontSize).toBe(expectedSize);
});
