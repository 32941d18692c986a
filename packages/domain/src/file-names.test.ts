import { expect, test } from 'vitest';
import { sanitizeFileName } from './file-names';

test.each([
  ['Façade: north/south?', 'Façade north south'],
  ['../../etc', 'etc'],
  ['Roof. ', 'Roof'],
  ['CON', '_CON'],
  ['nul.txt', '_nul.txt'],
  ['***', 'Untitled'],
  ['🏗'.repeat(60), '🏗'.repeat(56)],
])('converts %j to %j', (text, expectedName) => {
  expect(sanitizeFileName(text)).toBe(expectedName);
});
