import { useShallow } from 'zustand/react/shallow';
import { selectCurrentSource } from '../services/appState';
import type { Source } from '../utils/sources';
import { useAppState } from './useRuntime';

export function useCurrentSource(): Pick<Source, 'id' | 'kind' | 'shortName'> {
  return useAppState(
    useShallow((state) => {
      const { id, kind, shortName } = selectCurrentSource(state);
      return { id, kind, shortName };
    }),
  );
}
