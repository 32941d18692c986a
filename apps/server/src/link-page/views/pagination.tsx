/** @jsxImportSource preact */
import chevronLeft from '@lucide/icons/icons/chevron-left';
import chevronRight from '@lucide/icons/icons/chevron-right';
import { Icon } from '@site-inspection/design/html/icon';
import type { JSX } from 'preact';
import { buildListUrl, type ListQuery } from '../list-query';
import type { ListPage } from '../paging';

interface PaginationProps {
  page: ListPage<unknown>;
  path: string;
  filters?: ListQuery;
}

export function Pagination({ page: { pageNumber, pageCount }, path, filters }: PaginationProps): JSX.Element {
  return (
    <SequenceLinks
      noun="Page"
      index={pageNumber - 1}
      count={pageCount}
      getUrl={(index) => buildListUrl(path, { ...filters, page: index + 1 })}
    />
  );
}

interface SequenceLinksProps {
  noun: string;
  index: number;
  count: number;
  getUrl: (index: number) => string;
}

/** "Previous", "Issue 3 of 14", "Next". Renders nothing for a single item. */
export function SequenceLinks({ noun, index, count, getUrl }: SequenceLinksProps): JSX.Element | null {
  if (count < 2) return null;
  return (
    <nav class="pagination" aria-label={`${noun}s`}>
      {index > 0 && (
        <a class="chip" rel="prev" href={getUrl(index - 1)}>
          <Icon icon={chevronLeft} />
          Previous
        </a>
      )}
      <span class="secondary">
        {noun} {(index + 1).toLocaleString('en-US')} of {count.toLocaleString('en-US')}
      </span>
      {index < count - 1 && (
        <a class="chip" rel="next" href={getUrl(index + 1)}>
          Next
          <Icon icon={chevronRight} />
        </a>
      )}
    </nav>
  );
}
