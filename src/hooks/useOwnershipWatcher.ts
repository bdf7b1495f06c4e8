import { useEffect } from 'react';
import { watchOwnership } from '../services/ownership';
import { useRuntime } from './useRuntime';

/** Starts the silent ownership checks after the first render, so they never delay the drill. */
export function useOwnershipWatcher(): void {
  const runtime = useRuntime();
  useEffect(() => watchOwnership(runtime), [runtime]);
}
