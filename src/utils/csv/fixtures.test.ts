import { DAY_MS, parseBytes, readFixture } from '../../../test/csvFiles';

const expectations = JSON.parse(readFixture('expected.json').toString());
const filterByOutcome = (outcome) => expectations.filter((entry) => entry.outcome === outcome);

// expected.json has the date of the stamp, and these bars are stamped on the previous evening.
const PREVIOUS_EVENING_FIXTURE = 'tradingview-daily-unix-previous-evening.csv';

function createCandleMatcher(fileName, { date, open, high, low, close }) {
  const dateMs = Date.parse(date) + (fileName === PREVIOUS_EVENING_FIXTURE ? DAY_MS : 0);
  const t = expect.stringContaining(new Date(dateMs).toISOString().slice(0, 10));
  return { t, o: open, h: high, l: low, c: close };
}

test.each(filterByOutcome('imported'))('imports $fileName', (expected) => {
  const { fileName, timeframe, candleCount, skippedRowCount } = expected;
  const { summary, candles } = parseBytes(readFixture(fileName));
  expect(summary).toMatchObject({ timeframe, candleCount, skippedRowCount, droppedLast: false });
  expect(summary.thinReason !== null).toBe(expected.isThin);
  expect(candles).toHaveLength(candleCount);
  expect(candles[0]).toEqual(createCandleMatcher(fileName, expected.firstCandle));
  expect(candles.at(-1)).toEqual(createCandleMatcher(fileName, expected.lastCandle));
});

test.each(filterByOutcome('rejected'))('rejects $fileName as $rejectionCause', (expected) => {
  expect(parseBytes(readFixture(expected.fileName)).rejection.cause).toBe(expected.rejectionCause);
});
