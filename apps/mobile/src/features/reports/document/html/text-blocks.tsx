/** @jsxImportSource preact */
import type { ComponentChild, JSX } from 'preact';
import { estimateLineCount } from '../page-layout';
import type { ReportBlock } from '../report-blocks';

const PROSE_LINE_HEIGHT_PX = 19;

export interface Fact {
  label: string;
  value: string | number;
  isAlarming?: boolean;
}

export interface TableColumn<Row> {
  title: string;
  /** Without it, the column takes the remaining width. */
  widthPx?: number;
  isNumeric?: boolean;
  renderCell: (row: Row) => ComponentChild;
}

export function layOutHeading(title: string, note?: string): ReportBlock {
  const element = (
    <div className="section">
      <h2>{title}</h2>
      {note !== undefined && <p className="prose note">{note}</p>}
    </div>
  );
  return { element, estimatedHeightPx: note === undefined ? 70 : 97, keepsWithNext: true };
}

/** A section that consists of its heading and a note. */
export function layOutEmptySection(title: string, note: string): ReportBlock {
  return { ...layOutHeading(title, note), keepsWithNext: false };
}

export function layOutProse(text: string): ReportBlock {
  const estimatedHeightPx = estimateLineCount(text, 13) * PROSE_LINE_HEIGHT_PX + 10;
  return { element: <p className="prose">{text}</p>, estimatedHeightPx, isBreakable: true };
}

/** Each row is a block of its own, because WebKit splits the rows of a `table` element across pages. */
export function layOutTable<Row>(columns: readonly TableColumn<Row>[], rows: readonly Row[]): ReportBlock[] {
  function renderRow(className: string, renderCell: (column: TableColumn<Row>) => ComponentChild): JSX.Element {
    return (
      <div className={`row table-row ${className}`}>
        {columns.map((column) => (
          <p
            key={column.title}
            className={column.widthPx ? '' : 'fill'}
            style={{ width: column.widthPx, textAlign: column.isNumeric ? 'right' : 'left' }}
          >
            {renderCell(column)}
          </p>
        ))}
      </div>
    );
  }
  return [
    { element: renderRow('note strong', (column) => column.title), estimatedHeightPx: 32, keepsWithNext: true },
    ...rows.map((row) => ({ element: renderRow('', (column) => column.renderCell(row)), estimatedHeightPx: 36 })),
  ];
}

export function FactRow({ facts }: { facts: readonly Fact[] }): JSX.Element {
  return (
    <div className="row-top facts">
      {facts.map(({ label, value, isAlarming }) => (
        <div key={label} className="fill">
          <p className="note">{label}</p>
          <p className={isAlarming ? 'strong danger' : 'strong'}>{value}</p>
        </div>
      ))}
    </div>
  );
}

export function CountRow({ counts }: { counts: readonly Fact[] }): JSX.Element {
  return (
    <div className="row counts">
      {counts.map(({ label, value, isAlarming }) => (
        <div key={label} className="fill count">
          <p className={isAlarming ? 'count-value danger' : 'count-value'}>{value}</p>
          <p className="note">{label}</p>
        </div>
      ))}
    </div>
  );
}
