import { max, pairs } from 'd3-array';
import type { DateOrder } from './barTime';
import { parseDate, YEAR_LAST_DATE } from './calendarTimes';
import type { PriceRow } from './readTable';
import { RejectionError } from './rejection';
import { visitInBatches, type Task } from './task';

const YEAR_LAST_PATTERN = new RegExp(`^${YEAR_LAST_DATE}`, 'i');
/** Bounds the work of comparing the spacing. Ten years have 1,440 dates that fit both orders. */
const MAXIMUM_AMBIGUOUS_DATE_COUNT = 2000;

type Readings = Record<DateOrder, number>;

function findLargestGap(readings: readonly Readings[], dateOrder: DateOrder): number {
  const dates = readings.map((reading) => reading[dateOrder]).sort((left, right) => left - right);
  return max(pairs(dates, (earlier, later) => later - earlier)) ?? 0;
}

/**
 * Decides once for the whole file whether 03/06/2024 is in June or in March. A day above 12 settles
 * it. Otherwise the wrong order scatters consecutive dates, and so has the larger largest gap.
 */
export function* detectDateOrder(rows: readonly PriceRow[]): Task<DateOrder> {
  const examples: Partial<Record<DateOrder, string>> = {};
  const readingsByAmbiguousDate = new Map<string, Readings>();

  yield* visitInBatches(rows, (row) => {
    const match = YEAR_LAST_PATTERN.exec(row.time);
    if (!match) return;
    const fitsDayFirst = Number(match[2]) <= 12;
    const fitsMonthFirst = Number(match[1]) <= 12;
    if (fitsDayFirst !== fitsMonthFirst) {
      examples[fitsDayFirst ? 'dayFirst' : 'monthFirst'] ??= match[0];
    } else if (fitsDayFirst && readingsByAmbiguousDate.size < MAXIMUM_AMBIGUOUS_DATE_COUNT) {
      readingsByAmbiguousDate.set(match[0], {
        dayFirst: parseDate(match[3], match[2], match[1]),
        monthFirst: parseDate(match[3], match[1], match[2]),
      });
    }
  });

  if (examples.dayFirst && examples.monthFirst) {
    throw new RejectionError({
      cause: 'ambiguous-date-order',
      examples: [examples.dayFirst, examples.monthFirst],
    });
  }
  if (examples.monthFirst) return 'monthFirst';
  if (examples.dayFirst || readingsByAmbiguousDate.size < 2) return 'dayFirst';

  const readings = [...readingsByAmbiguousDate.values()];
  const difference = findLargestGap(readings, 'dayFirst') - findLargestGap(readings, 'monthFirst');
  if (difference !== 0) return difference < 0 ? 'dayFirst' : 'monthFirst';
  throw new RejectionError({
    cause: 'ambiguous-date-order',
    examples: [...readingsByAmbiguousDate.keys()].slice(0, 1),
  });
}
