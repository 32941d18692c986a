/** @jsxImportSource preact */
import { formatDate } from '@site-inspection/domain/dates';
import { formatInitials } from '@site-inspection/domain/format-text';
import type { JSX } from 'preact';
import { CONTENT_WIDTH_PX, estimateLineCount, getContentHeightPx } from '../page-layout';
import { fitRow, type PhotoRow } from '../photo-rows';
import type { ReportBlock } from '../report-blocks';
import type { ReportContext, ReportDetails } from '../report-context';
import { describeFilters, describeOmittedPhotos } from '../report-scope-text';
import { PhotoFrame } from './photos';
import { CountRow, type Fact, FactRow, layOutHeading, layOutProse } from './text-blocks';

/** The paddings, the counts, and spare height: iOS adds a blank page after a block that fills its page. */
const FIXED_HEIGHT_PX = 345;
const MIN_PHOTO_HEIGHT_PX = 140;
const MAX_LARGE_NAME_LENGTH = 26;

export function layOutCover(context: ReportContext): ReportBlock {
  const { model, details } = context;
  const photoRow = fitCoverPhoto(context);
  const element = (
    <div>
      <Letterhead workspace={details.workspace} />
      <div className="cover-titles">
        <p className="note strong">{model.progress ? 'Progress report' : 'Site inspection report'}</p>
        <h1 style={{ fontSize: getNameFontSize(details) }}>{details.project.name}</h1>
        <p className="subtitle">{details.title}</p>
      </div>
      {photoRow?.cells.map(({ photo, width }) => (
        <div key={photo.id} className="cover-photo">
          <PhotoFrame context={context} photo={photo} width={width} height={photoRow.height} />
        </div>
      ))}
      <FactRow facts={listFacts(context)} />
      <CountRow counts={listCounts(context)} />
      <p className="note">{describeFilters(context)}</p>
      <p className="note strong">{describeOmittedPhotos(context).join(' ')}</p>
    </div>
  );
  return {
    element,
    estimatedHeightPx: estimateTextHeightPx(context) + (photoRow?.height ?? 0),
    photos: photoRow?.cells.map(({ photo }) => photo),
  };
}

/** It is the first block of its page, so its heading cannot be orphaned although the text is breakable. */
export function layOutSummary({ details }: ReportContext): ReportBlock[] {
  return details.summary === '' ? [] : [layOutHeading('Summary'), layOutProse(details.summary)];
}

function Letterhead({ workspace }: Pick<ReportDetails, 'workspace'>): JSX.Element {
  return (
    <div className="row-top">
      <div className="row fill">
        {workspace.logo_data_uri === null ? (
          <p className="initials">{formatInitials(workspace.name)}</p>
        ) : (
          <img className="logo" src={workspace.logo_data_uri} alt="" />
        )}
        <p className="workspace-name">{workspace.name}</p>
      </div>
      <p className="note company">{workspace.company_details}</p>
    </div>
  );
}

/** The photo gets the height that the text leaves. */
function fitCoverPhoto(context: ReportContext): PhotoRow | null {
  const { coverPhoto } = context.model;
  if (!coverPhoto || !context.photoUris.has(coverPhoto.id)) return null;
  const freeHeightPx = getContentHeightPx(context.details.paperSize) - estimateTextHeightPx(context);
  return fitRow([coverPhoto], { width: CONTENT_WIDTH_PX, maxHeight: Math.max(MIN_PHOTO_HEIGHT_PX, freeHeightPx) });
}

function estimateTextHeightPx(context: ReportContext): number {
  const { project, workspace, title } = context.details;
  const nameFontSize = getNameFontSize(context.details);
  const notes = [describeFilters(context), ...describeOmittedPhotos(context)].join('\n');
  return (
    FIXED_HEIGHT_PX +
    Math.max(56, estimateLineCount(workspace.company_details, 11.5, 320) * 17) +
    estimateLineCount(project.name, nameFontSize) * nameFontSize * 1.14 +
    estimateLineCount(title, 23) * 30 +
    Math.max(...listFacts(context).map(({ value }) => estimateLineCount(String(value), 13, 160))) * 19 +
    estimateLineCount(notes, 11.5) * 17
  );
}

function getNameFontSize({ project }: ReportDetails): number {
  return project.name.length > MAX_LARGE_NAME_LENGTH ? 34 : 50;
}

function listFacts({ model, details }: ReportContext): Fact[] {
  const facts = [
    { label: 'Site', value: details.project.address },
    { label: 'Prepared for', value: details.project.client_name },
    { label: 'Prepared by', value: details.authorName },
    { label: 'Date', value: formatDate(model.today, 'long') },
  ];
  return facts.filter(({ value }) => value !== '');
}

function listCounts({ model: { content, filters } }: ReportContext): Fact[] {
  const severeCount = content.issues.filter(({ risk }) => risk === 'high' || risk === 'critical').length;
  return [
    { label: 'Issues', value: content.issues.length },
    { label: 'High or critical', value: severeCount, isAlarming: severeCount > 0 },
    ...(filters.include_photos ? [{ label: 'Photos', value: content.photos.length }] : []),
    ...(filters.include_measurements ? [{ label: 'Measurements', value: content.measurements.length }] : []),
  ];
}
