import { useShallow } from 'zustand/react/shallow';
import type { Call } from '../utils/call';
import { getLatestCalls } from '../utils/callChunks';
import { useAppState } from './useRuntime';

/** Returns at most `maximumCount` calls of all sources, newest first. */
export function useLatestCalls(maximumCount: number): Call[] {
  return useAppState(useShallow((state) => getLatestCalls(state.callChunks, maximumCount)));
}
