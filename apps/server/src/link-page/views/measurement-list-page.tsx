/** @jsxImportSource preact */
import type { JSX } from 'preact';
import { selectPage } from '../paging';
import { useVisit } from '../visit';
import { MapPanel } from './map-panel';
import { MeasurementList } from './measurement-list';
import { Pagination } from './pagination';
import { ProjectLayout } from './project-layout';

const MEASUREMENTS_PER_PAGE = 50;

export function MeasurementListPage({ pageNumber }: { pageNumber?: number }): JSX.Element {
  const { basePath, snapshot } = useVisit();
  const page = selectPage(snapshot.measurements, MEASUREMENTS_PER_PAGE, pageNumber);
  return (
    <ProjectLayout
      activeTab="measurements"
      map={<MapPanel query={{ list: 'measurements' }} measurements={page.items} />}
    >
      <MeasurementList measurements={page.items} hasIssueLinks />
      <Pagination path={`${basePath}/measurements`} page={page} />
    </ProjectLayout>
  );
}
