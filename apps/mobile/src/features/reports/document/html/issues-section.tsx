/** @jsxImportSource preact */
import { getMeasurementName } from '@site-inspection/domain/labels';
import { pairComparisonPhotos } from '@site-inspection/domain/project-content';
import type { Issue } from '@site-inspection/domain/records/issue';
import type { Measurement } from '@site-inspection/domain/records/measurement';
import { formatMeasurement } from '@site-inspection/domain/units';
import { formatIssueName } from '../../../issues/issue-text';
import { CONTENT_WIDTH_PX } from '../page-layout';
import { PHOTO_GAP_PX, takeFirstRow } from '../photo-rows';
import { type ReportBlock, setContinuationHeader, sumHeightsPx } from '../report-blocks';
import type { ReportContext } from '../report-context';
import { MAP_CROP_SIZE_PX } from '../report-maps';
import { estimateTextHeightPx, TEXT_STYLES } from '../text-layout';
import { layOutIssueTitle, listIssueFields } from './issue-header';
import { MapFigure } from './map-figure';
import { layOutMeasurementTable } from './measurements-section';
import { layOutPhotoRow, layOutPhotos } from './photo-blocks';
import { layOutContinuation, layOutFields, layOutHeading, layOutParagraph } from './text-blocks';

const MAX_SHORT_DESCRIPTION_HEIGHT_PX = 8 * TEXT_STYLES.body.lineHeight;
const MAX_ASIDE_MEASUREMENT_COUNT = 3;
const WIDTH_BESIDE_MAP_PX = CONTENT_WIDTH_PX - MAP_CROP_SIZE_PX - PHOTO_GAP_PX;
const MAX_PHOTO_HEIGHT_PX = 420;
const ASIDE_PADDING_PX = 14;
const ASIDE_MEASUREMENT_PADDING_PX = 5;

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
  const mainWidthPx = aside ? WIDTH_BESIDE_MAP_PX : CONTENT_WIDTH_PX;
  const [firstRow, ...laterRows] = layOutIssuePhotos(context, issue, mainWidthPx);
  const isDescriptionLong = estimateTextHeightPx(issue.description, TEXT_STYLES.body) > MAX_SHORT_DESCRIPTION_HEIGHT_PX;
  const layOutShortDescription = (widthPx: number): ReportBlock[] =>
    issue.description === '' || isDescriptionLong ? [] : [layOutParagraph(issue.description, widthPx)];

  const fields = listIssueFields(context, issue);
  const topBlocks = firstRow ? [layOutFields(fields), ...layOutShortDescription(CONTENT_WIDTH_PX)] : [];
  // Without photos, the text is beside the map.
  const main =
    firstRow ??
    stackBlocks([
      layOutFields(fields.slice(0, 2), mainWidthPx),
      layOutFields(fields.slice(2), mainWidthPx),
      ...layOutShortDescription(mainWidthPx),
    ]);
  const laterBlocks = isDescriptionLong ? [layOutParagraph(issue.description), ...laterRows] : laterRows;
  return [
    layOutColumns(stackBlocks([layOutIssueTitle(issue), ...topBlocks]), main, aside),
    ...setContinuationHeader(laterBlocks, layOutContinuation(formatIssueName(issue))),
    ...(measurements.length > MAX_ASIDE_MEASUREMENT_COUNT ? layOutMeasurementTable(context, measurements) : []),
  ];
}

/** Joins text blocks into one that is never split. */
function stackBlocks(blocks: readonly ReportBlock[]): ReportBlock {
  return { element: <>{blocks.map((block) => block.element)}</>, estimatedHeightPx: sumHeightsPx(blocks) };
}

/** One block with `top` above `main` and `aside`, which are side by side. */
function layOutColumns(top: ReportBlock, main: ReportBlock, aside: ReportBlock | null): ReportBlock {
  const element = (
    <div>
      {top.element}
      <div className="row-top">
        <div className="fill">{main.element}</div>
        {aside?.element}
      </div>
    </div>
  );
  return {
    element,
    estimatedHeightPx: top.estimatedHeightPx + Math.max(main.estimatedHeightPx, aside?.estimatedHeightPx ?? 0),
    photos: main.photos,
    map: aside?.map,
    enlargeImages: (extraHeightPx) => layOutColumns(top, main.enlargeImages?.(extraHeightPx) ?? main, aside),
  };
}

/** Each comparison pair has a row of its own, before the other photos. */
function layOutIssuePhotos(context: ReportContext, issue: Issue, widthPx: number): ReportBlock[] {
  const options = { widthPx, heightPx: MAP_CROP_SIZE_PX, maxHeightPx: MAX_PHOTO_HEIGHT_PX };
  const { pairs, unpairedPhotos } = pairComparisonPhotos(context.listIssueLinks(issue.id));
  const pairRows = pairs.map(({ before, after }) =>
    layOutPhotoRow(context, [before, after], { ...options, badges: ['Before', 'After'] }),
  );
  if (pairs.length > 0 || unpairedPhotos.length === 0) return [...pairRows, ...layOutPhotos(context, unpairedPhotos)];
  const firstPhotos = takeFirstRow(unpairedPhotos, widthPx);
  return [
    layOutPhotoRow(context, firstPhotos, options),
    ...layOutPhotos(context, unpairedPhotos.slice(firstPhotos.length)),
  ];
}

/** The map crop, and the measurements if they are few. */
function layOutAside(context: ReportContext, issue: Issue): ReportBlock | null {
  const map = context.maps.cropsByIssueId.get(issue.id);
  const measurements = context.listIssueMeasurements(issue.id);
  const listedMeasurements = measurements.length > MAX_ASIDE_MEASUREMENT_COUNT ? [] : measurements;
  if (!map && listedMeasurements.length === 0) return null;
  const valueBlocks = listedMeasurements.map((measurement) => layOutMeasurementValue(context, measurement));
  const element = (
    <div className="issue-aside">
      {map && <MapFigure map={map} issues={[issue]} measurements={measurements} />}
      {valueBlocks.map((block) => block.element)}
    </div>
  );
  return { element, estimatedHeightPx: (map?.height ?? 0) + sumHeightsPx(valueBlocks) + ASIDE_PADDING_PX, map };
}

function layOutMeasurementValue({ details }: ReportContext, measurement: Measurement): ReportBlock {
  const name = getMeasurementName(measurement);
  const element = (
    <div className="aside-measurement">
      <p className="note">{name}</p>
      <p className="headline">{formatMeasurement(measurement, details.units)}</p>
    </div>
  );
  const nameHeightPx = estimateTextHeightPx(name, TEXT_STYLES.note, MAP_CROP_SIZE_PX);
  return { element, estimatedHeightPx: ASIDE_MEASUREMENT_PADDING_PX + nameHeightPx + TEXT_STYLES.headline.lineHeight };
}
