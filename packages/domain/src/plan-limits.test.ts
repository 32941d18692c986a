import { describe, expect, test } from 'vitest';
import { assertPlanCapacity, getOwnerPlan, hasPlanCapacity } from './plan-limits';

describe.each([
  ['workspaces', 1, 'workspace_limit'],
  ['members', 3, 'member_limit'],
  ['projects', 2, 'project_limit'],
  ['links', 3, 'link_limit'],
] as const)('%s, limited to %i', (resource, limit, expectedCode) => {
  test('the free plan has capacity below the limit', () => {
    expect(hasPlanCapacity('free', resource, limit - 1)).toBe(true);
  });

  test(`the free plan throws ${expectedCode} at the limit`, () => {
    expect(() => assertPlanCapacity('free', resource, limit)).toThrow(expect.objectContaining({ code: expectedCode }));
  });

  test('Pro has no limit', () => {
    expect(hasPlanCapacity('pro', resource, 10_000)).toBe(true);
  });
});

test.each([
  [[], 'free'],
  [['free', 'free'], 'free'],
  [['free', 'pro'], 'pro'],
] as const)('the owner of workspaces with plans %j has plan %s', (plans, expectedPlan) => {
  expect(getOwnerPlan(plans.map((plan) => ({ plan })))).toBe(expectedPlan);
});
