import { expect, test } from 'vitest';
import { z } from 'zod';
import { AppError, getErrorCode, parseInput } from './errors';

test.each([
  [new AppError('not_found', 'no row'), 'not_found'],
  [new TypeError('not a function'), 'internal_error'],
  [{ code: 'not_found' }, 'internal_error'],
])('getErrorCode maps %s to %s', (error, expectedCode) => {
  expect(getErrorCode(error)).toBe(expectedCode);
});

test('parseInput returns the parsed value', () => {
  expect(parseInput(z.string().trim(), ' Pier 7 ')).toBe('Pier 7');
});

test('parseInput names the path of each invalid field', () => {
  const schema = z.object({ name: z.string('is required'), points: z.array(z.number('is not a number')) });

  expect(() => parseInput(schema, { points: [1, 'two'] })).toThrow('name: is required; points.1: is not a number');
});
