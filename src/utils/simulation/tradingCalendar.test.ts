import * as fc from 'fast-check';
import { TIMEFRAMES } from '../candle';
import { DAY_MS } from '../durations';
import { locateBar, scheduleBars, TRADING_CALENDARS } from './tradingCalendar';

const { futures, stocks, crypto } = TRADING_CALENDARS;

const calendarArbitrary = fc.constantFrom(futures, stocks, crypto);
const startMsArbitrary = fc
  .integer({ min: 0, max: 15 * 365 })
  .map((dayCount) => Date.UTC(2010, 0, 1) + dayCount * DAY_MS);

const newYorkTimeFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'America/New_York',
  timeStyle: 'short',
});

function listTimes(calendar, timeframe, startDate, barCount) {
  return scheduleBars(calendar, timeframe, Date.parse(startDate), barCount).map(({ t }) => t);
}

test('times increase strictly', () => {
  fc.assert(
    fc.property(
      calendarArbitrary,
      fc.constantFrom(...TIMEFRAMES),
      startMsArbitrary,
      (calendar, timeframe, startMs) => {
        const times = scheduleBars(calendar, timeframe, startMs, 200).map(({ t }) => t);
        expect(times).toEqual([...new Set(times)].sort());
      },
    ),
  );
});

test('locateBar inverts scheduleBars', () => {
  fc.assert(
    fc.property(
      calendarArbitrary,
      fc.constantFrom(...TIMEFRAMES),
      startMsArbitrary,
      (calendar, timeframe, startMs) => {
        const bars = scheduleBars(calendar, timeframe, startMs, 50);
        expect(bars.map(({ t }) => locateBar(calendar, timeframe, t))).toEqual(bars);
      },
    ),
  );
});

test('weekly bars are stamped 00:00 UTC on Monday', () => {
  expect(listTimes(futures, 'W', '2024-03-07', 2)).toEqual([
    '2024-03-04T00:00:00Z',
    '2024-03-11T00:00:00Z',
  ]);
});

test('an exchange has no daily bar on a weekend', () => {
  expect(listTimes(stocks, 'D', '2024-03-08', 2)).toEqual([
    '2024-03-08T00:00:00Z',
    '2024-03-11T00:00:00Z',
  ]);
});

test.each(['2024-12-25', '2025-01-01'])('an exchange is closed on %s', (date) => {
  expect(listTimes(futures, 'D', '2024-12-23', 10)).not.toContain(`${date}T00:00:00Z`);
});

test('crypto has a bar every 4 hours from 00:00 UTC, on every day of the year', () => {
  const times = listTimes(crypto, 'H4', '2024-01-01', 6 * 366);
  expect(times.map((time) => Date.parse(time))).toEqual(
    times.map((_, index) => Date.UTC(2024, 0, 1, 4 * index)),
  );
});

test("the futures' Monday has six bars and starts on Sunday evening", () => {
  expect(listTimes(futures, 'H4', '2024-01-08', 6)).toEqual([
    '2024-01-07T23:00:00Z',
    '2024-01-08T03:00:00Z',
    '2024-01-08T07:00:00Z',
    '2024-01-08T11:00:00Z',
    '2024-01-08T15:00:00Z',
    '2024-01-08T19:00:00Z',
  ]);
});

test('stocks have two 4H bars a day', () => {
  expect(listTimes(stocks, 'H4', '2024-07-01', 3)).toEqual([
    '2024-07-01T13:30:00Z',
    '2024-07-01T17:30:00Z',
    '2024-07-02T13:30:00Z',
  ]);
});

test.each([
  ['futures', '18:00'],
  ['stocks', '09:30'],
])('%s open at %s in New York on every day of seven years', (calendarName, expectedTime) => {
  const calendar = TRADING_CALENDARS[calendarName];
  const barCount = 7 * 260 * calendar.fourHourBarsPerDay;
  const openTimes = scheduleBars(calendar, 'H4', Date.UTC(2010, 0, 4), barCount)
    .filter(({ openKind }) => openKind !== 'intraday')
    .map(({ t }) => newYorkTimeFormat.format(new Date(t)));
  expect(new Set(openTimes)).toEqual(new Set([expectedTime]));
});
