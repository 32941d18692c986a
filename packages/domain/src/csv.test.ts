import { expect, test } from 'vitest';
import { type CsvValue, formatCsv } from './csv';

test.each<[CsvValue, string]>([
  ['Façade', 'Façade'],
  ['Pier "7", north', '"Pier ""7"", north"'],
  ['=1+1', `"'=1+1"`],
  ['+1', `"'+1"`],
  ['-1', `"'-1"`],
  ['@sum', `"'@sum"`],
  ['=1+1\nsecond line', `"'=1+1\nsecond line"`],
  [-118.213, '-118.213'],
  [null, ''],
])('writes %j as %j, after a byte order mark and the heading', (value, expectedCell) => {
  expect(formatCsv<CsvValue>({ Value: (row) => row }, [value])).toBe(`\uFEFFValue\r\n${expectedCell}\r\n`);
});
