/** @jsxImportSource preact */
import calendar from '@lucide/icons/icons/calendar';
import clock from '@lucide/icons/icons/clock';
import { RiskTag, StatusTag } from '@site-inspection/design/html/tags';
import { formatDate } from '@site-inspection/domain/dates';
import type { Issue } from '@site-inspection/domain/records/issue';
import type { JSX } from 'preact';
import { useVisit } from '../visit';
import { BackLink, DetailRow, LocationRows } from './details';
import { IssuePhotos } from './issue-photos';
import { IssueTitle } from './issue-title';
import { LocalDate } from './local-date';
import { MapPanel } from './map-panel';
import { MeasurementList } from './measurement-list';
import { PageFrame } from './page-frame';
import { SequenceLinks } from './pagination';

export function IssuePage({ issue, pageNumber }: { issue: Issue; pageNumber?: number }): JSX.Element {
  const { basePath, snapshot } = useVisit();
  const measurements = snapshot.measurements.filter(({ issue_id }) => issue_id === issue.id);
  return (
    <PageFrame title={`#${issue.number} ${issue.title}`}>
      <main class="split">
        <div class="intro">
          <BackLink href={`${basePath}/issues`} />
          <h1 class="detail-title">
            <IssueTitle issue={issue} />
          </h1>
          <p class="tags">
            <RiskTag risk={issue.risk} />
            <StatusTag status={issue.status} />
          </p>
          {issue.description && (
            <p class="prose" dir="auto">
              {issue.description}
            </p>
          )}
          <IssuePhotos issue={issue} pageNumber={pageNumber} />
        </div>
        <MapPanel query={{ list: 'issues', id: issue.id }} issues={[issue]} measurements={measurements} />
        <div class="content" id="content">
          <dl class="card">
            <LocationRows record={issue} />
            <DetailRow icon={clock} label="Reported">
              <LocalDate instant={issue.created_at} />
            </DetailRow>
            {issue.due_date && (
              <DetailRow icon={calendar} label="Due">
                {formatDate(issue.due_date, 'long')}
              </DetailRow>
            )}
          </dl>
          {measurements.length > 0 && (
            <section class="section">
              <h2>Measurements</h2>
              <MeasurementList measurements={measurements} />
            </section>
          )}
          <SequenceLinks
            noun="Issue"
            index={snapshot.issues.indexOf(issue)}
            count={snapshot.issues.length}
            getUrl={(index) => `${basePath}/issues/${snapshot.issues[index]?.number}`}
          />
        </div>
      </main>
    </PageFrame>
  );
}
