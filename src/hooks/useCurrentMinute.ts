import { useEffect, useState } from 'react';
import { MINUTE_MS } from '../utils/durations';

/** Returns the current Unix time in milliseconds, refreshed once a minute. */
export function useCurrentMinute(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
  return nowMs;
}
