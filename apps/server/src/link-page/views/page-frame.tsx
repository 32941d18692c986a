/** @jsxImportSource preact */
import eye from '@lucide/icons/icons/eye';
import { Icon } from '@site-inspection/design/html/icon';
import { formatInitials } from '@site-inspection/domain/format-text';
import type { ComponentChildren, JSX } from 'preact';
import { PREVIEW_LIFETIME_MINUTES } from '../../features/links/link-access';
import { useVisit } from '../visit';
import { Document } from './document';
import { DownloadButton } from './download-button';
import { LocalDate } from './local-date';

/** The document of an unlocked link, with the workspace's header. */
export function PageFrame({ title, children }: { title: string; children: ComponentChildren }): JSX.Element {
  const { basePath, link, snapshot, isPreview, shouldReportOpen } = useVisit();
  const { workspace } = snapshot;
  return (
    <Document title={`${title} · ${workspace.name}`} openedPath={shouldReportOpen ? basePath : undefined}>
      {isPreview && (
        <aside class="preview-notice" aria-label="Preview">
          <strong>Preview.</strong> This visit is not counted, and this address works for {PREVIEW_LIFETIME_MINUTES}{' '}
          minutes.{link.password_hash !== null && ' Visitors enter the password first.'}
        </aside>
      )}
      <header class="site-header">
        {workspace.logo_data_uri ? (
          <img class="logo" src={`${basePath}/logo.png`} alt="" />
        ) : (
          <span class="initials" aria-hidden="true">
            {formatInitials(workspace.name)}
          </span>
        )}
        <bdi class="workspace-name">{workspace.name}</bdi>
        <span class="wide-only secondary">
          <ExpiryNote />
        </span>
        <span class="tag tag-neutral">
          <Icon icon={eye} />
          View only
        </span>
        {link.kind === 'project' && snapshot.report && (
          <span class="wide-only">
            <DownloadButton report={snapshot.report} />
          </span>
        )}
      </header>
      {children}
      <footer class="site-footer narrow-only secondary">
        <p>
          Shared by <bdi>{workspace.name}</bdi>
        </p>
        <ExpiryNote />
      </footer>
    </Document>
  );
}

function ExpiryNote(): JSX.Element | null {
  const { link } = useVisit();
  if (link.expires_at === null) return null;
  return (
    <>
      Link expires <LocalDate instant={link.expires_at} />
    </>
  );
}
