import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useRuntime } from './useRuntime';

/** Retries failed writes when the app leaves or enters the foreground. */
export function usePendingWriteRetry(): void {
  const { records } = useRuntime();
  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      () => void records.retryPendingWrites(),
    );
    return () => subscription.remove();
  }, [records]);
}
