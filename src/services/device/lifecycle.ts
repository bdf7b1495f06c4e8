import { AppState } from 'react-native';
import type { AppLifecycle } from '../services';

export const deviceLifecycle: AppLifecycle = {
  getState: () => AppState.currentState,
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
