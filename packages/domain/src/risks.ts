import type { Issue, Risk } from './records/issue';

// The link page's script imports this file, so it must not import a schema.

/** In ascending order of severity. */
export const RISKS = ['low', 'medium', 'high', 'critical'] as const;

export function getHighestRisk(issues: readonly Pick<Issue, 'risk'>[]): Risk {
  return RISKS.findLast((risk) => issues.some((issue) => issue.risk === risk)) ?? 'low';
}
