import { encodeRecord } from '../src/services/storage/recordCodec';
import {
  CALLS_PER_CHUNK,
  createCallChunkRecord,
  createCandlesRecord,
  createEntitlementRecord,
  createFileCandlesRecords,
  createFileRecord,
  createSetRecord,
  createSettingsRecord,
} from '../src/services/storage/records';
import { SET_CANDLES_PREFIX } from '../src/services/storage/storageKeys';
import { splitIntoChunks } from '../src/utils/arrays';
import type { Call } from '../src/utils/call';
import { formatCandleTime, type Candle } from '../src/utils/candle';
import type { CandleSet } from '../src/utils/candleSet';
import { DAY_MS } from '../src/utils/durations';
import { DEFAULT_ENTITLEMENT, type Entitlement } from '../src/utils/entitlement';
import type { ImportedFile } from '../src/utils/importedFile';
import { DEFAULT_SETTINGS, type Settings } from '../src/utils/settings';

const DEMO_TIME = '2026-01-05T12:00:00.000Z';

export interface DemoSet {
  set: CandleSet;
  /** Only a simulated set has candles of its own. */
  candles?: Candle[];
}

export interface DemoFile {
  file: ImportedFile;
  candles: Candle[];
}

export interface DemoData {
  settings?: Partial<Settings>;
  entitlement?: Partial<Entitlement>;
  sets?: DemoSet[];
  files?: DemoFile[];
  /** Oldest first. */
  calls?: Call[];
}

/** Encodes `data` as the storage entries of an app whose introduction has been dismissed. */
export function createStorageEntries({
  settings,
  entitlement,
  sets = [],
  files = [],
  calls = [],
}: DemoData): Record<string, string> {
  const records = [
    createSettingsRecord({ ...DEFAULT_SETTINGS, isIntroDismissed: true, ...settings }),
    createEntitlementRecord({ ...DEFAULT_ENTITLEMENT, ...entitlement }),
    ...sets.map(({ set }) => createSetRecord(set)),
    ...sets.flatMap(({ set, candles }) =>
      candles ? [createCandlesRecord(SET_CANDLES_PREFIX + set.id, candles)] : [],
    ),
    ...files.flatMap(({ file, candles }) => [
      createFileRecord(file),
      ...createFileCandlesRecords(file.id, candles),
    ]),
    ...splitIntoChunks(calls, CALLS_PER_CHUNK).map((chunkCalls, index) =>
      createCallChunkRecord({ index, calls: chunkCalls }),
    ),
  ];
  return Object.fromEntries(records.map(({ key, data }) => [key, encodeRecord(data)]));
}

/** Creates daily candles from 2000-01-03 on. `getPrices` supplies the prices of each index. */
export function createDailyCandles(
  candleCount: number,
  getPrices: (index: number) => Omit<Candle, 't'>,
): Candle[] {
  return Array.from({ length: candleCount }, (_, index) => ({
    t: formatCandleTime(Date.UTC(2000, 0, 3) + index * DAY_MS),
    ...getPrices(index),
  }));
}

/** Defaults to the set that a new user sees: Nasdaq-100, daily, at cursor 80. */
export function createDemoSet(fields: Partial<CandleSet>, candles?: Candle[]): DemoSet {
  const set: CandleSet = {
    id: `set-${fields.sourceId ?? 'nq'}-${fields.timeframe ?? 'D'}`,
    sourceId: 'nq',
    timeframe: 'D',
    seed: candles ? '0123456789abcdef0123456789abcdef' : null,
    candleCount: candles?.length ?? 520,
    priceDecimals: 2,
    cursor: 80,
    revealedCall: null,
    calledRanges: [],
    createdAt: DEMO_TIME,
    ...fields,
  };
  return { set, candles };
}

export function createDemoFile(fields: Partial<ImportedFile>, candles: Candle[]): DemoFile {
  const previewStep = Math.ceil(candles.length / 40);
  const file: ImportedFile = {
    id: 'file-1',
    fileName: 'EURUSD_Daily.csv',
    timeframe: 'D',
    candleCount: candles.length,
    priceDecimals: 2,
    thinReason: null,
    droppedLast: false,
    skippedRowCount: 0,
    previewCloses: candles
      .filter((_, index) => index % previewStep === 0)
      .map((candle) => candle.c),
    importedAt: DEMO_TIME,
    ...fields,
  };
  return { file, candles };
}

const RUNS_BY_GRADE = {
  bull: { runUp: 286.5, runDown: 61.25 },
  flat: { runUp: 120, runDown: 96.5 },
  bear: { runUp: 52.75, runDown: 164 },
};

/** Creates a call whose candles are not stored. `callIndex` makes its id unique. */
export function createDemoCall(callIndex: number, fields: Partial<Call> = {}): Call {
  const { guess = 'bull', actual = 'bull', setId = 'earlier-set' } = fields;
  return {
    id: `${setId}:${callIndex}`,
    setId,
    sourceId: 'nq',
    sourceName: 'Nasdaq-100',
    timeframe: 'D',
    candleIndex: callIndex,
    candleTime: '2000-01-03T00:00:00Z',
    contextLength: 52,
    priceDecimals: 2,
    guess,
    actual,
    ...RUNS_BY_GRADE[actual],
    threshold: 2,
    correct: guess === actual,
    isRepeat: false,
    contextTags: [],
    at: DEMO_TIME,
    ...fields,
  };
}
