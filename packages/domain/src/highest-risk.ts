import { type Issue, type Risk, RISKS } from './records/issue';

export function getHighestRisk(issues: readonly Pick<Issue, 'risk'>[]): Risk {
  return RISKS.findLast((risk) => issues.some((issue) => issue.risk === risk)) ?? 'low';
}
