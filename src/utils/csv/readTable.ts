import { MAXIMUM_CANDLE_COUNT } from '../importedFile';
import type { TimeParser } from './barTime';
import { PRICE_COLUMNS, type PriceColumn } from './columnNames';
import { decodeLines } from './decodeLines';
import { canParseTime, detectTimeParser } from './detectTimeParser';
import { createMissingColumnError, getTimeText, mapColumns, type TableLayout } from './mapColumns';
import { detectDecimalSeparator, hasDigit, type DecimalSeparator } from './numbers';
import { RejectionError } from './rejection';
import { sampleEvenly } from './sampling';
import { detectDelimiter, getCell, isBlank, splitRows, type Row } from './splitRows';
import type { Task } from './task';

/** The trimmed cells that the import uses. */
export type PriceRow = Record<PriceColumn | 'time' | 'volume' | 'symbol', string>;

export interface Table {
  rows: PriceRow[];
  /** The rows that have a time but no prices, or only delimiters. */
  emptyRowCount: number;
  parseTime: TimeParser;
  decimalSeparator: DecimalSeparator;
}

// The header, the time and the prices must be within this many rows and columns.
const LEADING_ROW_COUNT = 100;
const LEADING_COLUMN_COUNT = 100;
const SAMPLE_ROW_COUNT = 200;
/** Leaves room for the rows that are skipped later. parseCsv applies the exact limit. */
const MAXIMUM_ROW_COUNT = MAXIMUM_CANDLE_COUNT * 1.2;

function extractPriceRow(row: Row, { columns }: TableLayout): PriceRow {
  return {
    time: getTimeText(row, columns),
    open: getCell(row, columns.open),
    high: getCell(row, columns.high),
    low: getCell(row, columns.low),
    close: getCell(row, columns.close),
    volume: getCell(row, columns.volume),
    symbol: getCell(row, columns.symbol),
  };
}

/** Titles, footers and further header rows are not data, so they do not count as empty rows. */
function isEmptyDataRow(row: Row, layout: TableLayout, isBelowData: boolean): boolean {
  if (row.every(isBlank)) return isBelowData;
  return canParseTime(layout.parseTime, getTimeText(row, layout.columns));
}

function detectTableSeparator(
  sampleRows: readonly PriceRow[],
  leadingRows: readonly Row[],
  layout: TableLayout,
  delimiter: string,
): DecimalSeparator {
  const percentCells = leadingRows.flatMap((row) => row.filter((cell) => cell.endsWith('%')));
  return detectDecimalSeparator({
    priceCells: sampleRows.flatMap((row) => PRICE_COLUMNS.map((column) => row[column])),
    otherCells: [
      ...sampleRows.map((row) => row.volume),
      ...sampleEvenly(percentCells, SAMPLE_ROW_COUNT),
    ],
    languageSeparator: layout.languageSeparator,
    delimiter,
  });
}

function rejectEmptyColumns(sampleRows: readonly PriceRow[], { headerNames }: TableLayout): void {
  const emptyColumns = PRICE_COLUMNS.filter(
    (column) => !sampleRows.some((row) => hasDigit(row[column])),
  );
  if (emptyColumns.length > 0) throw createMissingColumnError(emptyColumns, headerNames);
}

/** Decodes and splits `bytes`, and keeps only the cells that the import uses. */
export function* readTable(bytes: Uint8Array): Task<Table> {
  const leadingRows: Row[] = [];
  const rows: PriceRow[] = [];
  let emptyRowCount = 0;
  let delimiter: string | undefined;
  let layout: TableLayout | undefined;

  function collectRows(batchRows: readonly Row[], tableLayout: TableLayout): void {
    batchRows.forEach((row) => {
      if (row.length === 1) return;
      const priceRow = extractPriceRow(row, tableLayout);
      const { open, high, low, close } = priceRow;
      if (hasDigit(close) || hasDigit(open + high + low)) rows.push(priceRow);
      else if (isEmptyDataRow(row, tableLayout, rows.length > 0)) emptyRowCount += 1;
    });
    if (rows.length > MAXIMUM_ROW_COUNT) throw new RejectionError({ cause: 'too-many-bars' });
  }

  for (const { text, progress } of decodeLines(bytes)) {
    if (!isBlank(text)) delimiter ??= detectDelimiter(text);
    const batchRows = delimiter ? splitRows(text, delimiter) : [];
    yield progress;

    if (layout) collectRows(batchRows, layout);
    else leadingRows.push(...batchRows);
    if (!layout && delimiter && (leadingRows.length >= LEADING_ROW_COUNT || progress === 1)) {
      layout = mapColumns(
        leadingRows.slice(0, LEADING_ROW_COUNT).map((row) => row.slice(0, LEADING_COLUMN_COUNT)),
      );
      collectRows(leadingRows.slice(layout.firstDataRowIndex), layout);
    }
  }
  if (!layout || !delimiter) throw new RejectionError({ cause: 'empty-file' });

  const sampleRows = sampleEvenly(rows, SAMPLE_ROW_COUNT);
  rejectEmptyColumns(sampleRows, layout);
  return {
    rows,
    emptyRowCount,
    // The unit of Unix times depends on the range of the whole file, not only on its first rows.
    parseTime: detectTimeParser(sampleRows.map((row) => row.time)) ?? layout.parseTime,
    decimalSeparator: detectTableSeparator(sampleRows, leadingRows, layout, delimiter),
  };
}
