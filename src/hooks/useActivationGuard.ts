import { useEffect, useState } from 'react';
import { DOUBLE_TAP_INTERVAL_MS } from './useDoubleTapGuard';

/**
 * Returns true while `isActive` is false and just after it becomes true. A control stays disabled
 * for that time, so that the second tap on the control that it replaced does not activate it.
 */
export function useActivationGuard(isActive: boolean): boolean {
  const [isGuarding, setIsGuarding] = useState(true);
  useEffect(() => {
    if (!isActive) return undefined;
    const timer = setTimeout(() => setIsGuarding(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isActive]);
  if (!isActive && !isGuarding) setIsGuarding(true);
  return isGuarding;
}
