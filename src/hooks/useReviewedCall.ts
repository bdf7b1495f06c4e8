import { useEffect, useState } from 'react';
import { readReviewChart, type ReviewChart } from '../services/reviewChart';
import type { Call } from '../utils/call';
import { useRuntime } from './useRuntime';

interface ReviewedCall {
  call: Call;
  /** Undefined until the first read completes. */
  chart: ReviewChart | undefined;
}

/**
 * Reads the chart of `call`. Until the read completes, it returns the previous call with its own
 * chart, so that a step neither flickers nor pairs a result with another call's candles.
 */
export function useReviewedCall(call: Call): ReviewedCall & { retryRead: () => void } {
  const runtime = useRuntime();
  const [reviewedCall, setReviewedCall] = useState<ReviewedCall>({ call, chart: undefined });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isSuperseded = false;
    void readReviewChart(runtime, call).then((chart) => {
      if (!isSuperseded) setReviewedCall({ call, chart });
    });
    return () => {
      isSuperseded = true;
    };
  }, [runtime, call, attemptCount]);

  return { ...reviewedCall, retryRead: () => setAttemptCount((count) => count + 1) };
}
