import type { StoreApi } from 'zustand/vanilla';
import type { CallChunk } from '../utils/callChunks';
import type { Timeframe } from '../utils/candle';
import { getSetKey, type CandleSet, type CandleWindow } from '../utils/candleSet';
import type { Rejection } from '../utils/csv/rejection';
import { DEFAULT_ENTITLEMENT, type Entitlement } from '../utils/entitlement';
import type { ImportedFile } from '../utils/importedFile';
import { DEFAULT_SETTINGS, type Settings } from '../utils/settings';
import type { SimulatedSeries } from '../utils/simulation/generateCandles';
import type { MarketKey } from '../utils/simulation/marketKeys';
import { resolveSource, type Source } from '../utils/sources';
import type { Services } from './services';
import type { CandleStore } from './storage/candleStore';
import type { RecordStore } from './storage/recordStore';

export interface Toast {
  tone: 'error' | 'info' | 'success';
  message: string;
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
}

export type SheetName = 'markets' | 'overlays' | 'paywall' | 'confirmation';

/** The running store request, or the outcome of the last purchase that did not unlock. */
export type PurchaseStatus = 'idle' | 'buying' | 'restoring' | 'pending' | 'cancelled' | 'failed';

/** It outlives the Import screen, because an import continues after the user leaves. */
export type ImportStatus =
  | { phase: 'idle' | 'picking' }
  | { phase: 'importing'; fileName: string; progress: number }
  | { phase: 'imported'; fileId: string }
  | { phase: 'rejected'; fileName: string; rejection: Rejection };

export interface SeededSeries extends SimulatedSeries {
  marketKey: MarketKey;
  timeframe: Timeframe;
  seed: string;
}

export interface AppState {
  settings: Settings;
  entitlement: Entitlement;
  purchaseStatus: PurchaseStatus;
  importStatus: ImportStatus;
  /** Oldest import first. */
  files: ImportedFile[];
  /** Keyed by getSetKey. */
  sets: Record<string, CandleSet>;
  /** The candles at the current set's cursor, or null if they cannot be read. */
  candleWindow: CandleWindow | null;
  /** The set whose candles are being read. It becomes the current set unless it is superseded. */
  pendingSet: CandleSet | null;
  /** The candles of the next simulated set. They are not stored until that set is created. */
  prefetchedSeries: SeededSeries | null;
  /** Holds only the latest chunks until `isCallLogLoaded` is true. */
  callChunks: CallChunk[];
  isCallLogLoaded: boolean;
  openSheet: SheetName | null;
  /** The content of the confirmation sheet. It stays set while that sheet animates out. */
  confirmation: Confirmation | null;
  toast: Toast | null;
}

export const INITIAL_APP_STATE: AppState = {
  settings: DEFAULT_SETTINGS,
  entitlement: DEFAULT_ENTITLEMENT,
  purchaseStatus: 'idle',
  importStatus: { phase: 'idle' },
  files: [],
  sets: {},
  candleWindow: null,
  pendingSet: null,
  prefetchedSeries: null,
  callChunks: [],
  isCallLogLoaded: false,
  openSheet: null,
  confirmation: null,
  toast: null,
};

/** The first parameter of every action. */
export interface AppRuntime {
  store: StoreApi<AppState>;
  services: Services;
  records: RecordStore;
  candles: CandleStore;
}

export function selectCurrentSet({ sets, settings }: AppState): CandleSet | undefined {
  return sets[getSetKey(settings.currentSourceId, settings.currentTimeframe)];
}

export function selectCurrentSource({ files, settings }: AppState): Source {
  return resolveSource(files, settings.currentTimeframe, [settings.currentSourceId]);
}
