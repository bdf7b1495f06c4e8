import { TIMEFRAMES, type Timeframe } from './candle';
import type { ImportedFile } from './importedFile';
import { formatCount } from './numberFormat';
import { getYearRange, REAL_HISTORIES, type RealHistory } from './realHistory';
import { MARKET_KEYS, type MarketKey } from './simulation/marketKeys';

export type SourceKind = 'simulated' | 'real' | 'import';

/** A market or file that the user can drill on. */
export interface Source {
  id: string;
  kind: SourceKind;
  name: string;
  /** The name in the Drill header and the call log. */
  shortName: string;
  /** The badge text. Null where the menu shows an icon. */
  symbol: string | null;
  description: string;
  timeframes: readonly Timeframe[];
}

type SourceText = Pick<Source, 'name' | 'shortName' | 'symbol' | 'description'>;

const SIMULATED_SOURCE_TEXT: Record<MarketKey, SourceText> = {
  nq: {
    name: 'Nasdaq-100 futures',
    shortName: 'Nasdaq-100',
    symbol: 'NQ',
    description: 'Fast moves, deep pullbacks',
  },
  es: {
    name: 'S&P 500 futures',
    shortName: 'S&P 500',
    symbol: 'ES',
    description: 'Slow climbs, sharp drops',
  },
  btc: {
    name: 'Bitcoin',
    shortName: 'Bitcoin',
    symbol: 'BTC',
    description: 'Round the clock, sharp swings',
  },
  spy: {
    name: 'S&P 500 ETF',
    shortName: 'S&P 500 ETF',
    symbol: 'SPY',
    description: 'Gaps overnight',
  },
  gc: {
    name: 'Gold futures',
    shortName: 'Gold',
    symbol: 'GC',
    description: 'Quiet spells, sudden runs',
  },
  random: {
    name: 'Random market',
    shortName: 'Random market',
    symbol: null,
    description: 'A new character every set',
  },
};

function createSimulatedSource(marketKey: MarketKey): Source {
  return {
    id: marketKey,
    kind: 'simulated',
    timeframes: TIMEFRAMES,
    ...SIMULATED_SOURCE_TEXT[marketKey],
  };
}

function createRealSource(history: RealHistory): Source {
  const { firstYear, lastYear } = getYearRange(history);
  return {
    id: history.id,
    kind: 'real',
    name: `${history.instrumentName} since ${firstYear}`,
    shortName: history.instrumentName,
    symbol: history.symbol,
    description: `${firstYear}–${lastYear} · ${history.publisher}`,
    timeframes: ['W'],
  };
}

function createFileSource(file: ImportedFile): Source {
  return {
    id: file.id,
    kind: 'import',
    name: file.fileName,
    shortName: file.fileName,
    symbol: null,
    description: formatCount(file.candleCount, 'candle'),
    timeframes: [file.timeframe],
  };
}

export const DEFAULT_SOURCE = createSimulatedSource('nq');

const BUNDLED_SOURCES = [
  ...MARKET_KEYS.map(createSimulatedSource),
  ...REAL_HISTORIES.map(createRealSource),
];

export function listSources(files: readonly ImportedFile[]): Source[] {
  return [...BUNDLED_SOURCES, ...files.map(createFileSource)];
}

/** Also classifies the id of a deleted file, which calls still refer to. */
export function getSourceKind(sourceId: string): SourceKind {
  return BUNDLED_SOURCES.find((source) => source.id === sourceId)?.kind ?? 'import';
}

/** Returns the first of `preferredSourceIds` that exists on `timeframe`, else DEFAULT_SOURCE. */
export function resolveSource(
  files: readonly ImportedFile[],
  timeframe: Timeframe,
  preferredSourceIds: readonly (string | undefined)[],
): Source {
  const sources = listSources(files).filter((source) => source.timeframes.includes(timeframe));
  return (
    preferredSourceIds.flatMap((id) => sources.filter((source) => source.id === id))[0] ??
    DEFAULT_SOURCE
  );
}
