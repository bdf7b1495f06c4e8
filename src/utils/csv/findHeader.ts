import { greatest } from 'd3-array';
import { findNamedColumns, normalizeName, PRICE_COLUMNS, type PriceColumn } from './columnNames';
import { hasDigit } from './numbers';
import { countFilledCells, isBlank, type Row } from './splitRows';

export type PriceIndexes = Partial<Record<PriceColumn, number>>;

export interface Header {
  rowIndex: number;
  /** As written in the file. */
  names: string[];
  normalizedNames: string[];
  priceIndexes: PriceIndexes;
}

const MINIMUM_RECOGNIZED_NAME_COUNT = 2;
const MINIMUM_UNRECOGNIZED_NAME_COUNT = 4;

/** Finds four names that differ only in the price, such as AAPL.Open or Open (USD). */
function findAffixedPriceIndexes(normalizedNames: readonly string[]): PriceIndexes | undefined {
  return normalizedNames
    .filter((name) => name.includes('open') && !name.includes('adj'))
    .map((openName) => {
      const findIndex = (column: PriceColumn): number =>
        normalizedNames.indexOf(openName.replace('open', column));
      return Object.fromEntries(PRICE_COLUMNS.map((column) => [column, findIndex(column)]));
    })
    .find((indexes) => Object.values(indexes).every((index) => index >= 0));
}

function findPriceIndexes(normalizedNames: readonly string[]): PriceIndexes {
  const findIndex = (column: PriceColumn): number | undefined =>
    findNamedColumns(normalizedNames, column)[0];
  // Beside a plain open or high, the affixed names belong to an indicator.
  const hasPlainNames = (findIndex('open') ?? findIndex('high')) !== undefined;
  return (
    (hasPlainNames ? undefined : findAffixedPriceIndexes(normalizedNames)) ??
    Object.fromEntries(PRICE_COLUMNS.map((column) => [column, findIndex(column)]))
  );
}

function createHeader(row: Row, rowIndex: number): Header {
  const normalizedNames = row.map(normalizeName);
  const names = row.filter((cell) => !isBlank(cell)).map((cell) => cell.trim());
  return { rowIndex, names, normalizedNames, priceIndexes: findPriceIndexes(normalizedNames) };
}

function countRecognizedNames({ normalizedNames, priceIndexes }: Header): number {
  const indexes = [findNamedColumns(normalizedNames, 'time')[0], ...Object.values(priceIndexes)];
  return indexes.filter((index) => index !== undefined).length;
}

/** Returns true for a number, or a date without letters. */
function isValue(cell: string): boolean {
  return hasDigit(cell) && !/[a-z]/i.test(cell);
}

function isDataRow(row: Row): boolean {
  const valueCount = row.filter(isValue).length;
  return (
    row.filter(hasDigit).length > PRICE_COLUMNS.length && valueCount >= countFilledCells(row) / 2
  );
}

function namesEveryPrice({ priceIndexes }: Header): boolean {
  return PRICE_COLUMNS.every((column) => priceIndexes[column] !== undefined);
}

/**
 * Returns the row of `leadingRows` with the most known column names. A row of unknown names above
 * the data is a header too, so that its columns are not guessed from their positions.
 */
export function findHeader(leadingRows: readonly Row[]): Header | undefined {
  const candidates = leadingRows.map(createHeader);
  const firstDataIndex = leadingRows.findIndex(isDataRow);
  const isAboveData = ({ rowIndex }: Header): boolean =>
    firstDataIndex < 0 || rowIndex < firstDataIndex;
  // A summary of the prices above the header can look like data.
  const isAboveMostRows = ({ rowIndex }: Header): boolean => rowIndex < leadingRows.length / 2;

  const header = greatest(
    candidates.filter(
      (candidate) =>
        isAboveData(candidate) || (namesEveryPrice(candidate) && isAboveMostRows(candidate)),
    ),
    countRecognizedNames,
  );
  if (header && countRecognizedNames(header) >= MINIMUM_RECOGNIZED_NAME_COUNT) return header;
  return candidates.find(
    ({ rowIndex, names }) =>
      rowIndex === firstDataIndex - 1 &&
      names.length >= MINIMUM_UNRECOGNIZED_NAME_COUNT &&
      !names.some(isValue),
  );
}
