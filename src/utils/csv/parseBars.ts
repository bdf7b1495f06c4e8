import type { BarTime, DateOrder } from './barTime';
import { classifyVolume, hasDigit, parsePrice, type Volume } from './numbers';
import type { PriceRow, Table } from './readTable';
import { RejectionError } from './rejection';
import { visitInBatches, type Task } from './task';

/** A valid row. It becomes a Candle once the timeframe is known. */
export interface Bar extends BarTime {
  open: number;
  high: number;
  low: number;
  close: number;
  volume: Volume;
  symbol: string;
}

/** Above this share of faulty rows, the file is probably being misread as a whole. */
export const MAXIMUM_FAULTY_ROW_SHARE = 0.1;

const SUMMARY_LABEL = /^(total|sum|average|mean)/i;

/** NaN fails every comparison, so an unreadable price is invalid too. */
function areValidPrices(open: number, high: number, low: number, close: number): boolean {
  return low > 0 && low <= open && low <= close && high >= open && high >= close && high < Infinity;
}

/** Parses the values of each row, and skips the rows that are incomplete or invalid. */
export function* parseBars(
  { rows, parseTime, decimalSeparator }: Table,
  dateOrder: DateOrder,
): Task<{ bars: Bar[]; skippedRowCount: number }> {
  const bars: Bar[] = [];
  const invalidPriceRows: PriceRow[] = [];
  const invalidTimeRows: PriceRow[] = [];
  let incompleteRowCount = 0;

  yield* visitInBatches(rows, (row) => {
    const time = parseTime(row.time, dateOrder);
    const open = parsePrice(row.open, decimalSeparator);
    const high = parsePrice(row.high, decimalSeparator);
    const low = parsePrice(row.low, decimalSeparator);
    const close = parsePrice(row.close, decimalSeparator);
    if (!time) {
      const isTitleOrFooter =
        Number.isNaN(open + high + low + close) || SUMMARY_LABEL.test(row.time);
      if (!isTitleOrFooter) invalidTimeRows.push(row);
    } else if (areValidPrices(open, high, low, close)) {
      const { timeMs, offsetMs } = time;
      const volume = classifyVolume(row.volume);
      bars.push({ timeMs, offsetMs, open, high, low, close, volume, symbol: row.symbol });
    } else if ([row.open, row.high, row.low, row.close].every(hasDigit)) {
      invalidPriceRows.push(row);
    } else {
      incompleteRowCount += 1;
    }
  });

  const rowCount = bars.length + invalidPriceRows.length + invalidTimeRows.length;
  const maximumFaultyRowCount = rowCount * MAXIMUM_FAULTY_ROW_SHARE;
  if (invalidTimeRows[0] && invalidTimeRows.length > maximumFaultyRowCount)
    throw new RejectionError({ cause: 'unreadable-dates', example: invalidTimeRows[0].time });
  if (invalidPriceRows[0] && invalidPriceRows.length > maximumFaultyRowCount) {
    throw new RejectionError({
      cause: 'invalid-prices',
      invalidRowCount: invalidPriceRows.length,
      rowCount,
      exampleTime: invalidPriceRows[0].time,
    });
  }
  return { bars, skippedRowCount: rowCount - bars.length + incompleteRowCount };
}
