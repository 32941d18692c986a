import { pairComparisonPhotos } from '@site-inspection/domain/project-content';
import type { Issue } from '@site-inspection/domain/records/issue';
import { formatIssueName } from '../../../issues/issue-text';
import { CONTENT_WIDTH_PX } from '../page-layout';
import { PHOTO_GAP_PX, takeFirstRow } from '../photo-rows';
import { type ReportBlock, setContinuationHeader } from '../report-blocks';
import type { ReportContext } from '../report-context';
import { MAP_CROP_SIZE_PX } from '../report-maps';
import { estimateTextHeightPx, TEXT_STYLES } from '../text-layout';
import { layOutIssueAside, MAX_ASIDE_MEASUREMENT_COUNT } from './issue-aside';
import { ISSUE_ROW_HEIGHTS, layOutIssueOpening } from './issue-opening';
import { layOutMeasurementTable } from './measurements-section';
import { layOutPhotoRow, layOutPhotos } from './photo-blocks';
import { layOutContinuation, layOutHeading, layOutParagraph } from './text-blocks';

const MAX_SHORT_DESCRIPTION_HEIGHT_PX = 8 * TEXT_STYLES.body.lineHeight;
const WIDTH_BESIDE_MAP_PX = CONTENT_WIDTH_PX - MAP_CROP_SIZE_PX - PHOTO_GAP_PX;
const PAIR_BADGES = ['Before', 'After'];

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

/** Each comparison pair has a row of its own, before the other photos. A long description follows the first row. */
export function layOutIssue(context: ReportContext, issue: Issue): ReportBlock[] {
  const measurements = context.listIssueMeasurements(issue.id);
  const aside = layOutIssueAside(context, issue);
  const widthPx = aside ? WIDTH_BESIDE_MAP_PX : CONTENT_WIDTH_PX;
  const { pairs, unpairedPhotos } = pairComparisonPhotos(context.listIssueLinks(issue.id));
  const [firstPair, ...laterPairs] = pairs.map(({ before, after }) => [before, after]);
  const photos = firstPair ?? takeFirstRow(unpairedPhotos, widthPx);
  const isDescriptionLong = estimateTextHeightPx(issue.description, TEXT_STYLES.body) > MAX_SHORT_DESCRIPTION_HEIGHT_PX;
  const description = isDescriptionLong ? '' : issue.description;

  const laterBlocks = [
    ...(isDescriptionLong ? [layOutParagraph(issue.description)] : []),
    ...laterPairs.map((pair) => layOutPhotoRow(context, pair, { ...ISSUE_ROW_HEIGHTS, widthPx, badges: PAIR_BADGES })),
    ...layOutPhotos(context, firstPair ? unpairedPhotos : unpairedPhotos.slice(photos.length)),
  ];
  return [
    layOutIssueOpening(context, { issue, description, photos, badges: firstPair && PAIR_BADGES, aside, widthPx }),
    ...setContinuationHeader(laterBlocks, layOutContinuation(formatIssueName(issue))),
    ...(measurements.length > MAX_ASIDE_MEASUREMENT_COUNT ? layOutMeasurementTable(context, measurements) : []),
  ];
}
