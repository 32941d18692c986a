/** @jsxImportSource preact */
import type { JSX } from 'preact';
import { CONTENT_WIDTH_PX } from '../page-layout';
import { type ReportBlock, setContinuationHeader } from '../report-blocks';
import { estimateTextHeightPx, TEXT_STYLES } from '../text-layout';

const ROW_WIDTH_PX = CONTENT_WIDTH_PX - 8;
const COLUMN_GAP_PX = 10;
const HEADER_HEIGHT_PX = 32;
/** The vertical padding and the border of a row. */
const ROW_INSET_PX = 13;
const TAG_HEIGHT_PX = 22;

/** Text, or a tag. */
type Cell = string | JSX.Element | null;

export interface TableColumn<Row> {
  title: string;
  /** The one column without it takes the remaining width. */
  widthPx?: number;
  isStrong?: boolean;
  isNumeric?: boolean;
  renderCell: (row: Row) => Cell;
}

/** Each row is a block of its own: WebKit splits the rows of a `table` across pages, and does not repeat a `thead`. */
export function layOutTable<Row>(columns: readonly TableColumn<Row>[], rows: readonly Row[]): ReportBlock[] {
  const remainingWidthPx = columns.reduce(
    (width, { widthPx }) => (widthPx ? width - widthPx - COLUMN_GAP_PX : width),
    ROW_WIDTH_PX,
  );

  function renderRow(className: string, getCell: (column: TableColumn<Row>) => Cell): JSX.Element {
    return (
      <div className={`row table-row ${className}`}>
        {columns.map((column) => (
          <p
            key={column.title}
            className={column.isStrong ? 'strong' : ''}
            style={{ width: column.widthPx ?? remainingWidthPx, textAlign: column.isNumeric ? 'right' : 'left' }}
          >
            {getCell(column)}
          </p>
        ))}
      </div>
    );
  }

  function layOutRow(row: Row): ReportBlock {
    const cellHeightsPx = columns.map(({ renderCell, isStrong, widthPx = remainingWidthPx }) => {
      const cell = renderCell(row) ?? '';
      if (typeof cell !== 'string') return TAG_HEIGHT_PX;
      return estimateTextHeightPx(cell, isStrong ? TEXT_STYLES.strongBody : TEXT_STYLES.body, widthPx);
    });
    return {
      element: renderRow('', (column) => column.renderCell(row)),
      estimatedHeightPx: Math.max(...cellHeightsPx) + ROW_INSET_PX,
    };
  }

  const header = {
    element: renderRow('table-header note strong', (column) => column.title),
    estimatedHeightPx: HEADER_HEIGHT_PX,
    keepsWithNext: true,
  };
  return [header, ...setContinuationHeader(rows.map(layOutRow), header)];
}
