/** @jsxImportSource preact */
import type { ComponentChildren, JSX } from 'preact';
import { renderToString } from 'preact-render-to-string';
import { groupBlocks, type ReportBlock, startOnNewPage } from '../report-blocks';
import type { ReportContext, ReportDetails } from '../report-context';
import { layOutCover, layOutSummary } from './cover-section';
import { layOutGallery } from './gallery-section';
import { layOutIssues } from './issues-section';
import { layOutMeasurements } from './measurements-section';
import { layOutIssueTable, layOutOverview } from './overview-section';
import { PhotoJpegContext } from './photo-frame';
import { layOutProgress } from './progress-section';
import { buildStylesheet, type ReportFonts } from './stylesheet';

/** Returns the whole document in reading order. The blocks contain no photo data yet. */
export function layOutReport(context: ReportContext): ReportBlock[] {
  const overview = [...layOutOverview(context), ...layOutIssueTable(context)];
  return [
    ...layOutCover(context),
    ...startOnNewPage([...layOutSummary(context), ...layOutProgress(context), ...overview]),
    ...layOutIssues(context),
    ...layOutMeasurements(context),
    ...layOutGallery(context),
  ];
}

/** `jpegsByPhotoId` has the base64 data of the photos in `blocks`. */
export function renderReportHtml(
  blocks: readonly ReportBlock[],
  jpegsByPhotoId: ReadonlyMap<string, string>,
  details: ReportDetails,
  fonts: ReportFonts,
): string {
  const groups = groupBlocks(blocks).map((group, index) => (
    <BlockGroup key={index} blocks={group} isFirst={index === 0} />
  ));
  return renderDocument(
    <PhotoJpegContext.Provider value={jpegsByPhotoId}>{groups}</PhotoJpegContext.Provider>,
    details,
    fonts,
  );
}

/** Renders `pageCount` pages, each with only its footer, at the top. */
export function renderFootersHtml(pageCount: number, details: ReportDetails, fonts: ReportFonts): string {
  const footers = Array.from({ length: pageCount }, (_value, index) => (
    <div key={index} className={index === 0 ? 'footer' : 'footer new-page'}>
      <div className="row note">
        <div className="fill">
          <bdi>{details.project.name}</bdi> · <bdi>{details.title}</bdi>
        </div>
        <p>{`Page ${index + 1} of ${pageCount}`}</p>
      </div>
    </div>
  ));
  return renderDocument(footers, details, fonts);
}

/** A page break before the first group of a chunk would print a blank page. */
function BlockGroup({ blocks, isFirst }: { blocks: readonly ReportBlock[]; isFirst: boolean }): JSX.Element {
  const breakClass = blocks.some((block) => block.isBreakable) ? '' : 'unbreakable';
  const pageClass = blocks[0]?.startsPage && !isFirst ? 'new-page' : '';
  return <div className={`${breakClass} ${pageClass}`}>{blocks.map((block) => block.element)}</div>;
}

function renderDocument(body: ComponentChildren, { paperSize }: ReportDetails, fonts: ReportFonts): string {
  const head = `<head><meta charset="utf-8"><style>${buildStylesheet(paperSize, fonts)}</style></head>`;
  return `<!DOCTYPE html><html lang="en">${head}${renderToString(<body>{body}</body>)}</html>`;
}
