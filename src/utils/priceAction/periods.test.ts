import { formatCandleTime } from '../candle';
import { HOUR_MS } from '../durations';
import { detectPriceActionFeatures } from './detectPriceActionFeatures';

const MONDAY_MS = Date.UTC(2024, 0, 1);
const WEEKDAYS = [0, 1, 2, 3, 4, 7, 8, 9, 10, 11];

/** Creates a candle at each of `hours` on each of `days`. Candle i spans 100 − i to 100 + i. */
function createSeries(days, hours = [0]) {
  return days
    .flatMap((day) => hours.map((hour) => MONDAY_MS + (day * 24 + hour) * HOUR_MS))
    .map((timeMs, index) => ({
      t: formatCandleTime(timeMs),
      o: 100,
      h: 100 + index,
      l: 100 - index,
      c: 100,
    }));
}

/** Returns the first, last and confirming index of each period. */
function listPeriods(kind, candles) {
  return detectPriceActionFeatures(candles)
    .filter((feature) => feature.kind === kind)
    .map(({ originIndex, topPrice, confirmedIndex }) => [
      originIndex,
      topPrice - 100,
      confirmedIndex,
    ]);
}

function listSessionHours(firstHour, candleCount = 6) {
  return Array.from({ length: candleCount }, (_, index) => firstHour + 4 * index);
}

describe('on 4H candles', () => {
  const SESSIONS = [
    ['futures in winter', listSessionHours(-1)],
    ['futures in summer', listSessionHours(-2)],
    ['futures in New York time', listSessionHours(-6)],
    ['forex in summer', listSessionHours(-3)],
    ['forex from midnight', listSessionHours(0)],
    ['a stock in winter', listSessionHours(14.5, 2)],
    ['a stock in summer', listSessionHours(13.5, 2)],
    ['a stock with extended hours', listSessionHours(9, 4)],
  ];

  test.each(SESSIONS)('a day of %s is confirmed at its last candle', (_market, hours) => {
    const candles = createSeries(WEEKDAYS.slice(0, 6), hours);
    const lastIndex = candles.length - 1;
    expect(listPeriods('previousDay', candles).at(-1)).toEqual([
      5 * hours.length,
      lastIndex,
      lastIndex,
    ]);
  });

  test.each(SESSIONS)('a week of %s is confirmed at Friday’s last candle', (_market, hours) => {
    const candles = createSeries(WEEKDAYS, hours);
    const lastIndex = candles.length - 1;
    expect(listPeriods('previousWeek', candles).at(-1)).toEqual([
      5 * hours.length,
      lastIndex,
      lastIndex,
    ]);
  });

  test('a day that lacks its last candle is not complete', () => {
    const candles = createSeries([0, 1], listSessionHours(-1)).slice(0, -1);
    expect(listPeriods('previousDay', candles)).toEqual([[0, 5, 5]]);
  });

  test('a first day that lacks its first candle is omitted', () => {
    const candles = createSeries([0, 1], listSessionHours(-1)).slice(1);
    const originIndexes = listPeriods('previousDay', candles).map(([originIndex]) => originIndex);
    expect(originIndexes).toEqual([5]);
  });

  test('a Sunday candle at 20:00 belongs to Monday in a market that closes on Saturday', () => {
    const hours = [...listSessionHours(0), ...listSessionHours(68, 7)];
    expect(listPeriods('previousDay', createSeries([4], hours)).at(-1)).toEqual([6, 12, 12]);
  });

  test('a market that trades every day ends its week on Sunday', () => {
    const candles = createSeries([0, 1, 2, 3, 4, 5, 6], listSessionHours(0));
    expect(listPeriods('previousWeek', candles)).toEqual([[0, 41, 41]]);
  });
});

describe('on daily candles', () => {
  test('a week has the highest high and the lowest low of its days', () => {
    const weeks = detectPriceActionFeatures(createSeries(WEEKDAYS)).filter(
      ({ kind }) => kind === 'previousWeek',
    );
    expect(weeks[1]).toMatchObject({ originIndex: 5, topPrice: 109, bottomPrice: 91 });
  });

  test('the first Friday is not known to end a week until Monday', () => {
    expect(listPeriods('previousWeek', createSeries(WEEKDAYS))[0]).toEqual([0, 4, 5]);
  });

  test('a week shortened by a holiday is confirmed by the next week', () => {
    const candles = createSeries([...WEEKDAYS.slice(0, -1), 14]);
    expect(listPeriods('previousWeek', candles).at(-1)).toEqual([5, 8, 9]);
  });

  test('a Sunday candle belongs to Monday in a market that closes on Saturday', () => {
    expect(listPeriods('previousDay', createSeries([3, 4, 6, 7])).at(-1)).toEqual([2, 3, 3]);
  });
});

describe('on weekly candles', () => {
  test.each([
    ['Monday', 0],
    ['Friday', 4],
    ['Sunday', 6],
  ])('each candle stamped on %s is a week', (_weekday, firstDay) => {
    const candles = createSeries([firstDay, firstDay + 7, firstDay + 14]);
    expect(listPeriods('previousWeek', candles).slice(-2)).toEqual([
      [1, 1, 1],
      [2, 2, 2],
    ]);
  });

  test('there are no days', () => {
    expect(listPeriods('previousDay', createSeries([0, 7, 14]))).toEqual([]);
  });
});
