import { getElement } from '../arrays';
import type { Candle } from '../candle';
import {
  MAXIMUM_CANDLE_COUNT,
  MAXIMUM_FILE_SIZE_IN_BYTES,
  MINIMUM_CANDLE_COUNT,
  type ImportedFile,
} from '../importedFile';
import { createCandles } from './createCandles';
import { detectDateOrder } from './dateOrder';
import { parseBars } from './parseBars';
import { selectPriceDecimals } from './priceDecimals';
import { readTable } from './readTable';
import { RejectionError, type Rejection } from './rejection';
import { removeDuplicates } from './removeDuplicates';
import { sampleEvenly } from './sampling';
import { sortBars } from './sortBars';
import { scaleProgress, type Task } from './task';
import { findThinReason } from './thinData';
import { detectTimeframe, isForming, type ImportTimes } from './timeframe';

interface ParsedCsv {
  outcome: 'imported';
  candles: Candle[];
  summary: Omit<ImportedFile, 'id' | 'fileName' | 'importedAt'>;
}

export type CsvResult = ParsedCsv | { outcome: 'rejected'; rejection: Rejection };

const PREVIEW_CLOSE_COUNT = 40;

function* runStages(bytes: Uint8Array, importTimes: ImportTimes): Task<ParsedCsv> {
  if (bytes.length > MAXIMUM_FILE_SIZE_IN_BYTES)
    throw new RejectionError({ cause: 'file-too-large', sizeInBytes: bytes.length });

  const table = yield* scaleProgress(readTable(bytes), 0, 0.3);
  const dateOrder = yield* scaleProgress(detectDateOrder(table.rows), 0.3, 0.35);
  const parsed = yield* scaleProgress(parseBars(table, dateOrder), 0.35, 0.7);
  const sortedBars = yield* scaleProgress(sortBars(parsed.bars), 0.7, 0.74);
  const uniqueBars = yield* scaleProgress(removeDuplicates(sortedBars), 0.74, 0.77);
  const timeframe = yield* scaleProgress(detectTimeframe(uniqueBars), 0.77, 0.8);
  const { candles, bars } = yield* scaleProgress(createCandles(uniqueBars, timeframe), 0.8, 0.97);
  const skippedRowCount =
    table.emptyRowCount + parsed.skippedRowCount + parsed.bars.length - bars.length;

  const droppedLast =
    bars.length > 0 && isForming(getElement(bars, bars.length - 1), timeframe, importTimes);
  if (droppedLast) {
    bars.pop();
    candles.pop();
  }
  const candleCount = candles.length;
  if (candleCount < MINIMUM_CANDLE_COUNT)
    throw new RejectionError({ cause: 'too-few-bars', candleCount });
  if (candleCount > MAXIMUM_CANDLE_COUNT) throw new RejectionError({ cause: 'too-many-bars' });

  const thinReason = yield* scaleProgress(findThinReason(bars), 0.97, 1);
  return {
    outcome: 'imported',
    candles,
    summary: {
      timeframe,
      candleCount,
      priceDecimals: selectPriceDecimals(candles),
      thinReason,
      droppedLast,
      skippedRowCount,
      previewCloses: sampleEvenly(candles, PREVIEW_CLOSE_COUNT).map((candle) => candle.c),
    },
  };
}

/** Reads an exported price history as candles, oldest first, or finds why it cannot be used. */
export function* parseCsv(bytes: Uint8Array, importTimes: ImportTimes): Task<CsvResult> {
  try {
    return yield* runStages(bytes, importTimes);
  } catch (error) {
    if (error instanceof RejectionError) return { outcome: 'rejected', rejection: error.rejection };
    throw error;
  }
}
