/** @jsxImportSource preact */
import { STATUS_LABELS } from '@site-inspection/domain/labels';
import { ISSUE_STATUSES } from '@site-inspection/domain/records/issue';
import type { ComponentChildren, JSX } from 'preact';
import { buildListUrl } from '../list-query';
import { useVisit } from '../visit';
import { DownloadButton } from './download-button';
import { LocalDate } from './local-date';
import { PageFrame } from './page-frame';

const TAB_LABELS = { issues: 'Issues', photos: 'Photos', measurements: 'Measurements' };

type TabName = keyof typeof TAB_LABELS;

interface ProjectLayoutProps {
  activeTab: TabName;
  map: ComponentChildren;
  filters?: ComponentChildren;
  children: ComponentChildren;
}

/** The project's heading, map, status totals and tabs around one list. */
export function ProjectLayout({ activeTab, map, filters, children }: ProjectLayoutProps): JSX.Element {
  const { project, report, updatedAt, issues } = useVisit().snapshot;
  return (
    <PageFrame title={activeTab === 'issues' ? project.name : `${TAB_LABELS[activeTab]} · ${project.name}`}>
      <main class="split">
        <div class="intro">
          <div>
            <h1>
              <bdi>{project.name}</bdi>
            </h1>
            <p class="subtitle secondary">
              {project.address && <bdi>{project.address}</bdi>}
              {project.address && updatedAt !== null && ' · '}
              {updatedAt !== null && (
                <span class="no-wrap">
                  Updated <LocalDate instant={updatedAt} />
                </span>
              )}
            </p>
          </div>
          {report && (
            <div class="narrow-only">
              <DownloadButton report={report} />
            </div>
          )}
          {issues.length > 0 && <StatusTotals />}
        </div>
        {map}
        <div class="content" id="content">
          <div class="toolbar">
            <Tabs activeTab={activeTab} />
            {filters && <div class="filters">{filters}</div>}
          </div>
          {children}
        </div>
      </main>
    </PageFrame>
  );
}

function StatusTotals(): JSX.Element {
  const { basePath, snapshot } = useVisit();
  return (
    <nav class="totals" aria-label="Issues by status">
      {ISSUE_STATUSES.map((status) => (
        <a class="card" href={buildListUrl(`${basePath}/issues`, { status })}>
          <strong>{(snapshot.issuesByStatus.get(status)?.length ?? 0).toLocaleString('en-US')}</strong>{' '}
          <span class="secondary">{STATUS_LABELS[status]}</span>
        </a>
      ))}
    </nav>
  );
}

function Tabs({ activeTab }: { activeTab: TabName }): JSX.Element {
  const { basePath, snapshot } = useVisit();
  const tabNames: TabName[] = ['issues', 'photos'];
  if (snapshot.measurements.length > 0) tabNames.push('measurements');
  return (
    <nav class="tabs" aria-label="Sections">
      {tabNames.map((name) => (
        <a href={buildListUrl(`${basePath}/${name}`)} aria-current={name === activeTab ? 'page' : undefined}>
          {TAB_LABELS[name]}
          <span class="tab-count"> · {snapshot[name].length.toLocaleString('en-US')}</span>
        </a>
      ))}
    </nav>
  );
}
