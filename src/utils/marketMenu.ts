import type { Timeframe } from './candle';
import { getSetKey, hasSetEnded, getInitialCursor, type CandleSet } from './candleSet';
import type { ImportedFile } from './importedFile';
import { formatNumber } from './numberFormat';
import { listSources, type Source, type SourceKind } from './sources';

export interface SourceMenuItem {
  type: 'source';
  key: string;
  source: Source;
  subtitle: string;
  isAvailable: boolean;
  isFirst: boolean;
  isLast: boolean;
}

export type MarketMenuItem =
  | SourceMenuItem
  | { type: 'heading' | 'note'; key: string; text: string }
  | { type: 'importLink'; key: string; isFirst: boolean };

function describeProgress(set: CandleSet | undefined): string | null {
  if (!set || (set.calledRanges.length === 0 && set.cursor === getInitialCursor(set.candleCount)))
    return null;
  if (hasSetEnded(set)) return 'Finished';
  return `Candle ${formatNumber(set.cursor + 1)} of ${formatNumber(set.candleCount)}`;
}

function describeSource(source: Source, timeframe: Timeframe, set: CandleSet | undefined): string {
  if (!source.timeframes.includes(timeframe)) return 'Weekly only';
  const progress = describeProgress(set);
  // The years and publisher of real history stay visible beside the progress.
  if (source.kind === 'real' && progress) return `${source.description}\n${progress}`;
  return progress ?? source.description;
}

/** Lists the rows of the Market menu. Files appear only under their own timeframe. */
export function buildMarketMenu(
  timeframe: Timeframe,
  files: readonly ImportedFile[],
  sets: Record<string, CandleSet>,
): MarketMenuItem[] {
  const sources = listSources(files.filter((file) => file.timeframe === timeframe));
  const buildSourceItems = (kind: SourceKind): SourceMenuItem[] =>
    sources
      .filter((source) => source.kind === kind)
      .map((source, index, sourcesOfKind) => ({
        type: 'source',
        key: source.id,
        source,
        subtitle: describeSource(source, timeframe, sets[getSetKey(source.id, timeframe)]),
        isAvailable: source.timeframes.includes(timeframe),
        isFirst: index === 0,
        // The import link is the last row of the files.
        isLast: index === sourcesOfKind.length - 1 && kind !== 'import',
      }));
  const fileItems = buildSourceItems('import');

  return [
    { type: 'heading', key: 'simulated-heading', text: 'Simulated · not historical prices' },
    ...buildSourceItems('simulated'),
    { type: 'heading', key: 'real-heading', text: 'Real history' },
    ...buildSourceItems('real'),
    {
      type: 'note',
      key: 'real-note',
      text: 'Wicks come from daily closes, so they run shorter than intraday.',
    },
    { type: 'heading', key: 'files-heading', text: 'Your files' },
    ...fileItems,
    { type: 'importLink', key: 'import-link', isFirst: fileItems.length === 0 },
  ];
}
