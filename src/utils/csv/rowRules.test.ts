import * as fc from 'fast-check';
import {
  createRows,
  createTimes,
  DAY_MS,
  HEADER,
  parseLines,
  PRICES,
  START_MS,
} from '../../../test/csvFiles';

const FLAT_PRICES = '100,100,100,100';

/** Parses 100 daily rows, of which the first `changedRowCount` have `values`. */
function parseChangedRows(changedRowCount: number, values: string) {
  const getValues = (index) => (index < changedRowCount ? values : `${PRICES},500`);
  return parseLines([HEADER, ...createRows(createTimes(100), getValues)]);
}

describe('invalid rows', () => {
  test.each([
    '107,106,97,101',
    '100,106,97,107',
    '96,106,97,101',
    '100,106,97,96',
    '100,106,0,101',
  ])('the prices %s are skipped', (values) => {
    expect(parseChangedRows(10, values).summary).toMatchObject({
      candleCount: 90,
      skippedRowCount: 10,
    });
  });

  test('more than 10% of them reject the file', () => {
    expect(parseChangedRows(11, '100,106,-1,101').rejection).toMatchObject({
      cause: 'invalid-prices',
      invalidRowCount: 11,
      rowCount: 100,
    });
  });

  test.each(['null,null,null,null', '100,,97,101'])('the empty values %s do not', (values) => {
    expect(parseChangedRows(60, values).summary.skippedRowCount).toBe(60);
  });

  test('titles, repeated headers and totals are not counted', () => {
    const rows = createRows(createTimes(30));
    const lines = ['Prices,,,,,', ',,,,,', ...rows, HEADER, 'Total,3000,3180,2910,3030,15000'];
    expect(parseLines(lines).summary).toMatchObject({ candleCount: 30, skippedRowCount: 0 });
  });
});

describe('order and duplicates', () => {
  test('rows in any order give the same candles', () => {
    const rows = createRows(createTimes(1300), (index) => `100,${106 + index},97,101`);
    const { candles } = parseLines([HEADER, ...rows]);
    fc.assert(
      fc.property(fc.shuffledSubarray(rows, { minLength: rows.length }), (shuffledRows) => {
        expect(parseLines([HEADER, ...shuffledRows]).candles).toEqual(candles);
      }),
      { numRuns: 5 },
    );
  });

  test('the same download twice gives each candle once', () => {
    const rows = createRows(createTimes(30));
    expect(parseLines([HEADER, ...rows, HEADER, ...rows]).summary).toMatchObject({
      candleCount: 30,
      skippedRowCount: 30,
    });
  });

  test('two series without a symbol column are rejected', () => {
    const times = createTimes(30);
    const lines = [HEADER, ...createRows(times), ...createRows(times, () => '2,3,1,2')];
    expect(parseLines(lines).rejection.cause).toBe('multiple-symbols');
  });

  function parseSuccessiveSymbols(laterPrices: string) {
    const getValues = (index) => (index < 15 ? `${PRICES},ESH24` : `${laterPrices},ESM24`);
    const header = 'Date,Open,High,Low,Close,Symbol';
    return parseLines([header, ...createRows(createTimes(30), getValues)]);
  }

  test('a futures roll is one series', () => {
    expect(parseSuccessiveSymbols('102,106,97,101').candles).toHaveLength(30);
  });

  test('a later symbol at another price level is rejected', () => {
    expect(parseSuccessiveSymbols('2,3,1,2').rejection.cause).toBe('multiple-symbols');
  });
});

describe('thin data', () => {
  test.each([
    [20, `${FLAT_PRICES},500`, null],
    [21, `${FLAT_PRICES},500`, 'flatBars'],
    [50, `${PRICES},0`, null],
    [51, `${PRICES},0`, 'zeroVolume'],
    [100, `${PRICES},N/A`, null],
  ])('%i of 100 rows with %s give the reason %s', (rowCount, values, expectedReason) => {
    expect(parseChangedRows(rowCount, values).summary.thinReason).toBe(expectedReason);
  });

  test('flat weekly bars stamped on Sunday are thin, not weekend fillers', () => {
    const times = createTimes(30, 7 * DAY_MS, START_MS - DAY_MS);
    const { summary } = parseLines([HEADER, ...createRows(times, () => `${FLAT_PRICES},0`)]);
    expect(summary).toMatchObject({ candleCount: 30, thinReason: 'flatBars' });
  });
});
