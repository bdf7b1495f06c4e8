import { useEffect } from 'react';
import { useRuntime } from './useRuntime';

/** Retries failed writes when the app leaves or enters the foreground. */
export function usePendingWriteRetry(): void {
  const { records, services } = useRuntime();
  useEffect(
    () => services.lifecycle.subscribe(() => void records.retryPendingWrites()),
    [records, services],
  );
}
