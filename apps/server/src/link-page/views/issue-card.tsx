/** @jsxImportSource preact */
import { Pin } from '@site-inspection/design/html/pin';
import { RiskTag, StatusTag } from '@site-inspection/design/html/tags';
import type { Issue } from '@site-inspection/domain/records/issue';
import type { JSX } from 'preact';
import { useVisit } from '../visit';
import { IssueLink } from './issue-title';
import { PhotoImage } from './photo-image';

export function IssueCard({ issue }: { issue: Issue }): JSX.Element {
  const { basePath, snapshot } = useVisit();
  const coverPhoto = snapshot.linksByIssueId.get(issue.id)?.[0]?.photo;
  return (
    <article class="card issue-card" data-issue-number={issue.number}>
      {coverPhoto ? (
        <PhotoImage photo={coverPhoto} layout="card" />
      ) : (
        <div class="cover-placeholder">
          <Pin risk={issue.risk} number={issue.number} />
        </div>
      )}
      <div class="issue-card-body">
        <h2>
          <IssueLink issue={issue} basePath={basePath} />
        </h2>
        <p class="tags">
          <RiskTag risk={issue.risk} />
          <StatusTag status={issue.status} />
          {issue.location_label && <bdi class="location secondary">{issue.location_label}</bdi>}
        </p>
      </div>
    </article>
  );
}
