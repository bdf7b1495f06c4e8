import { createTimes, HOUR_MS, parseBytes } from '../../../test/csvFiles';
import { MAXIMUM_CANDLE_COUNT, MAXIMUM_FILE_SIZE_IN_BYTES } from '../importedFile';
import { parseCsv } from './parseCsv';

function createCsv(rowCount: number) {
  const times = createTimes(rowCount, 4 * HOUR_MS);
  return Buffer.from(times.map((timeMs) => `${timeMs},2,3,1,2`).join('\n'));
}

function listProgress(bytes: Uint8Array) {
  return [...parseCsv(bytes, { nowMs: Infinity, modifiedAtMs: null })];
}

test.each([
  ['empty-file', Buffer.alloc(0)],
  ['empty-file', Buffer.from('\ufeff \r\n\r\n')],
  ['binary-file', Buffer.from('PK\x03\x04\x14\x00\x06\x00')],
  ['line-too-long', Buffer.alloc(MAXIMUM_FILE_SIZE_IN_BYTES, '1,')],
  ['file-too-large', Buffer.alloc(MAXIMUM_FILE_SIZE_IN_BYTES + 1, '1\n')],
  ['too-few-bars', Buffer.from('Date,Open,High,Low,Close\n')],
])('rejects input %# as %s within a few steps', (expectedCause, bytes) => {
  expect(parseBytes(bytes).rejection.cause).toBe(expectedCause);
  expect(listProgress(bytes).length).toBeLessThan(10);
});

test('a file at the candle limit is imported', () => {
  expect(parseBytes(createCsv(MAXIMUM_CANDLE_COUNT)).summary.candleCount).toBe(100_000);
});

test('one more candle is rejected', () => {
  expect(parseBytes(createCsv(MAXIMUM_CANDLE_COUNT + 1)).rejection.cause).toBe('too-many-bars');
});

test('progress rises in small steps up to 1', () => {
  const progress = listProgress(createCsv(10_000));
  const increments = progress.map((value, index) => value - (progress[index - 1] ?? 0));
  expect(Math.min(...increments)).toBeGreaterThanOrEqual(0);
  expect(Math.max(...increments)).toBeLessThan(0.05);
  expect(progress.at(-1)).toBeCloseTo(1, 1);
});
