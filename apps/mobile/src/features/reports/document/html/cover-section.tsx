/** @jsxImportSource preact */
import { formatDate } from '@site-inspection/domain/dates';
import { formatInitials } from '@site-inspection/domain/format-text';
import { listBlockPhotos, type ReportBlock } from '../report-blocks';
import type { ReportContext, ReportDetails } from '../report-context';
import { describeFilters, describeOmittedPhotos } from '../report-scope-text';
import { estimateTextHeightPx, formatFontCss, TEXT_STYLES, type TextStyle } from '../text-layout';
import { layOutCoverPhoto } from './cover-photo';
import { type Field, layOutCounts, layOutHeading, layOutParagraph } from './text-blocks';

const LOGO_HEIGHT_PX = 56;
const INITIALS_HEIGHT_PX = 40;
const COMPANY_WIDTH_PX = 320;
/** The width that the widest logo and the company details leave. */
const WORKSPACE_NAME_WIDTH_PX = 160;
const TITLES_PADDING_PX = 52;
const MAX_LARGE_NAME_LENGTH = 26;
const LARGE_NAME_STYLE: TextStyle = { fontSize: 50, lineHeight: 57, fontWeight: 700 };
const SMALL_NAME_STYLE: TextStyle = { fontSize: 34, lineHeight: 39, fontWeight: 700 };

/** Above and below the titles of a cover that has no photo. */
const SPACER: ReportBlock = { element: <div style={{ height: 140 }} />, estimatedHeightPx: 140 };

export function layOutCover(context: ReportContext): ReportBlock[] {
  const photoAndFields = layOutCoverPhoto(context, listFields(context));
  const spacers = listBlockPhotos(photoAndFields).length === 0 ? [SPACER] : [];
  return [
    layOutLetterhead(context.details),
    ...spacers,
    layOutTitles(context),
    ...spacers,
    ...photoAndFields,
    layOutCounts(listCounts(context)),
    layOutScope(context),
  ];
}

export function layOutSummary({ details }: ReportContext): ReportBlock[] {
  return details.summary === '' ? [] : [layOutHeading('Summary'), layOutParagraph(details.summary)];
}

function layOutLetterhead({ workspace }: ReportDetails): ReportBlock {
  const element = (
    <div className="row-top">
      <div className="row fill">
        {workspace.logo_data_uri === null ? (
          <p className="initials">{formatInitials(workspace.name)}</p>
        ) : (
          <img className="logo" src={workspace.logo_data_uri} alt="" />
        )}
        <p className="headline">{workspace.name}</p>
      </div>
      <p className="note company">{workspace.company_details}</p>
    </div>
  );
  const estimatedHeightPx = Math.max(
    workspace.logo_data_uri === null ? INITIALS_HEIGHT_PX : LOGO_HEIGHT_PX,
    estimateTextHeightPx(workspace.name, TEXT_STYLES.headline, WORKSPACE_NAME_WIDTH_PX),
    estimateTextHeightPx(workspace.company_details, TEXT_STYLES.note, COMPANY_WIDTH_PX),
  );
  return { element, estimatedHeightPx };
}

function layOutTitles({ model, details: { project, title } }: ReportContext): ReportBlock {
  const nameStyle = project.name.length > MAX_LARGE_NAME_LENGTH ? SMALL_NAME_STYLE : LARGE_NAME_STYLE;
  const element = (
    <div className="cover-titles">
      <p className="note strong">{model.progress ? 'Progress report' : 'Site inspection report'}</p>
      <h1 style={formatFontCss(nameStyle)}>{project.name}</h1>
      <p className="subtitle">{title}</p>
    </div>
  );
  const textHeightPx =
    estimateTextHeightPx(project.name, nameStyle) + estimateTextHeightPx(title, TEXT_STYLES.subtitle);
  return { element, estimatedHeightPx: TITLES_PADDING_PX + TEXT_STYLES.note.lineHeight + textHeightPx };
}

function layOutScope(context: ReportContext): ReportBlock {
  const filterText = describeFilters(context);
  const omissionText = describeOmittedPhotos(context).join(' ');
  const element = (
    <div className="note">
      <p>{filterText}</p>
      <p className="strong">{omissionText}</p>
    </div>
  );
  const estimatedHeightPx =
    estimateTextHeightPx(filterText, TEXT_STYLES.note) +
    estimateTextHeightPx(omissionText, { ...TEXT_STYLES.note, fontWeight: 600 });
  return { element, estimatedHeightPx };
}

function listFields({ model, details }: ReportContext): Field[] {
  const fields = [
    { label: 'Site', value: details.project.address },
    { label: 'Prepared for', value: details.project.client_name },
    { label: 'Prepared by', value: details.authorName },
    { label: 'Date', value: formatDate(model.today, 'long') },
  ];
  return fields.filter(({ value }) => value !== '');
}

function listCounts({ model: { content, filters } }: ReportContext): Field[] {
  const severeCount = content.issues.filter(({ risk }) => risk === 'high' || risk === 'critical').length;
  return [
    { label: 'Issues', value: content.issues.length },
    { label: 'High or critical', value: severeCount, hasDangerColor: severeCount > 0 },
    ...(filters.include_photos ? [{ label: 'Photos', value: content.photos.length }] : []),
    ...(filters.include_measurements ? [{ label: 'Measurements', value: content.measurements.length }] : []),
  ];
}
