import { useEffect, useState } from 'react';

const REFRESH_INTERVAL_MS = 60_000;

/** Returns the current Unix time in milliseconds, refreshed once a minute. */
export function useCurrentMinute(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return nowMs;
}
