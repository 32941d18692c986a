/** @jsxImportSource preact */
import { getMeasurementName } from '@site-inspection/domain/labels';
import { pairComparisonPhotos } from '@site-inspection/domain/project-content';
import type { Issue } from '@site-inspection/domain/records/issue';
import { formatMeasurement } from '@site-inspection/domain/units';
import { CONTENT_WIDTH_PX, estimateLineCount, getContentHeightPx } from '../page-layout';
import { fitLeadingRow, fitRow, PHOTO_GAP_PX } from '../photo-rows';
import type { ReportBlock } from '../report-blocks';
import type { ReportContext } from '../report-context';
import { MAP_CROP_SIZE_PX } from '../report-maps';
import { IssueHeader } from './issue-header';
import { MapFigure } from './map-figure';
import { layOutMeasurementTable } from './measurements-section';
import { layOutPhotoRow, layOutPhotos } from './photos';
import { layOutHeading, layOutProse } from './text-blocks';

const HEADER_HEIGHT_PX = 116;
const MAX_SHORT_DESCRIPTION_LINE_COUNT = 8;
const MAX_ASIDE_MEASUREMENT_COUNT = 3;
/** The header, a line of description and a caption. */
const TEXT_HEIGHT_PX = 240;
const WIDTH_BESIDE_MAP_PX = CONTENT_WIDTH_PX - MAP_CROP_SIZE_PX - PHOTO_GAP_PX;

/** The issues that no progress group has shown already. */
export function layOutIssues(context: ReportContext): ReportBlock[] {
  const { content, progress } = context.model;
  const shownIssues = new Set(progress ? Object.values(progress.groups).flat() : []);
  const issues = content.issues.filter((issue) => !shownIssues.has(issue));
  if (issues.length === 0) return [];
  return [
    layOutHeading(progress ? 'Other issues' : 'Issue details'),
    ...issues.flatMap((issue) => layOutIssue(context, issue)),
  ];
}

/** The header, the map and the first photos stay together. A long description follows them, and may span pages. */
export function layOutIssue(context: ReportContext, issue: Issue): ReportBlock[] {
  const measurements = context.listIssueMeasurements(issue.id);
  const aside = layOutAside(context, issue);
  const [firstRow, ...laterRows] = layOutIssuePhotos(context, issue, aside ? WIDTH_BESIDE_MAP_PX : CONTENT_WIDTH_PX);
  const isDescriptionLong = estimateLineCount(issue.description, 13) > MAX_SHORT_DESCRIPTION_LINE_COUNT;
  const shortDescription = issue.description === '' || isDescriptionLong ? null : layOutProse(issue.description);
  // Without photos, the description is beside the map.
  const [top, main] = firstRow ? [shortDescription, firstRow] : [null, shortDescription];

  const element = (
    <div className="issue">
      <IssueHeader context={context} issue={issue} />
      {top?.element}
      <div className="row-top">
        <div className="fill">{main?.element}</div>
        {aside?.element}
      </div>
    </div>
  );
  const estimatedHeightPx =
    HEADER_HEIGHT_PX +
    (top?.estimatedHeightPx ?? 0) +
    Math.max(main?.estimatedHeightPx ?? 0, aside?.estimatedHeightPx ?? 0);
  return [
    { element, estimatedHeightPx, photos: firstRow?.photos, map: aside?.map },
    ...(isDescriptionLong ? [layOutProse(issue.description)] : []),
    ...laterRows,
    ...(measurements.length > MAX_ASIDE_MEASUREMENT_COUNT ? layOutMeasurementTable(context, measurements) : []),
  ];
}

/** Each comparison pair has a row of its own, before the other photos. */
function layOutIssuePhotos(context: ReportContext, issue: Issue, width: number): ReportBlock[] {
  // Two typical issues fit on a page.
  const bounds = { width, maxHeight: getContentHeightPx(context.details.paperSize) / 2 - TEXT_HEIGHT_PX };
  const { pairs, unpairedPhotos } = pairComparisonPhotos(context.listIssueLinks(issue.id));
  const pairRows = pairs.map(({ before, after }) =>
    layOutPhotoRow(context, fitRow([before, after], bounds), ['Before', 'After']),
  );
  if (pairs.length > 0 || unpairedPhotos.length === 0) return [...pairRows, ...layOutPhotos(context, unpairedPhotos)];
  const firstRow = fitLeadingRow(unpairedPhotos, bounds);
  return [layOutPhotoRow(context, firstRow), ...layOutPhotos(context, unpairedPhotos.slice(firstRow.cells.length))];
}

/** The map crop, and the measurements if they are few. */
function layOutAside(context: ReportContext, issue: Issue): ReportBlock | null {
  const map = context.maps.cropsByIssueId.get(issue.id);
  const measurements = context.listIssueMeasurements(issue.id);
  const listedMeasurements = measurements.length > MAX_ASIDE_MEASUREMENT_COUNT ? [] : measurements;
  if (!map && listedMeasurements.length === 0) return null;
  const element = (
    <div className="issue-aside">
      {map && <MapFigure map={map} issues={[issue]} measurements={measurements} />}
      {listedMeasurements.map((measurement) => (
        <div key={measurement.id}>
          <p className="note">{getMeasurementName(measurement)}</p>
          <p className="measurement-value">{formatMeasurement(measurement, context.details.units)}</p>
        </div>
      ))}
    </div>
  );
  return { element, estimatedHeightPx: (map ? map.height + 6 : 0) + listedMeasurements.length * 43 + 14, map };
}
