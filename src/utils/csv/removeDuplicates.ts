import { MAXIMUM_FAULTY_ROW_SHARE, type Bar } from './parseBars';
import { RejectionError } from './rejection';
import { visitInBatches, type Task } from './task';

/** The symbol of a continuous futures series changes at each roll, but its price hardly moves. */
const MAXIMUM_ROLL_CHANGE = 0.2;

function isOtherInstrument(previous: Bar, bar: Bar): boolean {
  if (bar.symbol === previous.symbol || bar.symbol === '' || previous.symbol === '') return false;
  return (
    bar.timeMs === previous.timeMs || Math.abs(bar.open / previous.close - 1) > MAXIMUM_ROLL_CHANGE
  );
}

/** Keeps the first bar of each time, and rejects a file whose duplicates are a second series. */
export function* removeDuplicates(sortedBars: readonly Bar[]): Task<Bar[]> {
  const uniqueBars: Bar[] = [];
  let previous: Bar | undefined;
  let conflictCount = 0;

  yield* visitInBatches(sortedBars, (bar) => {
    if (previous && isOtherInstrument(previous, bar)) {
      const symbols = [previous.symbol, bar.symbol];
      throw new RejectionError({ cause: 'multiple-symbols', symbols });
    }
    if (bar.timeMs !== previous?.timeMs) {
      uniqueBars.push(bar);
      previous = bar;
    } else if (bar.open !== previous.open || bar.close !== previous.close) {
      conflictCount += 1;
    }
  });

  if (conflictCount > sortedBars.length * MAXIMUM_FAULTY_ROW_SHARE)
    throw new RejectionError({ cause: 'multiple-symbols', symbols: [] });
  return uniqueBars;
}
