import Papa from 'papaparse';

export type CsvValue = string | number | boolean | null | undefined;

/** Maps each heading to the function that gives its cell. */
export type CsvColumns<Row> = Record<string, (row: Row) => CsvValue>;

/** Excel reads a file as UTF-8 only if it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';
/** The library's own pattern does not match text that has a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** Text that a spreadsheet would evaluate as a formula gets a leading apostrophe. Numbers stay numbers. */
export function formatCsv<Row>(columns: CsvColumns<Row>, rows: readonly Row[]): string {
  const cells = rows.map((row) => Object.values(columns).map((getValue) => getValue(row)));
  return `${BYTE_ORDER_MARK}${Papa.unparse([Object.keys(columns), ...cells], { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/** "2027-01-09T09:14:00.000Z" */
export function formatIsoInstant(instant: number | null): string | null {
  return instant === null ? null : new Date(instant).toISOString();
}
