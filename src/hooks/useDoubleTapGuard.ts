import { useEffect, useState } from 'react';

/** Android's double-tap timeout, which also covers the reveal animation. */
export const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Returns true just after mounting. A control stays disabled for that time, so that the second
 * tap on the control that it replaced does not activate it.
 */
export function useDoubleTapGuard(): boolean {
  const [isGuarding, setIsGuarding] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsGuarding(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return isGuarding;
}
