import { TIMEFRAME_LABELS } from '../candle';
import type { ImportedFile } from '../importedFile';
import { formatCount } from '../numberFormat';

export interface FileNote {
  text: string;
  isWarning: boolean;
}

const THIN_DATA_TEXTS: Record<NonNullable<ImportedFile['thinReason']>, string> = {
  flatBars: 'Thinly traded: many flat candles',
  zeroVolume: 'Thinly traded: mostly no volume',
};

export function describeFile({ timeframe, candleCount }: ImportedFile): string {
  return `${TIMEFRAME_LABELS[timeframe]} · ${formatCount(candleCount, 'candle')}`;
}

export function listFileNotes(file: ImportedFile): FileNote[] {
  const notes: FileNote[] = [];
  if (file.thinReason) notes.push({ text: THIN_DATA_TEXTS[file.thinReason], isWarning: true });
  if (file.droppedLast) notes.push({ text: 'Unfinished last candle dropped', isWarning: false });
  if (file.skippedRowCount > 0) {
    const text = `${formatCount(file.skippedRowCount, 'unusable row')} skipped`;
    notes.push({ text, isWarning: false });
  }
  return notes;
}
