import { groupByKey } from '@site-inspection/domain/collections';
import type { Issue } from '@site-inspection/domain/records/issue';
import { createTextMatcher } from '@site-inspection/domain/text-search';

const SUGGESTION_COUNT = 6;
const DEFAULT_TITLES = ['Crack', 'Water damage', 'Corrosion', 'Trip hazard', 'Unfinished work', 'Damaged finish'];

/**
 * Returns the titles of `recentIssues` and then the default ones, once each ignoring case. Those that match
 * `typedText` come first, unless it is already suggested: a pressed suggestion must stay at its index.
 */
export function listTitleSuggestions(recentIssues: readonly Pick<Issue, 'title'>[], typedText: string): string[] {
  const allTitles = [...recentIssues.map((issue) => issue.title), ...DEFAULT_TITLES];
  const titles = [...groupByKey(allTitles, (title) => title.toLowerCase()).values()].flatMap((group) =>
    group.slice(0, 1),
  );
  const recentTitles = titles.slice(0, SUGGESTION_COUNT);
  if (recentTitles.includes(typedText)) return recentTitles;
  return [...new Set([...titles.filter(createTextMatcher(typedText)), ...recentTitles])].slice(0, SUGGESTION_COUNT);
}
