import type { ProjectContent } from '@site-inspection/domain/project-content';
import { useMemo, useState } from 'react';
import { filterIssues, type IssueFilter, OPEN_ISSUE_FILTER } from '../issues/issue-filter';
import { useToday } from '../issues/use-today';
import { omitPinnedPhotos } from './pinned-photos';
import type { MapContent } from './use-map-markers';

export interface MapFilter {
  issues: IssueFilter;
  hasPhotos: boolean;
  hasMeasurements: boolean;
}

const INITIAL_FILTER: MapFilter = { issues: OPEN_ISSUE_FILTER, hasPhotos: true, hasMeasurements: true };

export function useMapFilter(content: ProjectContent): {
  filter: MapFilter;
  setFilter: (filter: MapFilter) => void;
  shownContent: MapContent;
} {
  const [filter, setFilter] = useState(INITIAL_FILTER);
  const today = useToday();
  const issues = useMemo(
    () => filterIssues(content.issues, filter.issues, today),
    [content.issues, filter.issues, today],
  );
  const photos = useMemo(
    () =>
      filter.hasPhotos ? omitPinnedPhotos({ photos: content.photos, issues, issuePhotos: content.issuePhotos }) : [],
    [content.photos, content.issuePhotos, issues, filter.hasPhotos],
  );
  const measurements = useMemo(
    () => (filter.hasMeasurements ? content.measurements : []),
    [content.measurements, filter.hasMeasurements],
  );
  return { filter, setFilter, shownContent: { issues, photos, measurements } };
}
