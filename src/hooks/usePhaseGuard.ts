import { useEffect, useState } from 'react';
import type { Drill } from './useDrill';

/** Android's double-tap timeout, which also covers the reveal animation. */
export const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Returns true just after `phase` begins. Its controls stay disabled for that time, so that the
 * second tap on the control that they replaced does not activate them.
 */
export function usePhaseGuard(phase: Drill['phase']): boolean {
  const [settledPhase, setSettledPhase] = useState<Drill['phase'] | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettledPhase(phase), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [phase]);
  return settledPhase !== phase;
}
