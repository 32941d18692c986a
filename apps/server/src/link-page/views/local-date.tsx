/** @jsxImportSource preact */
import { formatDate } from '@site-inspection/domain/dates';
import { getUtcDate } from '@site-inspection/domain/time-zones';
import type { JSX } from 'preact';

/** Renders the UTC date. The page's script replaces it with the date in the visitor's time zone. */
export function LocalDate({ instant }: { instant: number }): JSX.Element {
  return (
    <time class="local-date" datetime={new Date(instant).toISOString()}>
      {formatDate(getUtcDate(instant), 'long')}
    </time>
  );
}
