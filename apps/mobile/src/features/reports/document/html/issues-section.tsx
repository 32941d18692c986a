/** @jsxImportSource preact */
import { pairComparisonPhotos } from '@site-inspection/domain/project-content';
import type { Issue } from '@site-inspection/domain/records/issue';
import type { Photo } from '@site-inspection/domain/records/photo';
import { formatIssueName } from '../../../issues/issue-text';
import { CONTENT_WIDTH_PX } from '../page-layout';
import { PHOTO_GAP_PX, takeFirstRow } from '../photo-rows';
import { type ReportBlock, setContinuationHeader } from '../report-blocks';
import type { ReportContext } from '../report-context';
import { MAP_CROP_SIZE_PX } from '../report-maps';
import { estimateTextHeightPx, TEXT_STYLES } from '../text-layout';
import { layOutIssueAside, MAX_ASIDE_MEASUREMENT_COUNT } from './issue-aside';
import { layOutIssueTitle, listIssueFields } from './issue-header';
import { layOutMeasurementTable } from './measurements-section';
import { layOutPhotoRow, layOutPhotos } from './photo-blocks';
import {
  type Field,
  layOutContinuation,
  layOutFields,
  layOutHeading,
  layOutParagraph,
  stackBlocks,
} from './text-blocks';

const MAX_SHORT_DESCRIPTION_HEIGHT_PX = 8 * TEXT_STYLES.body.lineHeight;
const WIDTH_BESIDE_MAP_PX = CONTENT_WIDTH_PX - MAP_CROP_SIZE_PX - PHOTO_GAP_PX;
const MAX_PHOTO_HEIGHT_PX = 420;
const PORTRAIT_ROW = { widthPx: 300, heightPx: 210, maxHeightPx: MAX_PHOTO_HEIGHT_PX };
const FIELD_COLUMN_WIDTH_PX = WIDTH_BESIDE_MAP_PX - PORTRAIT_ROW.widthPx - PHOTO_GAP_PX;

/** What is below an issue's title: `rows` have the full width, and `columns` are beside the map. */
interface IssueBody {
  rows: ReportBlock[];
  columns: ReportBlock[];
}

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
  const aside = layOutIssueAside(context, issue);
  const mainWidthPx = aside ? WIDTH_BESIDE_MAP_PX : CONTENT_WIDTH_PX;
  const [firstRow, ...laterRows] = layOutIssuePhotos(context, issue, mainWidthPx);
  const isDescriptionLong = estimateTextHeightPx(issue.description, TEXT_STYLES.body) > MAX_SHORT_DESCRIPTION_HEIGHT_PX;
  const shortDescription = isDescriptionLong ? '' : issue.description;
  const { rows, columns } = layOutBody(listIssueFields(context, issue), shortDescription, firstRow, mainWidthPx);
  const laterBlocks = isDescriptionLong ? [layOutParagraph(issue.description), ...laterRows] : laterRows;
  return [
    layOutColumns(stackBlocks([layOutIssueTitle(issue), ...rows]), columns, aside),
    ...setContinuationHeader(laterBlocks, layOutContinuation(formatIssueName(issue))),
    ...(measurements.length > MAX_ASIDE_MEASUREMENT_COUNT ? layOutMeasurementTable(context, measurements) : []),
  ];
}

/** The text takes the width that the photos leave: all of it without photos, and a column beside one portrait photo. */
function layOutBody(
  fields: Field[],
  description: string,
  photoRow: ReportBlock | undefined,
  widthPx: number,
): IssueBody {
  const paragraphs = description === '' ? [] : [layOutParagraph(description, photoRow ? CONTENT_WIDTH_PX : widthPx)];
  if (!photoRow) {
    const fieldRows = [fields.slice(0, 2), fields.slice(2)].map((rowFields) => layOutFields(rowFields, widthPx));
    return { rows: [], columns: [stackBlocks([...fieldRows, ...paragraphs])] };
  }
  if (!isSinglePortrait(photoRow.photos ?? []))
    return { rows: [layOutFields(fields), ...paragraphs], columns: [photoRow] };
  const fieldColumn = stackBlocks(fields.map((field) => layOutFields([field], FIELD_COLUMN_WIDTH_PX)));
  return { rows: paragraphs, columns: [photoRow, fieldColumn] };
}

/** One block with `top` above `columns` and `aside`. The last of `columns` takes the remaining width. */
function layOutColumns(top: ReportBlock, columns: readonly ReportBlock[], aside: ReportBlock | null): ReportBlock {
  const element = (
    <div>
      {top.element}
      <div className="row-top">
        {columns.map((column, index) => (
          <div key={index} className={index === columns.length - 1 ? 'fill' : ''}>
            {column.element}
          </div>
        ))}
        {aside?.element}
      </div>
    </div>
  );
  const heightsPx = [...columns, aside].map((column) => column?.estimatedHeightPx ?? 0);
  return {
    element,
    estimatedHeightPx: top.estimatedHeightPx + Math.max(...heightsPx),
    photos: columns[0]?.photos,
    map: aside?.map,
    enlargeImages(extraHeightPx) {
      const enlargedColumns = columns.map((column) => column.enlargeImages?.(extraHeightPx) ?? column);
      return layOutColumns(top, enlargedColumns, aside);
    },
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
    layOutPhotoRow(context, firstPhotos, isSinglePortrait(firstPhotos) ? PORTRAIT_ROW : options),
    ...layOutPhotos(context, unpairedPhotos.slice(firstPhotos.length)),
  ];
}

function isSinglePortrait(photos: readonly Photo[]): boolean {
  return photos.length === 1 && photos.every(({ width, height }) => height > width);
}
