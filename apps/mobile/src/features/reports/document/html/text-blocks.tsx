/** @jsxImportSource preact */
import { CONTENT_WIDTH_PX } from '../page-layout';
import { PHOTO_GAP_PX } from '../photo-rows';
import { type ReportBlock, sumHeightsPx } from '../report-blocks';
import { estimateTextHeightPx, TEXT_STYLES } from '../text-layout';

const HEADING_HEIGHT_PX = 70;
const COUNTS_HEIGHT_PX = 109;
const CONTINUATION_HEIGHT_PX = 27;
/** Below a paragraph and below a row of fields. */
const BOTTOM_PADDING_PX = 10;

export interface Field {
  label: string;
  value: string | number;
  hasDangerColor?: boolean;
}

export function layOutHeading(title: string, note?: string): ReportBlock {
  const element = (
    <div className="section">
      <h2>{title}</h2>
      {note !== undefined && <p className="prose note">{note}</p>}
    </div>
  );
  const noteHeightPx = note === undefined ? 0 : estimateTextHeightPx(note, TEXT_STYLES.note) + BOTTOM_PADDING_PX;
  return { element, estimatedHeightPx: HEADING_HEIGHT_PX + noteHeightPx, keepsWithNext: true };
}

/** A section that consists of its heading and a note. */
export function layOutEmptySection(title: string, note: string): ReportBlock {
  return { ...layOutHeading(title, note), keepsWithNext: false };
}

/** One line that says what the first blocks of a page belong to. */
export function layOutContinuation(subject: string): ReportBlock {
  const element = (
    <div className="row note continuation">
      <p className="strong">{subject}</p>
      (continued)
    </div>
  );
  return { element, estimatedHeightPx: CONTINUATION_HEIGHT_PX };
}

export function layOutParagraph(text: string, widthPx = CONTENT_WIDTH_PX): ReportBlock {
  const estimatedHeightPx = estimateTextHeightPx(text, TEXT_STYLES.body, widthPx) + BOTTOM_PADDING_PX;
  return { element: <p className="prose">{text}</p>, estimatedHeightPx, isBreakable: true };
}

export function layOutFields(fields: readonly Field[], widthPx = CONTENT_WIDTH_PX): ReportBlock {
  const columnWidthPx = (widthPx + PHOTO_GAP_PX) / fields.length - PHOTO_GAP_PX;
  const valueHeightsPx = fields.map(({ value }) =>
    estimateTextHeightPx(String(value), TEXT_STYLES.strongBody, columnWidthPx),
  );
  const element = (
    <div className="row-top fields">
      {fields.map(({ label, value, hasDangerColor }) => (
        <div key={label} className="fill">
          <p className="note">{label}</p>
          <p className={hasDangerColor ? 'strong danger' : 'strong'}>{value}</p>
        </div>
      ))}
    </div>
  );
  return { element, estimatedHeightPx: TEXT_STYLES.note.lineHeight + Math.max(...valueHeightsPx) + BOTTOM_PADDING_PX };
}

export function layOutCounts(counts: readonly Field[]): ReportBlock {
  const element = (
    <div className="row counts">
      {counts.map(({ label, value, hasDangerColor }) => (
        <div key={label} className="fill count">
          <p className={hasDangerColor ? 'count-value danger' : 'count-value'}>{value}</p>
          <p className="note">{label}</p>
        </div>
      ))}
    </div>
  );
  return { element, estimatedHeightPx: COUNTS_HEIGHT_PX };
}

/** Joins the elements of `blocks` into one block that is never split. */
export function stackBlocks(blocks: readonly ReportBlock[]): ReportBlock {
  return { element: <>{blocks.map((block) => block.element)}</>, estimatedHeightPx: sumHeightsPx(blocks) };
}
