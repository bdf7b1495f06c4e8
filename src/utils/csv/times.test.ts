import { utc } from '@date-fns/utc';
import { format } from 'date-fns/format';
import {
  createRows,
  createTimes,
  DAY_MS,
  HEADER,
  HOUR_MS,
  parseLines,
  PRICES,
  START_MS,
} from '../../../test/csvFiles';

const WEEKDAY_TIMES = createTimes(56).filter((timeMs) => new Date(timeMs).getUTCDay() % 6 !== 0);

function parseTimeTexts(texts: string[], importTimes = {}) {
  return parseLines([HEADER, ...texts.map((text) => `"${text}",${PRICES}`)], importTimes);
}

function formatTimes(times: number[], pattern: string) {
  return times.map((timeMs) => format(timeMs, pattern, { in: utc }));
}

function parseTimes(times: number[], importTimes = {}) {
  return parseLines([HEADER, ...createRows(times)], importTimes);
}

function getCandleTimes({ candles }) {
  return candles.map(({ t }) => Date.parse(t));
}

describe('formats', () => {
  test('Unix seconds are read from before 1970 to after it', () => {
    const times = createTimes(400, 7 * DAY_MS, Date.UTC(1966, 0, 3));
    const result = parseTimeTexts(times.map((timeMs) => String(timeMs / 1000)));
    expect(getCandleTimes(result)).toEqual(times);
  });

  test('Unix milliseconds are read from before 1970 to after it', () => {
    const times = createTimes(400, 7 * DAY_MS, Date.UTC(1966, 0, 3));
    expect(getCandleTimes(parseTimeTexts(times.map(String)))).toEqual(times);
  });

  test.each(['', '.0'])('Unix times may have thousands separators and end in "%s"', (suffix) => {
    const texts = WEEKDAY_TIMES.map((timeMs) => (timeMs / 1000).toLocaleString('en-US') + suffix);
    expect(getCandleTimes(parseTimeTexts(texts))).toEqual(WEEKDAY_TIMES);
  });

  test('a 4H time is converted from its offset to UTC', () => {
    const texts = formatTimes(createTimes(30, 4 * HOUR_MS), "dd.MM.yyyy HH:mm:ss 'GMT+0530'");
    expect(parseTimeTexts(texts).candles[0].t).toBe('2024-01-07T18:30:00Z');
  });

  test('a date that does not exist is skipped', () => {
    const result = parseTimeTexts([...formatTimes(WEEKDAY_TIMES, 'yyyy-MM-dd'), '2024-04-31']);
    expect(result.summary).toMatchObject({ candleCount: 40, skippedRowCount: 1 });
  });

  test('unknown dates are rejected with an example', () => {
    expect(parseTimeTexts(formatTimes(WEEKDAY_TIMES, "'Week' I")).rejection).toEqual({
      cause: 'unreadable-dates',
      example: 'Week 2',
    });
  });
});

describe('day and month order', () => {
  test.each(['dd/MM/yyyy', 'MM/dd/yyyy'])('monthly %s dates are not read as daily', (pattern) => {
    const times = Array.from({ length: 48 }, (_, month) => Date.UTC(2020, month, 1));
    expect(parseTimeTexts(formatTimes(times, pattern)).rejection.cause).toBe(
      'unsupported-timeframe',
    );
  });

  test('dates that are equally spaced in both orders are rejected', () => {
    expect(parseTimeTexts(['01/02/2024', '02/01/2024']).rejection).toEqual({
      cause: 'ambiguous-date-order',
      examples: ['01/02/2024'],
    });
  });
});

describe('trading dates', () => {
  test.each([
    ['the New York open', 14.5],
    ['a closing time', 21],
    ['the last second of the day', 23.9997],
    ['the previous evening', -2],
    ['midnight in Tokyo', -9],
  ])('a daily bar stamped at %s gets its trading date', (_, hourCount) => {
    const times = WEEKDAY_TIMES.map((timeMs) => timeMs + Math.round(hourCount * 3600) * 1000);
    expect(getCandleTimes(parseTimes(times))).toEqual(WEEKDAY_TIMES);
  });

  test.each(['+11:00', '-05:00'])('midnight at %s keeps its written date', (offset) => {
    const texts = formatTimes(WEEKDAY_TIMES, `yyyy-MM-dd 00:00:00'${offset}'`);
    expect(getCandleTimes(parseTimeTexts(texts))).toEqual(WEEKDAY_TIMES);
  });

  test('a weekly bar stamped on Sunday evening starts on Monday', () => {
    const result = parseTimes(createTimes(30, 7 * DAY_MS, START_MS - HOUR_MS));
    expect(result.candles[0].t).toBe('2024-01-08T00:00:00Z');
  });
});

describe('timeframe', () => {
  test.each(['yyyy-MM', 'MMM yyyy'])('months written as %s are rejected', (pattern) => {
    const times = Array.from({ length: 30 }, (_, month) => Date.UTC(2020, month, 1));
    expect(parseTimeTexts(formatTimes(times, pattern)).rejection.cause).toBe(
      'unsupported-timeframe',
    );
  });

  test.each([1, 2, 3, 6, 12, 48, 72, 336])('bars %i hours apart are rejected', (hourCount) => {
    const gapMs = hourCount * HOUR_MS;
    expect(parseTimes(createTimes(40, gapMs)).rejection).toEqual({
      cause: 'unsupported-timeframe',
      gapMs,
    });
  });
});

describe.each([
  ['4H', 4 * HOUR_MS],
  ['daily', DAY_MS],
  ['weekly', 7 * DAY_MS],
])('the last %s bar', (_, stepMs) => {
  const times = createTimes(30, stepMs);
  const endMs = times.at(-1) + stepMs;

  test('is dropped if it ends after the current time', () => {
    const result = parseTimes(times, { nowMs: endMs - 1 });
    expect(result.summary).toMatchObject({ droppedLast: true, skippedRowCount: 0 });
    expect(getCandleTimes(result)).toEqual(times.slice(0, -1));
  });

  test('is dropped if it ends after the modification time', () => {
    expect(parseTimes(times, { modifiedAtMs: endMs - 1 }).summary.droppedLast).toBe(true);
  });

  test('is kept if it ends at the modification time', () => {
    expect(parseTimes(times, { modifiedAtMs: endMs }).summary.droppedLast).toBe(false);
  });

  test('is kept if the modification time precedes its start', () => {
    expect(parseTimes(times, { modifiedAtMs: times.at(-1) - 1 }).summary.droppedLast).toBe(false);
  });
});

test('a forming bar is dropped when broker time is ahead of the modification time', () => {
  const times = createTimes(30, 4 * HOUR_MS);
  const result = parseTimeTexts(formatTimes(times, 'yyyy.MM.dd HH:mm'), {
    modifiedAtMs: times.at(-1) - 2 * HOUR_MS,
  });
  expect(result.summary.droppedLast).toBe(true);
});

test('27 bars are too few when the last one is forming', () => {
  const times = createTimes(27);
  expect(parseTimes(times, { nowMs: times.at(-1) }).rejection).toEqual({
    cause: 'too-few-bars',
    candleCount: 26,
  });
});
