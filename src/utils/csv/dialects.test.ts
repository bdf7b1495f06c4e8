import { utc } from '@date-fns/utc';
import { format } from 'date-fns/format';
import * as fc from 'fast-check';
import { DAY_MS, HOUR_MS, parseBytes, readFixture } from '../../../test/csvFiles';
import { formatCandleTime } from '../candle';
import { importedFileSchema } from '../importedFile';
import { describeRejection } from './rejectionText';

const STEPS_MS = { W: 7 * DAY_MS, D: DAY_MS, H4: 4 * HOUR_MS };

const createFormatter = (pattern) => (timeMs) => format(timeMs, pattern, { in: utc });
const TIME_FORMATTERS = [
  ...[
    "yyyy-MM-dd'T'HH:mm:ss'Z'",
    'yyyy-MM-dd HH:mm:ss.SSSxxx',
    'yyyy.MM.dd HH:mm',
    'yyyy/M/d H:mm',
    'yyyyMMdd HHmmss',
    'yyyyMMddHHmm',
    'dd.MM.yyyy HH:mm:ss.SSS',
    'dd/MM/yyyy HH:mm',
    'M/d/yyyy h:mm a',
    'M/d/yy H:mm',
    'yyyy-MM-dd hh-a',
    'dd-MMM-yy HH:mm',
    'MMM d, yyyy HH:mm',
    'EEEE, MMMM do, yyyy h:mm:ss a',
  ].map(createFormatter),
  ...['', '000', '000000', '000000000'].map((zeros) => (timeMs) => `${timeMs / 1000}${zeros}`),
  (timeMs) => (timeMs / DAY_MS + 25_569).toFixed(5),
];

const createPriceFormatter =
  (groupSeparator, decimalSeparator, prefix = '', suffix = '') =>
  (price) => {
    const [integer, fraction] = price.toFixed(2).split('.');
    const groupedInteger = integer.replace(/\B(?=(\d{3})+$)/g, groupSeparator);
    return prefix + groupedInteger + decimalSeparator + fraction + suffix;
  };
const PRICE_FORMATTERS = [
  String,
  createPriceFormatter(',', '.'),
  createPriceFormatter(',', '.', '$'),
  createPriceFormatter('’', '.', 'CHF '),
  createPriceFormatter('', ','),
  createPriceFormatter('.', ',', 'R$ '),
  createPriceFormatter('\u202f', ',', '', '\u00a0€'),
];

const HEADERS = [
  ['time', 'open', 'high', 'low', 'close'],
  ['<DATE>', '<OPEN>', '<HIGH>', '<LOW>', '<CLOSE>'],
  ['Gmt time', 'Open', 'High', 'Low', 'Close/Last'],
  ['Datum', 'Eröffn.', 'Hoch', 'Tief', 'Zuletzt'],
  ['Дата', 'Откр.', 'Макс.', 'Мин.', 'Цена'],
];

const ENCODERS = [
  (text) => Buffer.from(text),
  (text) => Buffer.from(`\ufeff${text}`),
  (text) => Buffer.from(`\ufeff${text}`, 'utf16le'),
  (text) => Buffer.from(`\ufeff${text}`, 'utf16le').swap16(),
];

const dialectArbitrary = fc.record({
  formatTime: fc.constantFrom(...TIME_FORMATTERS),
  formatPrice: fc.constantFrom(...PRICE_FORMATTERS),
  header: fc.constantFrom(null, ...HEADERS),
  columnOrder: fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 }),
  delimiter: fc.constantFrom(',', ';', '\t', '|'),
  padding: fc.constantFrom('', ' '),
  lineEnd: fc.constantFrom('\n', '\r\n', '\r'),
  titleLines: fc.constantFrom([], ['Price history', '', 'Exported on 2024-05-01; by me, again']),
  quotesEveryCell: fc.boolean(),
  isNewestFirst: fc.boolean(),
  encodeText: fc.constantFrom(...ENCODERS),
});

const runArbitrary = fc.integer({ min: 0, max: 5000 });
const seriesArbitrary = fc
  .record({
    timeframe: fc.constantFrom('W', 'D', 'H4'),
    startDay: fc.integer({ min: 1500, max: 20_000 }),
    lowInCents: fc.integer({ min: 1, max: 200_000_000 }),
    runs: fc.array(fc.tuple(runArbitrary, runArbitrary, runArbitrary), {
      minLength: 27,
      maxLength: 200,
      size: 'max',
    }),
  })
  .map(({ timeframe, startDay, lowInCents, runs }) => ({
    timeframe,
    candles: runs.map(([openRun, closeRun, wick], index) => ({
      t: formatCandleTime(startDay * DAY_MS + index * STEPS_MS[timeframe]),
      o: (lowInCents + openRun) / 100,
      h: (lowInCents + Math.max(openRun, closeRun) + wick) / 100,
      l: lowInCents / 100,
      c: (lowInCents + closeRun) / 100,
    })),
  }));

function writeCsv(candles, dialect) {
  const { header, delimiter } = dialect;
  const quoteCell = (cell) =>
    dialect.quotesEveryCell || cell.includes(delimiter) ? `"${cell}"` : cell;
  const writeRow = (cells) =>
    (header ? dialect.columnOrder.map((index) => cells[index]) : cells)
      .map(quoteCell)
      .join(delimiter + dialect.padding);
  const rows = candles.map(({ t, o, h, l, c }) => [
    dialect.formatTime(Date.parse(t)),
    ...[o, h, l, c].map((price) => dialect.formatPrice(price)),
  ]);
  if (dialect.isNewestFirst) rows.reverse();
  const lines = [...dialect.titleLines, ...(header ? [header, ...rows] : rows).map(writeRow)];
  return dialect.encodeText(lines.join(dialect.lineEnd));
}

test('any valid series written in any dialect reads back the same', () => {
  fc.assert(
    fc.property(seriesArbitrary, dialectArbitrary, ({ timeframe, candles }, dialect) => {
      const result = parseBytes(writeCsv(candles, dialect));
      expect(result.rejection).toBeUndefined();
      expect(result.summary).toMatchObject({ timeframe, skippedRowCount: 0 });
      expect(result.candles).toEqual(candles);
    }),
    { numRuns: 300 },
  );
});

function expectUsableResult(bytes) {
  const result = parseBytes(bytes);
  if (result.outcome === 'rejected') {
    expect(describeRejection(result.rejection).message).not.toMatch(/undefined|NaN/);
  } else {
    const summarySchema = importedFileSchema.omit({ id: true, fileName: true, importedAt: true });
    expect(summarySchema.safeParse(result.summary).error).toBeUndefined();
    const times = result.candles.map(({ t }) => t);
    expect(times).toEqual([...new Set(times)].sort());
  }
}

test('arbitrary bytes give a result instead of an exception', () => {
  fc.assert(fc.property(fc.uint8Array({ maxLength: 400, size: 'max' }), expectUsableResult));
});

test('a fixture with corrupted bytes gives a result instead of an exception', () => {
  const fileNames = JSON.parse(readFixture('expected.json').toString()).map(
    (entry) => entry.fileName,
  );
  const editArbitrary = fc.tuple(fc.nat(), fc.constantFrom(...Buffer.from(',;"\n.-:09e ')));
  fc.assert(
    fc.property(
      fc.constantFrom(...fileNames),
      fc.array(editArbitrary, { maxLength: 40, size: 'max' }),
      (fileName, edits) => {
        const bytes = readFixture(fileName);
        for (const [offset, byte] of edits) bytes[offset % bytes.length] = byte;
        expectUsableResult(bytes);
      },
    ),
    { numRuns: 300 },
  );
});
