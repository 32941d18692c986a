import { expect, test } from 'vitest';
import { createTextMatcher } from './text-search';

test.each([
  ['FACADE', 'Façade stain', true],
  ['strasse lodz', 'Łódź, Hauptstraße', true],
  ['  ', 'Anything', true],
  ['wall roof', 'Wall crack', false],
  ['.*', 'Wall crack', false],
])('query %j on %j gives %s', (query, text, isExpected) => {
  expect(createTextMatcher(query)(text)).toBe(isExpected);
});
