import { expect, test } from 'vitest';
import { listVerdictStatuses } from './step-changes';

test.each([
  ['fixed', 'open', 'editor', ['in_progress', 'resolved']],
  ['fixed', 'in_progress', 'editor', ['resolved']],
  ['fixed', 'resolved', 'editor', ['closed']],
  ['fixed', 'closed', 'editor', []],
  ['not_fixed', 'open', 'editor', []],
  ['not_fixed', 'in_progress', 'editor', []],
  ['not_fixed', 'resolved', 'editor', ['open']],
  ['not_fixed', 'closed', 'editor', []],
  ['not_fixed', 'closed', 'manager', ['open']],
] as const)('%s on a %s issue by a %s sets %j', (verdict, status, role, expectedStatuses) => {
  expect(listVerdictStatuses(verdict, status, status, role)).toEqual(expectedStatuses);
});

test('fixed does not close an issue that this walk has resolved', () => {
  expect(listVerdictStatuses('fixed', 'open', 'resolved', 'editor')).toEqual([]);
});
