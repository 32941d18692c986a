/** @jsxImportSource preact */
import type { Issue } from '@site-inspection/domain/records/issue';
import type { JSX } from 'preact';

export function IssueTitle({ issue }: { issue: Pick<Issue, 'number' | 'title'> }): JSX.Element {
  return (
    <>
      <span class="secondary">#{issue.number}</span> <bdi>{issue.title}</bdi>
    </>
  );
}

export function IssueLink({
  issue,
  basePath,
}: {
  issue: Pick<Issue, 'number' | 'title'>;
  basePath: string;
}): JSX.Element {
  return (
    <a class="issue-link" href={`${basePath}/issues/${issue.number}`}>
      <IssueTitle issue={issue} />
    </a>
  );
}
