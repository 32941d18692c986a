/** @jsxImportSource preact */
import linkOff from '@lucide/icons/icons/link-2-off';
import searchX from '@lucide/icons/icons/search-x';
import type { JSX } from 'preact';
import { useVisit } from '../visit';
import { Document } from './document';
import { PageMessage } from './message';
import { PageFrame } from './page-frame';

/** Identical for unknown, revoked and expired links. */
export function UnavailablePage(): JSX.Element {
  return (
    <Document title="Link unavailable">
      <PageMessage icon={linkOff} title="Link unavailable">
        <p class="secondary">Check that you have the whole address, or ask the person who sent it for a new link.</p>
      </PageMessage>
    </Document>
  );
}

/** Identical for a hidden record and for one that never existed. */
export function NotFoundPage(): JSX.Element {
  const { basePath, link } = useVisit();
  return (
    <PageFrame title="Page not found">
      <PageMessage icon={searchX} title="Page not found">
        <p class="secondary">This page is not part of what was shared with you.</p>
        <a class="button" href={link.kind === 'report' ? basePath : `${basePath}/issues`}>
          See what was shared
        </a>
      </PageMessage>
    </PageFrame>
  );
}
