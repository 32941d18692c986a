import type { Issue, IssueEvent } from '@site-inspection/domain/records/issue';
import { createTextMatcher } from '@site-inspection/domain/text-search';

type Renumbering = Pick<IssueEvent, 'issue_id' | 'old_value'>;

/**
 * "#12" finds the issues that have or had that number. "12" lists those first, then issues with 12 in their
 * text. Any other query searches the number, title, description and location label.
 */
export function searchIssues(
  issues: readonly Issue[],
  query: string,
  renumberings: readonly Renumbering[],
): readonly Issue[] {
  const isMatch = createTextMatcher(query);
  const getText = (issue: Issue): string => `${issue.title} ${issue.description} ${issue.location_label ?? ''}`;
  const [, numberSign, digits] = /^(#?)\s*0*(\d+)$/.exec(query.normalize('NFKC').trim()) ?? [];
  if (digits === undefined) return issues.filter((issue) => isMatch(`#${issue.number} ${getText(issue)}`));

  const renumberedIds = new Set(
    renumberings.filter((event) => event.old_value === digits).map((event) => event.issue_id),
  );
  const matches = [
    ...issues.filter((issue) => issue.number === Number(digits)),
    ...issues.filter((issue) => renumberedIds.has(issue.id)),
    ...(numberSign ? [] : issues.filter((issue) => isMatch(getText(issue)))),
  ];
  return [...new Set(matches)];
}
