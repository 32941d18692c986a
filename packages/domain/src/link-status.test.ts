import { expect, test } from 'vitest';
import { getLinkStatus } from './link-status';

const NOW = 1000;
const ACTIVE_LINK = { kind: 'project', report_id: null, revoked: false, expires_at: null } as const;

test.each([
  [{}, 'active'],
  [{ expires_at: 1001 }, 'active'],
  [{ expires_at: 1000 }, 'expired'],
  [{ expires_at: 1000, revoked: true }, 'revoked'],
  [{ kind: 'report', report_id: 'report' }, 'active'],
  [{ kind: 'report', report_id: null }, 'revoked'],
] as const)('at time 1000, a link with %j is %s', (fields, expectedStatus) => {
  expect(getLinkStatus({ ...ACTIVE_LINK, ...fields }, NOW)).toBe(expectedStatus);
});
