/** @jsxImportSource preact */
import download from '@lucide/icons/icons/download';
import { Icon } from '@site-inspection/design/html/icon';
import { formatByteCount } from '@site-inspection/domain/format-text';
import type { Report } from '@site-inspection/domain/records/report';
import type { JSX } from 'preact';
import { useVisit } from '../visit';

/** Has no `download` attribute: after a revocation the browser must show "Link unavailable", not save it. */
export function DownloadButton({ report }: { report: Report }): JSX.Element {
  const { basePath } = useVisit();
  return (
    <a class="button" href={`${basePath}/report.pdf`}>
      <Icon icon={download} />
      Download report ({formatByteCount(report.byte_count ?? 0)})
    </a>
  );
}
