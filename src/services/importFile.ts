import type { Candle } from '../utils/candle';
import { parseCsv, type CsvResult } from '../utils/csv/parseCsv';
import type { Rejection } from '../utils/csv/rejection';
import {
  MAXIMUM_FILE_COUNT,
  MAXIMUM_FILE_SIZE_IN_BYTES,
  type ImportedFile,
} from '../utils/importedFile';
import type { AppRuntime } from './appState';
import type { PickedFile } from './filePicker';
import { generateId } from './random';
import { createFileCandlesRecords, createFileRecord } from './storage/records';
import { FILE_PREFIX, getFileCandlesPrefix } from './storage/storageKeys';
import { createTimeSlicer } from './timeSlicer';

export type ImportResult =
  | { outcome: 'imported'; file: ImportedFile }
  | { outcome: 'rejected'; rejection: Rejection }
  | { outcome: 'readFailed' | 'writeFailed' };

/** Receives a fraction from 0 to 1. */
type ProgressListener = (progress: number) => void;

/** Storing takes the rest of the progress. */
const PARSING_PROGRESS = 0.85;
const FILE_LIMIT_RESULT: ImportResult = { outcome: 'rejected', rejection: { cause: 'file-limit' } };

/** Counts keys, which include the pending file record of a concurrent import. */
function isAtFileLimit({ records }: AppRuntime): boolean {
  return records.listKeys(FILE_PREFIX).length >= MAXIMUM_FILE_COUNT;
}

async function parseInSlices(
  bytes: Uint8Array,
  modifiedAtMs: number | null,
  onProgress: ProgressListener,
): Promise<CsvResult> {
  const slicer = createTimeSlicer();
  const task = parseCsv(bytes, { nowMs: Date.now(), modifiedAtMs });
  let step = task.next();
  while (!step.done) {
    if (slicer.isSliceOver()) {
      onProgress(step.value * PARSING_PROGRESS);
      await slicer.startNextSlice();
    }
    step = task.next();
  }
  return step.value;
}

/** Writes the file record last, so that an interrupted import leaves only orphaned chunks. */
async function writeFile(
  runtime: AppRuntime,
  file: ImportedFile,
  candles: readonly Candle[],
  onProgress: ProgressListener,
): Promise<ImportResult> {
  const slicer = createTimeSlicer();
  await slicer.startNextSlice();
  const chunkRecords = createFileCandlesRecords(file.id, candles);
  for (const [chunkIndex, chunkRecord] of chunkRecords.entries()) {
    if (slicer.isSliceOver()) {
      onProgress(PARSING_PROGRESS + ((1 - PARSING_PROGRESS) * chunkIndex) / chunkRecords.length);
      await slicer.startNextSlice();
    }
    if (!(await runtime.records.write(chunkRecord))) return { outcome: 'writeFailed' };
  }
  if (isAtFileLimit(runtime)) return FILE_LIMIT_RESULT;
  const isStored = await runtime.records.write(createFileRecord(file));
  return isStored ? { outcome: 'imported', file } : { outcome: 'writeFailed' };
}

async function importContents(
  runtime: AppRuntime,
  pickedFile: PickedFile,
  onProgress: ProgressListener,
): Promise<ImportResult> {
  const { store, records, services } = runtime;
  const { name, sizeInBytes, modifiedAtMs } = pickedFile;
  if (isAtFileLimit(runtime)) return FILE_LIMIT_RESULT;
  if (sizeInBytes > MAXIMUM_FILE_SIZE_IN_BYTES)
    return { outcome: 'rejected', rejection: { cause: 'file-too-large', sizeInBytes } };

  const bytes = await pickedFile.readBytes().catch(() => undefined);
  if (!bytes) return { outcome: 'readFailed' };
  const csv = await parseInSlices(bytes, modifiedAtMs, onProgress);
  if (csv.outcome === 'rejected') return csv;

  const file: ImportedFile = {
    id: generateId(services.secureRandom),
    fileName: name,
    ...csv.summary,
    importedAt: new Date().toISOString(),
  };
  const result = await writeFile(runtime, file, csv.candles, onProgress);
  if (result.outcome === 'imported') {
    store.setState(({ files }) => ({ files: [...files, file] }));
  } else {
    await records.rollBack([
      ...records.listKeys(FILE_PREFIX + file.id),
      ...records.listKeys(getFileCandlesPrefix(file.id)),
    ]);
  }
  return result;
}

/** Parses and stores `pickedFile`, then releases it. Any other outcome stores nothing. */
export async function importPickedFile(
  runtime: AppRuntime,
  pickedFile: PickedFile,
  onProgress: ProgressListener = () => {},
): Promise<ImportResult> {
  try {
    return await importContents(runtime, pickedFile, onProgress);
  } finally {
    pickedFile.release();
  }
}
