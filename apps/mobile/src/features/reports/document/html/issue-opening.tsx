/** @jsxImportSource preact */
import type { Issue } from '@site-inspection/domain/records/issue';
import type { Photo } from '@site-inspection/domain/records/photo';
import { CONTENT_WIDTH_PX } from '../page-layout';
import { PHOTO_GAP_PX } from '../photo-rows';
import type { ReportBlock } from '../report-blocks';
import type { ReportContext } from '../report-context';
import { MAP_CROP_SIZE_PX } from '../report-maps';
import { layOutIssueTitle, listIssueFields } from './issue-header';
import { layOutPhotoRow } from './photo-blocks';
import { layOutFields, layOutParagraph, stackBlocks } from './text-blocks';

export const ISSUE_ROW_HEIGHTS = { heightPx: MAP_CROP_SIZE_PX, maxHeightPx: 420 };

const PORTRAIT_ROW = { ...ISSUE_ROW_HEIGHTS, widthPx: 300, heightPx: 210 };
const FULL_WIDTH_ROW = { widthPx: CONTENT_WIDTH_PX, heightPx: 320, maxHeightPx: 320 };

/** The parts of an issue that stay together on one page. */
interface IssueOpening {
  issue: Issue;
  /** Empty if the description is long, and follows as a block of its own. */
  description: string;
  /** The first row of photos. */
  photos: readonly Photo[];
  badges?: readonly string[];
  aside: ReportBlock | null;
  /** The width that `aside` leaves. */
  widthPx: number;
}

export function layOutIssueOpening(context: ReportContext, opening: IssueOpening): ReportBlock {
  const [photo, secondPhoto] = opening.photos;
  if (!photo) return layOutTextBesideMap(context, opening);
  if (!secondPhoto && photo.height > photo.width) return layOutPortraitBesideFields(context, opening);
  const compactBlock = layOutPhotosBesideMap(context, opening);
  if (!secondPhoto || !opening.aside) return compactBlock;

  // Several photos can grow little beside the map, so on a page with room they move below it.
  const tallBlock = layOutPhotosBelowMap(context, opening);
  return {
    ...compactBlock,
    enlargeImages(extraHeightPx) {
      if (tallBlock.estimatedHeightPx <= compactBlock.estimatedHeightPx + extraHeightPx) return tallBlock;
      return compactBlock.enlargeImages?.(extraHeightPx) ?? compactBlock;
    },
  };
}

function layOutTextBesideMap(
  context: ReportContext,
  { issue, description, aside, widthPx }: IssueOpening,
): ReportBlock {
  const fields = listIssueFields(context, issue);
  const fieldRows = [fields.slice(0, 2), fields.slice(2)].map((rowFields) => layOutFields(rowFields, widthPx));
  const text = stackBlocks([...fieldRows, ...layOutDescription(description, widthPx)]);
  return layOutColumns(layOutIssueTitle(issue), [text], aside);
}

function layOutPortraitBesideFields(context: ReportContext, opening: IssueOpening): ReportBlock {
  const { issue, description, photos, aside, widthPx } = opening;
  const fieldWidthPx = widthPx - PORTRAIT_ROW.widthPx - PHOTO_GAP_PX;
  const fieldColumn = stackBlocks(listIssueFields(context, issue).map((field) => layOutFields([field], fieldWidthPx)));
  const top = stackBlocks([layOutIssueTitle(issue), ...layOutDescription(description)]);
  return layOutColumns(top, [layOutPhotoRow(context, photos, PORTRAIT_ROW), fieldColumn], aside);
}

function layOutPhotosBesideMap(context: ReportContext, opening: IssueOpening): ReportBlock {
  const { issue, description, photos, badges, aside, widthPx } = opening;
  const fieldRow = layOutFields(listIssueFields(context, issue));
  const top = stackBlocks([layOutIssueTitle(issue), fieldRow, ...layOutDescription(description)]);
  return layOutColumns(top, [layOutPhotoRow(context, photos, { ...ISSUE_ROW_HEIGHTS, widthPx, badges })], aside);
}

function layOutPhotosBelowMap(context: ReportContext, opening: IssueOpening): ReportBlock {
  const { photos, badges, aside } = opening;
  const photoRow = layOutPhotoRow(context, photos, { ...FULL_WIDTH_ROW, badges });
  return { ...stackBlocks([layOutTextBesideMap(context, opening), photoRow]), photos, map: aside?.map };
}

function layOutDescription(description: string, widthPx?: number): ReportBlock[] {
  return description === '' ? [] : [layOutParagraph(description, widthPx)];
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
