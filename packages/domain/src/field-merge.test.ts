import { expect, test } from 'vitest';
import { correctEditTime, mergeFields } from './field-merge';

const CURRENT_CLOCK = { time: 1000, version: 5, client_id: 'first' };

test.each([
  { reason: 'is later', time: 1001, baseVersion: 4, clientId: 'second', isWinner: true },
  { reason: 'saw the current value', time: 999, baseVersion: 5, clientId: 'second', isWinner: true },
  { reason: 'follows its own write', time: 999, baseVersion: 4, clientId: 'first', isWinner: true },
  { reason: 'is earlier and concurrent', time: 999, baseVersion: 4, clientId: 'second', isWinner: false },
])('a write that $reason wins: $isWinner', ({ time, baseVersion, clientId, isWinner }) => {
  const write = { fields: { title: 'Edited' }, clock: { time, version: 6, client_id: clientId }, baseVersion };

  expect('title' in mergeFields({ title: CURRENT_CLOCK }, write).winningFields).toBe(isWinner);
});

test("the corrected edit time cancels the phone's clock offset", () => {
  expect(correctEditTime(90_000, 91_000, 5000)).toBe(4000);
});

test('the corrected edit time is never after the receipt', () => {
  expect(correctEditTime(99_000, 91_000, 5000)).toBe(5000);
});
