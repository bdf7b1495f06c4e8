import { useCallback, useMemo, useState } from 'react';
import type { Call } from '../utils/call';
import { listCalls, listMisses } from '../utils/callFilter';
import { useAppState } from './useRuntime';

export interface ReviewOptions {
  callId: string;
  sourceId?: string | null;
  showsMissesOnly?: boolean;
}

export interface Review {
  /** The calls that the user can step through, oldest first. */
  calls: Call[];
  /** The index of the shown call in `calls`. It is 0 if `calls` is empty. */
  selectedIndex: number;
  showsMissesOnly: boolean;
  selectCall: (call: Call) => void;
  setShowsMissesOnly: (showsMissesOnly: boolean) => void;
}

/** If the filter excludes the selected call, shows the miss before it, or else the first miss. */
export function useReview({ sourceId = null, ...initialOptions }: ReviewOptions): Review {
  const [selectedCallId, setSelectedCallId] = useState(initialOptions.callId);
  const [showsMissesOnly, setShowsMissesOnly] = useState(initialOptions.showsMissesOnly ?? false);
  const callChunks = useAppState((state) => state.callChunks);

  const sourceCalls = useMemo(() => listCalls(callChunks, sourceId), [callChunks, sourceId]);
  const calls = useMemo(
    () => (showsMissesOnly ? listMisses(sourceCalls) : sourceCalls),
    [sourceCalls, showsMissesOnly],
  );

  const selectedCallIndex = sourceCalls.findLastIndex((call) => call.id === selectedCallId);
  const laterCalls = sourceCalls.slice(selectedCallIndex + 1);
  const laterCallCount = (showsMissesOnly ? listMisses(laterCalls) : laterCalls).length;

  return {
    calls,
    selectedIndex: Math.max(0, calls.length - 1 - laterCallCount),
    showsMissesOnly,
    selectCall: useCallback((call: Call) => setSelectedCallId(call.id), []),
    setShowsMissesOnly,
  };
}
