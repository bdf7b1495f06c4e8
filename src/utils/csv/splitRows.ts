import { greatest } from 'd3-array';
import Papa from 'papaparse';
import { hasDigit } from './numbers';
import { findMedian, sampleEvenly } from './sampling';

export type Row = readonly string[];

// The comma is last, because it also occurs inside the numbers and dates of the other dialects.
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_LINE_COUNT = 25;
/** A time and four prices. */
const MINIMUM_CANDLE_CELL_COUNT = 5;
// Papa Parse recognizes an opening quote only as the first character of a cell.
const PADDED_OPENING_QUOTE = /(^|[,;|\t\n]) +"/g;

export function isBlank(cell: string): boolean {
  return cell.trim() === '';
}

export function countFilledCells(row: Row): number {
  return row.filter((cell) => !isBlank(cell)).length;
}

export function getCell(row: Row, columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (row[columnIndex]?.trim() ?? '');
}

export function splitRows(text: string, delimiter: string): Row[] {
  const unpaddedText = text.includes(' "') ? text.replace(PADDED_OPENING_QUOTE, '$1"') : text;
  const parseText = (input: string): Papa.ParseResult<string[]> =>
    Papa.parse<string[]>(input, { delimiter, newline: '\n', skipEmptyLines: true });
  const { data, errors } = parseText(unpaddedText);
  // An unbalanced quote would absorb the lines after it into one cell.
  return errors.length === 0
    ? data
    : unpaddedText
        .split('\n')
        .flatMap((line) => (line.includes(delimiter) ? parseText(line).data : []));
}

/** Papa Parse's own guess reads only the first ten lines, so title rows mislead it. */
export function detectDelimiter(text: string): string {
  const lines = text.split('\n');
  // A spreadsheet can append thousands of rows without values.
  const sampleText = sampleEvenly(
    hasDigit(text) ? lines.filter(hasDigit) : lines,
    SAMPLE_LINE_COUNT,
  ).join('\n');
  const countCells = (delimiter: string): number =>
    findMedian(splitRows(sampleText, delimiter).map(countFilledCells)) ?? 0;
  // `greatest` returns the first of equal values, so the order of DELIMITERS breaks ties.
  return (
    greatest(DELIMITERS, (delimiter) =>
      Math.min(countCells(delimiter), MINIMUM_CANDLE_CELL_COUNT),
    ) ?? ','
  );
}
