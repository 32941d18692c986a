/** @jsxImportSource preact */
import clipboardCheck from '@lucide/icons/icons/clipboard-check';
import { RISK_LABELS, STATUS_LABELS } from '@site-inspection/domain/labels';
import { ISSUE_STATUSES } from '@site-inspection/domain/records/issue';
import { RISKS } from '@site-inspection/domain/risks';
import type { JSX } from 'preact';
import { filterIssues, type IssueQuery } from '../list-query';
import { selectPage } from '../paging';
import { useVisit } from '../visit';
import { FilterMenu, FilterResult, PhaseMenu } from './filters';
import { IssueCard } from './issue-card';
import { MapPanel } from './map-panel';
import { EmptyState } from './message';
import { Pagination } from './pagination';
import { ProjectLayout } from './project-layout';

const ISSUES_PER_PAGE = 24;
const STATUS_OPTIONS = ISSUE_STATUSES.map((value) => ({ value, label: STATUS_LABELS[value] }));
const RISK_OPTIONS = RISKS.toReversed().map((value) => ({ value, label: RISK_LABELS[value] }));

export function IssueListPage({ query: { page: pageNumber, ...filters } }: { query: IssueQuery }): JSX.Element {
  const { basePath, snapshot } = useVisit();
  const location = { path: `${basePath}/issues`, filters };
  const issues = filterIssues(snapshot.issues, filters);
  const page = selectPage(issues, ISSUES_PER_PAGE, pageNumber);
  const map = <MapPanel query={{ list: 'issues', ...filters }} issues={page.items} />;
  if (snapshot.issues.length === 0) {
    return (
      <ProjectLayout activeTab="issues" map={map}>
        <EmptyState icon={clipboardCheck} title="No issues to show">
          <p class="secondary">Issues that are shared with you will appear here.</p>
        </EmptyState>
      </ProjectLayout>
    );
  }

  const menus = (
    <>
      <PhaseMenu {...location} records={snapshot.issues} />
      <FilterMenu {...location} name="status" label="Status" options={STATUS_OPTIONS} />
      <FilterMenu {...location} name="risk" label="Risk" options={RISK_OPTIONS} />
    </>
  );
  return (
    <ProjectLayout activeTab="issues" map={map} filters={menus}>
      <FilterResult {...location} matchCount={issues.length} noun="issue" />
      <div class="issue-grid">
        {page.items.map((issue) => (
          <IssueCard issue={issue} />
        ))}
      </div>
      <Pagination {...location} page={page} />
    </ProjectLayout>
  );
}
