import type { AppStateStatus } from 'react-native';

/** An app lifecycle that is active until `setState` changes it. */
export function createFakeLifecycle() {
  const listeners = new Set<() => void>();
  let currentState: AppStateStatus = 'active';
  return {
    listeners,
    getState: () => currentState,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setState(state: AppStateStatus) {
      currentState = state;
      listeners.forEach((listener) => listener());
    },
  };
}
