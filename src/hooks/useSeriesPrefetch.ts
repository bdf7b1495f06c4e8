import { useEffect } from 'react';
import { selectCurrentSet } from '../services/appState';
import { prefetchSeries } from '../services/simulatedSeries';
import { useAppState, useRuntime } from './useRuntime';

// Long enough for the new chart to be on screen, and shorter than the time to the next tap.
const PREFETCH_DELAY_MS = 150;

/** Prefetches a series shortly after each change of the current set. */
export function useSeriesPrefetch(): void {
  const runtime = useRuntime();
  const setId = useAppState((state) => selectCurrentSet(state)?.id);
  useEffect(() => {
    const timer = setTimeout(() => prefetchSeries(runtime), PREFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [runtime, setId]);
}
