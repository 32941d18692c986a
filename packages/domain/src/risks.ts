// The link page's script imports this file, so it must not import a schema.

/** In ascending order of severity. */
export const RISKS = ['low', 'medium', 'high', 'critical'] as const;

type Risk = (typeof RISKS)[number];

export function getHighestRisk(issues: readonly { risk: Risk }[]): Risk {
  return RISKS.findLast((risk) => issues.some((issue) => issue.risk === risk)) ?? 'low';
}
