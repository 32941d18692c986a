import { expect, test } from 'vitest';
import { matchesTypedName } from './name-confirmation';

test.each([
  [' north  YARD ', 'North Yard', true],
  ['Kim’s Yard', "Kim's Yard", true],
  ['Pier 7 - East', 'Pier 7 – East', true],
  ['North', 'North Yard', false],
  ['', 'North Yard', false],
])('typing "%s" confirms "%s": %s', (typedName, name, expectedResult) => {
  expect(matchesTypedName(typedName, name)).toBe(expectedResult);
});
