import { max, range } from 'd3-array';
import type { TimeParser } from './barTime';
import {
  findLanguageSeparator,
  findNamedColumns,
  normalizeName,
  PRICE_COLUMNS,
  type PriceColumn,
} from './columnNames';
import { detectTimeParser } from './detectTimeParser';
import { findHeader, type Header, type PriceIndexes } from './findHeader';
import { hasDigit, isNumeric, type DecimalSeparator } from './numbers';
import { RejectionError } from './rejection';
import { holdsForMajority, sampleEvenly } from './sampling';
import { getCell, isBlank, type Row } from './splitRows';

/** The index of each column. `clock` is a time of day that is separate from the date in `time`. */
export interface ColumnIndexes extends Record<PriceColumn, number> {
  time: number;
  clock: number | undefined;
  volume: number | undefined;
  symbol: number | undefined;
}

export interface TableLayout {
  firstDataRowIndex: number;
  headerNames: string[];
  columns: ColumnIndexes;
  parseTime: TimeParser;
  languageSeparator: DecimalSeparator | undefined;
}

const SAMPLE_ROW_COUNT = 25;
/** Bounds the search for a time column that has no known name. */
const MAXIMUM_UNNAMED_TIME_INDEX = 30;
/** Matches `Trading Date` and `open_time_ms`, but not `Close time` or `Last updated`. */
const AFFIXED_TIME_NAME = /^(?!.*(close|end|high|low|update|expir)).*(date|time|unix)/;
const CLOCK_WITH_COLON = /^\d\d?:\d\d/;
const COMPACT_CLOCK = /^\d{1,6}$/;

function getColumn(rows: readonly Row[], columnIndex: number): string[] {
  return rows.map((row) => getCell(row, columnIndex));
}

export function getTimeText(row: Row, columns: Pick<ColumnIndexes, 'time' | 'clock'>): string {
  const date = getCell(row, columns.time);
  return columns.clock === undefined ? date : `${date} ${getCell(row, columns.clock)}`;
}

export function createMissingColumnError(
  missingColumns: (PriceColumn | 'time')[],
  headerNames: string[],
): RejectionError {
  return new RejectionError(
    missingColumns.join() === 'open,high,low'
      ? { cause: 'close-only' }
      : { cause: 'missing-column', missingColumns, headerNames },
  );
}

function findTimeIndex(rows: readonly Row[], header: Header | undefined): number {
  const names = header?.normalizedNames ?? [];
  const namedIndexes = [
    ...findNamedColumns(names, 'time'),
    ...names.flatMap((name, index) => (AFFIXED_TIME_NAME.test(name) ? [index] : [])),
  ];
  const columnCount = Math.min(max(rows, (row) => row.length) ?? 0, MAXIMUM_UNNAMED_TIME_INDEX);
  // A price or a volume can look like a numeric time, so only the leading column may hold one.
  const unnamedIndexes = range(columnCount).filter(
    (index) =>
      !Object.values(header?.priceIndexes ?? {}).includes(index) &&
      !holdsForMajority(
        getColumn(rows, index),
        (cell) => isNumeric(cell) && index > (header ? 0 : 2),
      ),
  );
  const timeIndex = (namedIndexes.length > 0 ? namedIndexes : unnamedIndexes).find((index) =>
    detectTimeParser(getColumn(rows, index)),
  );
  if (timeIndex !== undefined) return timeIndex;

  if (!header) throw new RejectionError({ cause: 'no-table' });
  if (namedIndexes.length === 0) throw createMissingColumnError(['time'], header.names);
  const example = getCell(rows[0] ?? [], namedIndexes[0]);
  throw new RejectionError({ cause: 'unreadable-dates', example });
}

function findClockIndex(
  rows: readonly Row[],
  header: Header | undefined,
  timeIndex: number,
): number | undefined {
  const namedIndexes = findNamedColumns(header?.normalizedNames ?? [], 'clock');
  return [...namedIndexes, timeIndex + 1].find((index) => {
    const cells = getColumn(rows, index);
    // Without a name, only a leading zero tells a time such as 040000 from a price.
    const allowsCompactClock =
      namedIndexes.includes(index) || cells.some((cell) => /^0\d{3,5}$/.test(cell));
    const holdsClocks = holdsForMajority(
      cells,
      (cell) => CLOCK_WITH_COLON.test(cell) || (allowsCompactClock && COMPACT_CLOCK.test(cell)),
    );
    const timeTexts = rows.map((row) => getTimeText(row, { time: timeIndex, clock: index }));
    return holdsClocks && detectTimeParser(timeTexts) !== undefined;
  });
}

type ValueIndexes = PriceIndexes & Pick<ColumnIndexes, 'volume' | 'symbol'>;

function findNamedValueIndexes({ normalizedNames, priceIndexes }: Header): ValueIndexes {
  const affixedVolumeIndex = normalizedNames.findIndex((name) => /^volume|volume$/.test(name));
  return {
    ...priceIndexes,
    volume:
      findNamedColumns(normalizedNames, 'volume')[0] ??
      (affixedVolumeIndex < 0 ? undefined : affixedVolumeIndex),
    symbol: findNamedColumns(normalizedNames, 'symbol')[0],
  };
}

/** Without a header, the numbers after the time are the open, high, low, close and volume. */
function findPositionalValueIndexes(rows: readonly Row[], lastTimeIndex: number): ValueIndexes {
  const columnIndexes = range(Math.min(max(rows, (row) => row.length) ?? 0, lastTimeIndex + 8));
  const numericIndexes = columnIndexes.filter(
    (index) => index > lastTimeIndex && holdsForMajority(getColumn(rows, index), isNumeric),
  );
  const symbol = columnIndexes.find((index) =>
    holdsForMajority(getColumn(rows, index), (cell) => /^[A-Z^][^\s,]*$/.test(cell)),
  );
  const [open, high, low, close, volume] = numericIndexes;
  return numericIndexes.length === 1
    ? { close: open, volume, symbol }
    : { open, high, low, close, volume, symbol };
}

/** yfinance writes several symbols side by side, and names them in a second header row. */
function rejectSideBySideSymbols(rowsAroundHeader: readonly Row[]): void {
  const tickerRow = rowsAroundHeader.find((row) => normalizeName(getCell(row, 0)) === 'ticker');
  const symbols = [...new Set(tickerRow?.slice(1).filter((cell) => !isBlank(cell)))];
  if (symbols.length > 1) throw new RejectionError({ cause: 'multiple-symbols', symbols });
}

/** Finds the columns from the first rows of a file. */
export function mapColumns(leadingRows: readonly Row[]): TableLayout {
  const header = findHeader(leadingRows);
  const firstDataRowIndex = header ? header.rowIndex + 1 : 0;
  const headerNames = header?.names ?? [];
  const dataRows = leadingRows.slice(firstDataRowIndex).filter((row) => row.some(hasDigit));
  if (header && dataRows.length === 0)
    throw new RejectionError({ cause: 'too-few-bars', candleCount: 0 });
  if (header)
    rejectSideBySideSymbols([-1, 1].map((offset) => leadingRows[header.rowIndex + offset] ?? []));

  const rows = sampleEvenly(dataRows, SAMPLE_ROW_COUNT);
  const time = findTimeIndex(rows, header);
  const clock = findClockIndex(rows, header, time);
  const parseTime = detectTimeParser(rows.map((row) => getTimeText(row, { time, clock })));
  if (!parseTime) throw new Error(`column ${time} was selected but has no time format`);

  const valueIndexes = header
    ? findNamedValueIndexes(header)
    : findPositionalValueIndexes(rows, clock ?? time);
  const { open, high, low, close, volume, symbol } = valueIndexes;
  if (open === undefined || high === undefined || low === undefined || close === undefined) {
    const missingColumns = PRICE_COLUMNS.filter((column) => valueIndexes[column] === undefined);
    throw createMissingColumnError(missingColumns, headerNames);
  }
  return {
    firstDataRowIndex,
    headerNames,
    columns: { time, clock, open, high, low, close, volume, symbol },
    parseTime,
    languageSeparator: findLanguageSeparator(header?.normalizedNames[open] ?? ''),
  };
}
