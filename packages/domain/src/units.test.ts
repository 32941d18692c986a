import { expect, test } from 'vitest';
import { formatMeasurement, IMPERIAL_UNITS, selectUnit } from './units';

test.each([
  ['m²', '25,000.00 m²'],
  ['ft²', '269,097.76 ft²'],
  ['ha', '2.50 ha'],
  ['ac', '6.18 ac'],
] as const)('formats an area in %s', (area, expectedText) => {
  expect(formatMeasurement({ kind: 'area', value_m: 25_000 }, { distance: 'm', area })).toBe(expectedText);
});

test('formats a distance in feet', () => {
  expect(formatMeasurement({ kind: 'distance', value_m: 100 }, IMPERIAL_UNITS)).toBe('328.08 ft');
});

test.each([
  ['m', { distance: 'm', area: 'ha' }],
  ['ft', { distance: 'ft', area: 'ft²' }],
  ['ac', { distance: 'ft', area: 'ac' }],
] as const)('selecting %s after hectares gives %j', (unit, expectedUnits) => {
  expect(selectUnit({ distance: 'm', area: 'ha' }, unit)).toEqual(expectedUnits);
});
