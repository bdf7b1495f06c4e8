import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import type { AppState } from '../services/appState';
import { useRuntime } from './useRuntime';

/**
 * Like useAppState, but a change causes no render while the screen is not focused. The screen
 * renders the current state when it regains the focus.
 */
export function useFocusedAppState<Selection>(selector: (state: AppState) => Selection): Selection {
  const { store } = useRuntime();
  const navigation = useNavigation();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribeFromFocus = navigation.addListener('focus', onChange);
      const unsubscribeFromStore = store.subscribe(() => {
        if (navigation.isFocused()) onChange();
      });
      return () => {
        unsubscribeFromFocus();
        unsubscribeFromStore();
      };
    },
    [navigation, store],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
