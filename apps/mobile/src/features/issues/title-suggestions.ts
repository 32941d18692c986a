import type { Issue } from '@site-inspection/domain/records/issue';

const SUGGESTION_COUNT = 6;
const STARTER_TITLES = ['Crack', 'Water damage', 'Corrosion', 'Trip hazard', 'Unfinished work', 'Damaged finish'];

/** Returns the distinct titles of `recentIssues` in order, filled up with common ones. */
export function listTitleSuggestions(recentIssues: readonly Pick<Issue, 'title'>[]): string[] {
  return [...new Set([...recentIssues.map((issue) => issue.title), ...STARTER_TITLES])].slice(0, SUGGESTION_COUNT);
}
