import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { COLORS_BY_SCHEME, type ColorScheme } from '../utils/theme';
import { useAppState, useRuntime } from './useRuntime';

export function useSystemColorScheme(): ColorScheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

/** Resolves the appearance setting to a color scheme, and applies it to the native UI. */
export function useAppearance(): ColorScheme {
  const { systemUi } = useRuntime().services;
  const appearance = useAppState((state) => state.settings.appearance);
  const systemScheme = useSystemColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => systemUi.setAppearance(appearance), [systemUi, appearance]);
  useEffect(
    () => systemUi.setBackgroundColor(COLORS_BY_SCHEME[scheme].background),
    [systemUi, scheme],
  );

  return scheme;
}
