import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { selectCurrentSource } from '../services/appState';
import type { Call } from '../utils/call';
import { listCalls } from '../utils/callFilter';
import type { Source } from '../utils/sources';
import { computeStats, type Stats } from '../utils/stats';
import { useFocusedAppState } from './useFocusedAppState';

export const SOURCE_FILTERS = ['all', 'current'] as const;
export type SourceFilter = (typeof SOURCE_FILTERS)[number];

export interface Score {
  /** `emptyFilter` means that there are calls, but none on the filtered source. */
  status: 'loading' | 'empty' | 'emptyFilter' | 'ready';
  currentSource: Pick<Source, 'id' | 'shortName'>;
  /** The filtered source, or null for all sources. */
  sourceId: string | null;
  /** The calls in the filter, oldest first. */
  calls: Call[];
  stats: Stats;
}

export function useScore(sourceFilter: SourceFilter): Score {
  const { callChunks, id, shortName } = useFocusedAppState(
    useShallow((state) => {
      const source = selectCurrentSource(state);
      return {
        callChunks: state.isCallLogLoaded ? state.callChunks : null,
        id: source.id,
        shortName: source.shortName,
      };
    }),
  );
  const sourceId = sourceFilter === 'current' ? id : null;
  const calls = useMemo(() => listCalls(callChunks ?? [], sourceId), [callChunks, sourceId]);
  const stats = useMemo(() => computeStats(calls), [calls]);

  function getStatus(): Score['status'] {
    if (!callChunks) return 'loading';
    if (callChunks.length === 0) return 'empty';
    return calls.length === 0 ? 'emptyFilter' : 'ready';
  }

  return { status: getStatus(), currentSource: { id, shortName }, sourceId, calls, stats };
}
