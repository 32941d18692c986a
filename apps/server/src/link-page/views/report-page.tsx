/** @jsxImportSource preact */
import fileText from '@lucide/icons/icons/file-text';
import { formatCount } from '@site-inspection/domain/format-text';
import type { Report } from '@site-inspection/domain/records/report';
import type { JSX } from 'preact';
import { useVisit } from '../visit';
import { DownloadButton } from './download-button';
import { LocalDate } from './local-date';
import { PageMessage } from './message';
import { PageFrame } from './page-frame';

export function ReportPage({ report }: { report: Report }): JSX.Element {
  const { project } = useVisit().snapshot;
  const counts = [
    { count: report.page_count ?? 0, noun: 'page' },
    { count: report.manifest.issue_ids.length, noun: 'issue' },
    { count: report.manifest.photo_ids.length, noun: 'photo' },
  ].filter(({ count }) => count > 0);
  return (
    <PageFrame title={report.title}>
      <PageMessage icon={fileText} title={report.title}>
        <p class="secondary">
          <bdi>{project.name}</bdi> · <LocalDate instant={report.created_at} />
        </p>
        <p class="tags">
          <span class="tag tag-accent">PDF</span>
          {counts.map(({ count, noun }) => (
            <span class="tag tag-neutral">{formatCount(count, noun)}</span>
          ))}
        </p>
        <DownloadButton report={report} />
        {report.summary && (
          <p class="prose report-summary" dir="auto">
            {report.summary}
          </p>
        )}
      </PageMessage>
    </PageFrame>
  );
}
