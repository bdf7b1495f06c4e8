import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { AppRuntime, AppState } from '../services/appState';

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext provider');
  return runtime;
}

/** `selector` must return a stable reference; wrap it in useShallow if it builds a collection. */
export function useAppState<Selection>(selector: (state: AppState) => Selection): Selection {
  return useStore(useRuntime().store, selector);
}
