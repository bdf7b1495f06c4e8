import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { PickedFile } from '../src/services/filePicker';
import { parseCsv } from '../src/utils/csv/parseCsv';
import { completeTask } from '../src/utils/csv/task';

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;
/** Monday, 8 January 2024. */
export const START_MS = Date.UTC(2024, 0, 8);
export const HEADER = 'Date,Open,High,Low,Close,Volume';
export const PRICES = '100,106,97,101';

export function readFixture(fileName: string) {
  return readFileSync(path.join(__dirname, 'fixtures/csv', fileName));
}

export function formatIsoTime(timeMs: number) {
  return new Date(timeMs).toISOString();
}

export function createTimes(timeCount: number, stepMs = DAY_MS, startMs = START_MS) {
  return Array.from({ length: timeCount }, (_, index) => startMs + index * stepMs);
}

/** Creates a row under HEADER for each time. `getValues` supplies the cells after the time. */
export function createRows(times: number[], getValues = (_index: number) => `${PRICES},500`) {
  return times.map((timeMs, index) => `${formatIsoTime(timeMs)},${getValues(index)}`);
}

export function createDailyCsv(rowCount: number, startMs = START_MS) {
  return [HEADER, ...createRows(createTimes(rowCount, DAY_MS, startMs))].join('\n');
}

export function parseBytes(bytes: Uint8Array, importTimes = {}) {
  return completeTask(
    parseCsv(bytes, { nowMs: Date.UTC(2200, 0, 1), modifiedAtMs: null, ...importTimes }),
  );
}

export function parseLines(lines: string[], importTimes = {}) {
  return parseBytes(Buffer.from(lines.join('\n')), importTimes);
}

export function createPickedFile(contents: string | Uint8Array, fields: Partial<PickedFile> = {}) {
  const bytes = Buffer.from(contents);
  return {
    name: 'prices.csv',
    sizeInBytes: bytes.length,
    modifiedAtMs: null,
    readBytes: jest.fn(async () => bytes),
    release: jest.fn(),
    ...fields,
  };
}
